import { createLocator, NO_TABLES, readSurvey } from '../../src/index.js';
import { locateRows, openTable, planTable, resultsOf } from '../../src/table/index.js';
import { loadBoundaries, loadGrid } from '../../../server/src/builtIn/builtIn.js';

const boundaries = loadBoundaries();

export const locator = createLocator({
  survey: readSurvey(NO_TABLES),
  grid: loadGrid(boundaries),
  counties: boundaries.counties,
  allowsEstimates: true,
});

const lookUp = (queries) => locator.answer('batch', { queries }).answers;

const placeOf = ({ answer }) =>
  answer.error?.code ??
  resultsOf(answer)
    .map(({ state, mtrs }) => `${state} ${mtrs}`)
    .join(' + ');

/** Reads a table on the built-in grid. `places` has each row's state and MTRS, or its error's code. */
export async function readTable(input, choices = {}) {
  const table = await openTable(input, choices);
  const plan = await planTable(table, choices, lookUp);
  const rows = [];
  for await (const batch of locateRows(table, plan, lookUp)) rows.push(...batch);
  return {
    table,
    plan,
    rows,
    places: rows.map(placeOf),
    labels: rows.map(({ words }) => words.label),
    results: rows.map(({ answer }) => resultsOf(answer)[0]),
    notices: rows.map(({ answer }) => resultsOf(answer).flatMap(({ notices }) => notices)),
  };
}

/** Lines of a template literal, without their indentation. */
export const lines = ([text]) => text.trim().replace(/^ +/gm, '');
