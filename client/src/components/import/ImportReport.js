import PropTypes from 'prop-types';
import { useMemo, useState } from 'react';
import { Text } from 'react-native';
import { useTapShield } from '../../stores/tapShieldStore';
import { importStyles as styles } from '../../styles/import.styles';
import { countOf, errorOf, noticesOf } from '../../utils/importWording';
import ActionButton from '../common/ActionButton';
import Card from '../common/Card';
import Page from '../shell/Page';
import StorageBanner from '../shell/StorageBanner';
import FailedRow from './FailedRow';
import ImportedRow from './ImportedRow';

const PAGE = 10;

function RowGroup({ title, rows, renderRow }) {
  const [shown, setShown] = useState(PAGE);
  if (rows.length === 0) return null;
  return (
    <>
      <Text role="heading" style={styles.heading}>
        {title}
      </Text>
      {rows.slice(0, shown).map((row) => (
        <Card key={row.number}>{renderRow(row)}</Card>
      ))}
      {rows.length > shown && (
        <ActionButton kind="text" label="Show more" onPress={() => setShown(shown + 2 * PAGE)} />
      )}
    </>
  );
}

RowGroup.propTypes = {
  title: PropTypes.string.isRequired,
  rows: PropTypes.array.isRequired,
  renderRow: PropTypes.func.isRequired,
};

export default function ImportReport({ rows, added, skipped, onFix, onUndo, onDone }) {
  // Done appears where Import was.
  useTapShield();
  const [failed, flagged] = useMemo(
    () => [rows.filter(errorOf), rows.filter((row) => !errorOf(row) && noticesOf(row).length > 0)],
    [rows],
  );
  return (
    <Page
      title="Imported"
      footer={<ActionButton label="Done" icon="checkmark" onPress={() => onDone()} />}
    >
      <StorageBanner />
      <Card>
        <Text aria-live="polite" style={styles.heading}>
          {countOf(added, 'place')} added
        </Text>
        {skipped > 0 && <Text style={styles.body}>{countOf(skipped, 'place')} already saved</Text>}
        <ActionButton
          kind="text"
          label={added > 0 ? 'Undo import' : 'Back to the table'}
          icon="arrow-undo-outline"
          onPress={onUndo}
        />
      </Card>
      <RowGroup
        title={`${countOf(failed.length, 'row')} to fix`}
        rows={failed}
        renderRow={(row) => <FailedRow row={row} onFix={onFix} />}
      />
      <RowGroup
        title={`${countOf(flagged.length, 'row')} to check`}
        rows={flagged}
        renderRow={(row) => <ImportedRow row={row} />}
      />
    </Page>
  );
}

ImportReport.propTypes = {
  rows: PropTypes.array.isRequired,
  added: PropTypes.number.isRequired,
  skipped: PropTypes.number.isRequired,
  onFix: PropTypes.func.isRequired,
  onUndo: PropTypes.func.isRequired,
  onDone: PropTypes.func.isRequired,
};
