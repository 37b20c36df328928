import { ApiError, isUnanswered } from '../apiError';
import { saveMany } from '../favorites/edits';
import { ask } from '../locating';

const PREVIEW_ROWS = 3;

// The reader and its libraries are loaded when a table is first opened, not at launch.
const reader = () => require('@land-locator/locator/src/table/index');

const lookUpWith = (signal) => async (queries) => {
  const { answers } = await ask('batch', { queries }, signal);
  // Downloaded states answer what they can. A batch that they cannot help with waits for Retry.
  if (answers.every(({ error }) => isUnanswered(error))) {
    throw new ApiError(answers[0].error.code, answers[0].error);
  }
  return answers;
};

export const openSource = ({ input }, sheet) => reader().openTable(input, { sheet });

/** Calls `onRows` with each batch of located rows, from the row at `start`. */
export async function locateTable({ table, plan, start = 0, end, signal }, onRows) {
  const { locateRows } = reader();
  const rest = { ...table, rows: table.rows.slice(start, end) };
  // The user sees the state and the quarters' order before importing, so rows need no notice of them.
  for await (const rows of locateRows(rest, { ...plan, isConfirmed: true }, lookUpWith(signal))) {
    onRows(rows);
  }
}

/** How the table will be read, with the user's `choices`, and its first rows as they come out. */
export async function previewTable(table, choices, signal) {
  const { planTable } = reader();
  const plan = await planTable(table, choices, lookUpWith(signal));
  const rows = [];
  await locateTable({ table, plan, end: PREVIEW_ROWS, signal }, (found) => rows.push(...found));
  return { plan, rows };
}

/** The row, located again with a mended text or a chosen place. */
export async function retryRow(row, change) {
  const query = { ...row.query, ...change };
  const [answer] = await lookUpWith()([query]);
  return reader().withRowNotices({ ...row, query, answer });
}

/** Each tract that was found becomes a favorite, with the notices of its whole row too. */
function placesOf({ words, answer }) {
  return reader()
    .resultsOf(answer)
    .map((result) => ({
      ...words,
      result: { ...result, notices: [...answer.notices, ...result.notices] },
    }));
}

export const saveRows = (rows, list) => saveMany(rows.flatMap(placesOf), { list });
