import { STATES } from '#plss';
import { answerBatch, inBatches, resultsOf } from './lookUpRows.js';
import { createOwnRowReader } from './ownExport.js';
import { createRowReader } from './rowReader.js';

/** The first release joined a result's notices into one cell, so known ones are taken out of it. */
function addNotices(result, notices) {
  const added = notices
    .map((text) => result.notices.reduce((rest, own) => rest.replace(own, ''), text).trim())
    .filter(Boolean);
  if (added.length > 0) result.notices = [...added, ...result.notices];
}

function finish({ number, cells, query, words, answer, notices, isWithin, statedAcres }) {
  for (const result of resultsOf(answer)) {
    addNotices(result, notices);
    if (isWithin) result.extent = 'within';
    if (statedAcres) result.statedAcres ??= statedAcres;
  }
  return { number, cells, query, words, answer };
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
  for (const batch of inBatches(table.rows, read)) {
    await answerBatch(batch, lookUp);
    if (plan.likelyState) await breakTies(batch, plan, lookUp);
    yield batch.map(finish);
  }
}
