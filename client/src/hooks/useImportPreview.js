import { useEffect, useState } from 'react';
import { previewTable } from '../services/import/importing';
import { importFailure } from '../services/import/importFailure';

/**
 * The plan for a table, worked out again whenever the user corrects it. The last one stays while
 * `isStale`, so that the screen does not jump.
 */
export function useImportPreview(table) {
  const [choices, setChoices] = useState({});
  const [outcome, setOutcome] = useState({});

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    previewTable(table, choices, signal).then(
      (preview) => signal.aborted || setOutcome({ preview, choices }),
      (failure) =>
        signal.aborted ||
        setOutcome((last) => ({ preview: last.preview, choices, error: importFailure(failure) })),
    );
    return () => controller.abort();
  }, [table, choices]);

  const isStale = outcome.choices !== choices;
  return {
    ...outcome.preview,
    choices,
    isStale,
    error: isStale ? undefined : outcome.error,
    choose: (change) => setChoices((last) => ({ ...last, ...change })),
  };
}
