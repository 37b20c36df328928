import { BATCH_LIMITS } from '../lookup/batch.js';

/** Reads `rows` as they are needed, in lists that each fit one request. */
export function* inBatches(rows, read) {
  let [batch, characters] = [[], 0];
  for (const row of rows) {
    const entry = { number: row.number, cells: row.cells, ...read(row.cells) };
    const { length } = entry.error ? '' : entry.query.text;
    if (batch.length === BATCH_LIMITS.queries || characters + length > BATCH_LIMITS.characters) {
      yield batch;
      [batch, characters] = [[], 0];
    }
    batch.push(entry);
    characters += length;
  }
  if (batch.length > 0) yield batch;
}

/** Gives each entry its `answer`: the locator's reply, or `{error}`. */
export async function answerBatch(entries, lookUp) {
  const asked = entries.filter(({ error }) => !error);
  const answers = asked.length > 0 ? await lookUp(asked.map(({ query }) => query)) : [];
  asked.forEach((entry, at) => (entry.answer = answers[at]));
  for (const entry of entries) entry.answer ??= { error: entry.error };
  return entries;
}

export async function answersTo(rows, read, lookUp) {
  const answers = [];
  for (const batch of inBatches(rows, read)) {
    answers.push(...(await answerBatch(batch, lookUp)).map(({ answer }) => answer));
  }
  return answers;
}

/** The tracts of an answer that were found. */
export const resultsOf = (answer) => answer.tracts?.filter(({ error }) => !error) ?? [];
