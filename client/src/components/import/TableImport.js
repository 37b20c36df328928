import { LIMITS } from '@land-locator/plss';
import PropTypes from 'prop-types';
import { useState } from 'react';
import { useImportPreview } from '../../hooks/useImportPreview';
import { useImportRun } from '../../hooks/useImportRun';
import { showToast } from '../../stores/toastStore';
import { countOf } from '../../utils/importWording';
import ImportPreview from './ImportPreview';
import ImportProgress from './ImportProgress';
import ImportReport from './ImportReport';

/** The steps of one table's import. Corrections outlive a cancelled or undone run. */
export default function TableImport({ name, table, onSheet, onBack, onDone }) {
  const preview = useImportPreview(table);
  const { run, start, retry, undo, fix } = useImportRun();
  const [typedList, setTypedList] = useState(name.slice(0, LIMITS.labelLength));
  const list = (!preview.plan?.namesLists && typedList.trim()) || null;

  if (run?.report) {
    const { added } = run.report;
    const done = () => {
      if (added > 0)
        showToast(`${countOf(added, 'place')} added`, { actionLabel: 'Undo', onAction: undo });
      onDone(preview.plan.roles.includes('list') ? null : list);
    };
    return <ImportReport {...run.report} onFix={fix} onUndo={undo} onDone={done} />;
  }
  if (run)
    return <ImportProgress {...run} total={table.rows.length} onRetry={retry} onCancel={undo} />;
  return (
    <ImportPreview
      table={table}
      preview={preview}
      list={typedList}
      onList={setTypedList}
      onSheet={onSheet}
      onBack={onBack}
      onImport={() => start(table, preview.plan, list)}
    />
  );
}

TableImport.propTypes = {
  name: PropTypes.string.isRequired,
  table: PropTypes.object.isRequired,
  onSheet: PropTypes.func.isRequired,
  onBack: PropTypes.func.isRequired,
  onDone: PropTypes.func.isRequired,
};
