import { STATES } from '#plss';
import { answerBatch, inBatches, resultsOf } from './lookUpRows.js';
import { createOwnRowReader } from './ownExport.js';
import { createRowReader } from './rowReader.js';

// Enough to hide a phone's round trips.
const BATCHES_AT_ONCE = 3;

/** The first release joined a result's notices into one cell, so known ones are taken out of it. */
function addNotices(result, notices) {
  const added = notices
    .map((text) => result.notices.reduce((rest, own) => rest.replace(own, ''), text).trim())
    .filter(Boolean);
  if (added.length > 0) result.notices = [...added, ...result.notices];
}

/** The row, after giving its results what the table says of them. */
export function withRowNotices(row) {
  for (const result of resultsOf(row.answer)) {
    addNotices(result, row.notices);
    if (row.isWithin) result.extent = 'within';
    if (row.statedAcres) result.statedAcres ??= row.statedAcres;
  }
  return row;
}

/** Asks again, in the table's state, for rows that fit several states. */
async function breakTies(entries, { likelyState, isConfirmed }, lookUp) {
  const tied = entries.filter(
    ({ query, answer }) =>
      !query.state && answer.error?.candidates?.some(({ state }) => state === likelyState),
  );
  for (const entry of tied) {
    entry.query = { ...entry.query, state: likelyState };
    if (isConfirmed) continue;
    entry.notices.push(`Taken to be in ${STATES[likelyState].name}, like the table's other rows`);
  }
  await answerBatch(tied, lookUp);
}

/**
 * Yields the rows in order, a batch at a time, as `{number, cells, query, words, answer}`. `lookUp`
 * is the locator's batch route, from queries to answers, and may be asynchronous.
 */
export async function* locateRows(table, plan, lookUp) {
  const read = plan.isOwnExport ? createOwnRowReader(table) : createRowReader(table, plan);
  async function locate(batch) {
    await answerBatch(batch, lookUp);
    if (plan.likelyState) await breakTies(batch, plan, lookUp);
    return batch.map(withRowNotices);
  }

  const pending = [];
  for (const batch of inBatches(table.rows, read)) {
    pending.push(locate(batch));
    // A failure is thrown in its turn, and those behind it are dropped.
    pending.at(-1).catch(() => {});
    if (pending.length === BATCHES_AT_ONCE) yield await pending.shift();
  }
  while (pending.length > 0) yield await pending.shift();
}
