import { createHash } from 'node:crypto';
import pLimit from 'p-limit';
import { OperatorError } from '../../operatorError.js';
import { readRows } from '../import/rows.js';
import { addSkips, countSkips, describeSkips } from '../import/skips.js';
import { openSurveyStore } from '../store/surveyStore.js';
import { updateStore } from '../store/update.js';
import { openWorkFile, removeWorkFile } from './workFile.js';

const REQUESTS_AT_ONCE = 3;

/** Changes whenever batch numbers would stand for other rows than before. */
const planOf = (layer, ids, batchSize) =>
  createHash('sha256').update(`${layer.url} ${batchSize}`).update(ids).digest('hex');

/** More than a few unusable rows mean a faulty service, whose data must not replace the state's. */
function isMostlyUsable(rowCount, skipped) {
  const { undivided: _undivided, notSection: _notSection, ...faults } = skipped;
  return countSkips(faults) <= rowCount / 2;
}

/** Fetches the batches that the work file lacks, and gives the skips of all batches. */
async function fetchBatches({ layer, job, ids, batchSize, work, onRows }) {
  const isExpected = (tract, name) =>
    tract.state === job.state && (name === '') === (job.table === 'sections');
  const notes = Array.from({ length: Math.ceil(ids.length / batchSize) });
  for (const note of work.batches) notes[note.batch] = note;
  const idsOf = (batch) => ids.slice(batch * batchSize, (batch + 1) * batchSize);
  const pending = [...notes.keys()].filter((batch) => !notes[batch]);
  onRows({ resumed: work.batches.reduce((sum, { batch }) => sum + idsOf(batch).length, 0) });

  const limit = pLimit(REQUESTS_AT_ONCE);
  try {
    await limit.map(pending, async (batch) => {
      const features = await layer.features(idsOf(batch));
      const { rows, skipped } = readRows(features, isExpected);
      notes[batch] = { batch, skipped };
      work.staging.add(rows, notes[batch]);
      onRows({ fetched: features.length });
    });
  } finally {
    limit.clearQueue();
  }
  return notes.reduce((all, { skipped }) => addSkips(all, skipped), {});
}

/** Puts finished work in the store, unless an earlier run did and the store still shows it. */
function saveWork({ staging, saved }, job, dataDir) {
  const store = openSurveyStore(dataDir);
  const stored = store.status().states.find(({ state }) => state === job.state);
  store.close();
  if (saved && stored.complete && stored[job.table] === saved[job.table]) return saved;
  const complete = job.table === 'sections' ? [job.state] : [];
  const outcome = updateStore(dataDir, { staging, replace: job, complete });
  staging.add([], { saved: outcome });
  return outcome;
}

/** Downloads one state's rows of one layer, and puts them in the store once all have arrived. */
export async function downloadLayer({ layer, job, dataDir, workDir, onRows }) {
  const ids = await layer.objectIds();
  if (ids.length === 0) {
    if (job.table === 'sections') throw new OperatorError(`${layer.url} lists no rows.`);
    return { sections: 0, subdivisions: 0, removedSections: 0, skipped: {} };
  }
  const batchSize = await layer.batchSize();
  const work = openWorkFile(workDir, job, planOf(layer, ids, batchSize));
  let isUseless = false;
  try {
    const skipped = await fetchBatches({ layer, job, ids, batchSize, work, onRows });
    const countNow = await layer.count();
    if (countNow !== ids.length) {
      throw new OperatorError(
        `${layer.url} changed during the download, from ${ids.length} rows to ${countNow}.`,
      );
    }
    isUseless = !isMostlyUsable(ids.length, skipped);
    if (isUseless) {
      throw new OperatorError(
        `Most rows from ${layer.url} are unusable: ${describeSkips(skipped).join('; ')}.`,
      );
    }
    return { ...saveWork(work, job, dataDir), skipped };
  } finally {
    work.staging.close();
    if (isUseless) removeWorkFile(workDir, job);
  }
}
