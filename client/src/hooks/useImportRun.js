import { useEffect, useRef, useState } from 'react';
import { importFailure } from '../services/import/importFailure';
import { locateTable, retryRow, saveRows } from '../services/import/importing';

/**
 * Locates a table's rows and then saves them all at once, so that stopping saves nothing. `run` is
 * null before that, then `{done, error}`, and at last has a `report` of `{rows, added, skipped}`.
 */
export function useImportRun() {
  const [run, setRun] = useState(null);
  const job = useRef(null);
  useEffect(() => () => job.current?.controller.abort(), []);

  async function proceed() {
    const current = job.current;
    const { table, plan, list, rows, controller, undos } = current;
    if (current.isBusy) return;
    current.isBusy = true;
    const show = (state) => controller.signal.aborted || setRun({ done: rows.length, ...state });
    show();
    try {
      await locateTable({ table, plan, start: rows.length, signal: controller.signal }, (found) => {
        rows.push(...found);
        show();
      });
      if (controller.signal.aborted) return;
      show({ isSaving: true });
      const { added, skipped, undo } = await saveRows(rows, list);
      undos.push(undo);
      show({ report: { rows, added, skipped } });
    } catch (failure) {
      if (!controller.signal.aborted) show({ error: importFailure(failure) });
    } finally {
      current.isBusy = false;
    }
  }

  function start(table, plan, list) {
    if (job.current) return;
    job.current = { table, plan, list, rows: [], undos: [], controller: new AbortController() };
    proceed();
  }

  /** Stops, and takes back whatever was saved. */
  function undo() {
    const current = job.current;
    job.current = null;
    setRun(null);
    current?.controller.abort();
    current?.undos.forEach((takeBack) => takeBack());
  }

  async function fix(row, change) {
    const current = job.current;
    const tried = await retryRow(row, change);
    if (job.current !== current) return;
    const { added, skipped, undo: takeBack } = await saveRows([tried], current.list);
    current.undos.push(takeBack);
    if (job.current !== current) return void takeBack();
    setRun(({ report }) => ({
      report: {
        rows: report.rows.map((each) => (each.number === row.number ? tried : each)),
        added: report.added + added,
        // The tracts that a row had found before are not repeats.
        skipped: report.skipped + (row.answer.error ? skipped : 0),
      },
    }));
  }

  return { run, start, retry: proceed, undo, fix };
}
