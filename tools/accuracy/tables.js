import { readFileSync } from 'node:fs';
import path from 'node:path';
import { locateRows, openTable, planTable, resultsOf } from '#locator/table';
import { containsPoint, metresToEdge, polygonsOf } from '#plss';
import { filesIn, share, withImported } from './reference.js';

const COORDINATE = /^(x|y|utm[xy]|lat.*|long.*)$/i;
const ACRES = /^(acres|acreage)$/i;
const NO_SECTION = /names no land|^Add the/;
// Beyond this the land is another, not the same land badly estimated or a point badly recorded.
const OFF_LAND_M = 400;

function withoutCoordinates(table) {
  const kept = (cells) => cells.filter((_, at) => !COORDINATE.test(table.header[at]));
  const rows = table.rows.map((row) => ({ ...row, cells: kept(row.cells) }));
  return { ...table, header: kept(table.header), rows };
}

function metresOff(results, { lat, lon }) {
  const polygons = results.flatMap(({ polygon }) => polygonsOf(polygon));
  return containsPoint(polygons, lon, lat) ? 0 : metresToEdge(polygons, lon, lat);
}

/** Why a row's own coordinates or acreage contradict its answer, if they do. */
function contradiction(answer, header, cells) {
  const [lat, lon, acres] = [/^lat/i, /^long/i, ACRES].map((name) =>
    Number(cells[header.findIndex((own) => name.test(own))]),
  );
  const results = resultsOf(answer);
  const metres = lat && lon ? metresOff(results, { lat, lon }) : 0;
  if (metres > OFF_LAND_M + (results[0].accuracyM ?? 0)) return `${Math.round(metres)} m off`;
  // An acreage may be a share of the land, or what is irrigated, so only a larger one tells.
  return acres > 1.25 * answer.areaAcres + 5 && `${acres} acres on ${answer.areaAcres}`;
}

const isFlagged = (answer) =>
  [answer, ...answer.tracts].some(({ notices = [], error }) => error || notices.length > 0);

async function measure(file, lookup) {
  const whole = await openTable(readFileSync(file));
  const table = withoutCoordinates(whole);
  const lookUp = (queries) => lookup.answer('batch', { queries }).answers;
  const rows = [];
  const plan = await planTable(table, {}, lookUp);
  for await (const batch of locateRows(table, plan, lookUp)) rows.push(...batch);
  const named = rows.filter(({ answer }) => !NO_SECTION.test(answer.error?.message));
  const located = rows.filter(({ answer }) => !answer.error);
  const silent = rows.flatMap(({ answer, number, query }, at) => {
    if (answer.error || isFlagged(answer)) return [];
    const why = contradiction(answer, whole.header, whole.rows[at].cells);
    return why ? `    row ${number}: ${why}: ${query.text}` : [];
  });
  const flagged = located.filter(({ answer }) => isFlagged(answer)).length;
  console.log(
    `  ${path.basename(file)}: located ${share(located.length, named.length)}, ` +
      `${flagged} with a notice, ${silent.length} contradicted without one`,
  );
  silent.forEach((line) => console.log(line));
  return { located: located.length, named: named.length };
}

/** Each table with no options and its coordinates removed, against those and its acreage. */
export const report = (folder) =>
  withImported([], async (lookup) => {
    console.log('Tables, of the rows that name a section');
    const total = { located: 0, named: 0 };
    for (const file of filesIn(path.join(folder, 'tables'))) {
      const { located, named } = await measure(file, lookup);
      total.located += located;
      total.named += named;
    }
    console.log(`  All: ${share(total.located, total.named)}`);
  });
