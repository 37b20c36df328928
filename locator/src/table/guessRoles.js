import { isInCoverageBox, LIMITS, parseCoordinates } from '#plss';
import * as cells from './cells.js';
import { guessLand } from './guessLand.js';
import { isComplete, readText, unlessRefused } from './readText.js';
import { headerKey, ROLES } from './roles.js';
import { shareOf, spread } from './sample.js';

const SAMPLE_ROWS = 400;
const SAMPLE_VALUES = 40;
// A header that fits needs half of its values to agree. Without one, nearly all must.
const WITH_HEADER = 0.5;
const WITHOUT_HEADER = 0.9;
// The other end of a well, or somebody's address.
const ELSEWHERE = /^(bhl?|pbh|btm)|bottom|bhl?$|mail|owner(st|c)|oper\w*(st|c[io])|civil|addr/;

const within = (number, { min, max }) => number >= min && number <= max;

function isDivision(text, field, { lettered = false } = {}) {
  const division = cells.readDivision(text, field);
  if (!division || !within(division.number, LIMITS[field])) return false;
  return !lettered || /[a-z]/i.test(text);
}

const isSection = (text) => within(parseInt(cells.readSections(text), 10), LIMITS.section);
const isLatitude = (text) => isInCoverageBox(cells.readPoint(text, '-100') ?? {});
const isLongitude = (text) => isInCoverageBox(cells.readPoint('40', text) ?? {});
const isPair = (text) => Boolean(unlessRefused(() => parseCoordinates(text)));
const isPrecise = (text) => /[.,]\d{3}/.test(text);
const isCode = (text) => /^\d([.,]0+)?$/.test(text);
const isFeet = (text) => /^-?\d[\d,.]*\s*('|ft\.?|feet)?\s*(f?[nsew]l?)?$/i.test(text);
const isFootageCall = (text) => /^\d[\d,.]*\s*('|ft\.?|feet)?\s*f[nsew]l\b/i.test(text);

const isWords = (text) =>
  /[a-z]/i.test(text) && !cells.readQuarters(text) && !isComplete(readText(text));

function isTownshipRange(text) {
  const [tract] = readText(text)?.tracts ?? [];
  return Boolean(tract?.township && tract.range && !tract.section);
}

/** The columns, and ways to give them roles, best evidence first. */
function createGuess({ header, rows }) {
  const sample = spread(rows, SAMPLE_ROWS);
  const columns = header.map((name, at) => {
    const texts = sample.map((row) => cells.cleanCell(row.cells[at]));
    const filled = texts.filter(Boolean);
    const values = spread(filled, SAMPLE_VALUES);
    return { at, key: headerKey(name), texts, values, fill: filled.length / texts.length };
  });
  const free = () =>
    columns.filter(({ role, key, values }) => !role && values.length > 0 && !ELSEWHERE.test(key));
  const fitting = (test, where, share) =>
    free().filter((column) => where(column) && shareOf(column.values, test) >= share);

  /** Of several columns that fit, one that is mostly filled and nearest to the township's is best. */
  function best(found) {
    const township = columns.find(({ role }) => role === 'township');
    const cost = ({ at, fill }) =>
      (fill < 0.5 ? columns.length : 0) + (township ? Math.abs(at - township.at) : 0);
    return [...found].sort((a, b) => cost(a) - cost(b)).slice(0, 1);
  }

  function take(role, found) {
    if (!ROLES[role].many && columns.some((column) => column.role === role)) return;
    for (const column of ROLES[role].many ? found : best(found)) column.role = role;
  }

  return {
    columns,
    free,
    take,
    has: (role) => columns.some((column) => column.role === role),
    byHeader: (role, test, where = () => true) =>
      take(
        role,
        fitting(
          test,
          (column) => ROLES[role].header.test(column.key) && where(column),
          WITH_HEADER,
        ),
      ),
    byValues: (role, test, where = () => true) => take(role, fitting(test, where, WITHOUT_HEADER)),
    follows: (role) => (column) => columns[column.at - 1]?.role === role,
    beside:
      (...roles) =>
      ({ at }) =>
        roles.includes(columns[at - 1]?.role) || roles.includes(columns[at + 1]?.role),
  };
}

function guessAddress({ byHeader, byValues, follows }) {
  const axes = { township: 'NS', range: 'EW' };
  for (const [field, letters] of Object.entries(axes)) {
    const isDirection = (text) => cells.readDirection(text, letters);
    byHeader(
      field,
      (text) => isDivision(text, field),
      ({ key }) => !/frac|half|dup|dir/.test(key),
    );
    byHeader(`${field}Dir`, isDirection);
    byHeader(`${field}Dir`, isCode, ({ key }) => key.includes('dir'));
    byValues(field, (text) => isDivision(text, field, { lettered: true }));
    byValues(`${field}Dir`, isDirection, follows(field));
  }
  byHeader('section', isSection, ({ key }) => !/frac|half|dup/.test(key));
  byHeader('townshipRange', isTownshipRange);
}

/** Where no header helps, a number is known by the letter or the column next to it. */
function guessUnnamedAddress({ columns, byValues, follows, beside, has }) {
  for (const [field, letters] of Object.entries({ township: 'NS', range: 'EW' })) {
    const isDirection = (text) => cells.readDirection(text, letters);
    const precedesLetter = ({ at }) => shareOf(columns[at + 1]?.values ?? [], isDirection) > 0.9;
    byValues(field, (text) => isDivision(text, field), precedesLetter);
    byValues(`${field}Dir`, isDirection, follows(field));
  }
  if (!has('township')) byValues('townshipRange', isTownshipRange);
  const isRowCount = ({ texts }) => texts.every((text, at) => Number(text) === at + 1);
  const besideAddress = beside('township', 'range', 'rangeDir', 'townshipRange');
  byValues('section', isSection, (column) => besideAddress(column) && !isRowCount(column));
}

function guessRegion({ columns, byHeader, byValues }) {
  const isInAddress = ({ at }) =>
    [at - 1, at + 1].some((next) => /city|zip|postal/.test(columns[next]?.key ?? ''));
  const varies = ({ values }) => new Set(values.map((text) => text.toUpperCase())).size > 2;
  byHeader('meridian', cells.readMeridian);
  byHeader('state', cells.readState, (column) => !isInAddress(column));
  byHeader('county', cells.readCounty);
  byValues(
    'state',
    (text) => !/^ne$/i.test(text) && cells.readState(text),
    ({ key }) => key === '',
  );
  byValues('county', cells.readCounty, (column) => column.key === '' && varies(column));
}

function guessCoordinates({ columns, byHeader, byValues, has, beside }) {
  const isNamed = ({ key }) => key.length > 1;
  for (const where of [isNamed, undefined]) {
    byHeader('latitude', (text) => isLatitude(text) || isPair(text), where);
    byHeader('longitude', isLongitude, where);
  }
  byValues('longitude', (text) => text.startsWith('-') && isPrecise(text) && isLongitude(text));
  byValues('latitude', (text) => isPrecise(text) && isLatitude(text), beside('longitude'));
  const latitude = columns.find(({ role }) => role === 'latitude');
  if (latitude && !has('longitude') && !latitude.values.some(isPair)) latitude.role = undefined;
  if (!has('longitude')) byValues('latitude', (text) => isPrecise(text) && isPair(text));
}

function guessFootages({ byHeader, byValues, beside, has }) {
  const isFromLine = ({ key }) => /[nsew]{2}|f[nsew]l|north|south|east|west|foot|ftg/.test(key);
  byHeader('feet', (text) => isFeet(text) || isFootageCall(text), isFromLine);
  byValues('feet', isFootageCall, () => !has('feet'));
  if (!has('feet')) return;
  byHeader('line', cells.readDirection);
  byValues('line', cells.readDirection, beside('feet'));
}

/** A name is the best label, and then the first column that tells the rows apart. */
function guessLabel({ free, take, byHeader }) {
  byHeader('note', Boolean);
  byHeader('list', Boolean);
  const rank = ({ key, values, fill }) => {
    const distinct = (fill * new Set(values).size) / values.length;
    const isMeasure = /acre|date|depth|elev|utm|^[xy]$|amount|interest|county|^[fo]id$|objectid/;
    if (isMeasure.test(key) || shareOf(values, isPrecise) > 0.5) return 0;
    if (/^(label|name|title)$|(well|lease|site|field|farm|structure|property)n(ame|m)/.test(key))
      return 2 + distinct;
    if (/^(well|lease|site|farm)$/.test(key) && shareOf(values, isWords) > 0.8) return 2;
    if (ROLES.label.header.test(key) && distinct > 0.2) return 1 + Math.min(distinct, 0.8);
    return distinct > 0.5 && shareOf(values, isWords) > 0.5 ? Math.min(distinct, 0.8) : 0;
  };
  const ranks = free().map(rank);
  const top = Math.max(...ranks);
  if (!(top > 0)) return;
  const label = free()[ranks.indexOf(top)];
  // Oil and gas offices give a lease's name and its well's number apart.
  const number = free().find(({ key, at }) => at === label.at + 1 && /^well(n[ou]\w*)?$/.test(key));
  take('label', number ? [label, number] : [label]);
}

/** The role of each column of a table, or null, from its header and its values. */
export function guessRoles(table) {
  if (table.header.length === 1) return ['description'];
  const guess = createGuess(table);
  guessAddress(guess);
  guessCoordinates(guess);
  guessFootages(guess);
  guessUnnamedAddress(guess);
  guessRegion(guess);
  guessLand(guess);
  guessLabel(guess);
  return guess.columns.map(({ role }) => role ?? null);
}
