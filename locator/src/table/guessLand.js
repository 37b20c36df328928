import { LIMITS } from '#plss';
import { isNumber, readLetters, readQuarters } from './cells.js';
import { depthOf, isComplete, readText } from './readText.js';
import { ROLES } from './roles.js';
import { shareOf } from './sample.js';
import { readWellNumber } from './wellNumbers.js';

const WHOLE = /^(all|entire|whole)\b/i;
// A direction's letter beside a number, which dates and permit numbers lack.
const LETTERED = /\d\W*[NS].*\d\W*[EW]|\d\W*[EW].*\d\W*[NS]|\d[- ]?[A-D]+\d?$|township|twp/i;

const hasHeader = (role, { key }) => ROLES[role].header.test(key);

function isDescription(text) {
  const well = readWellNumber(text);
  if (!well) return isComplete(readText(text));
  return ['township', 'range', 'section'].every((field) => well[field] <= LIMITS[field].max);
}

const depthOfCell = (text) =>
  (readQuarters(text) ?? readWellNumber(text)?.parts ?? readLetters(text))?.length ??
  depthOf(readText(text));

/** The levels below the section that some columns give to an average row. */
const depthOfColumns = (columns) =>
  columns.reduce(
    (sum, { values, fill }) =>
      sum + (fill * values.reduce((levels, text) => levels + depthOfCell(text), 0)) / values.length,
    0,
  );

function descriptionColumns({ free, has }) {
  const lacksOnlySection = has('township') && has('range') && !has('section');
  const namesSection = (text) => !isNumber(text) && readText(text)?.tracts[0].section;
  return free().filter((column) => {
    if (lacksOnlySection && shareOf(column.values, namesSection) >= 0.6) return true;
    const share = shareOf(column.values, isDescription);
    if (hasHeader('description', column)) return share >= 0.3;
    return share >= 0.6 && shareOf(column.values, (text) => LETTERED.test(text)) >= 0.3;
  });
}

/** Whether another column holds all that this one does, as "NESW" holds "SW". */
function isRepeatedIn(column, other) {
  const partsOf = (text) => readQuarters(text)?.join(' ');
  const pairs = column.texts
    .map((text, row) => [partsOf(text), partsOf(other.texts[row])])
    .filter(([own, others]) => own && others);
  const isFuller = shareOf(pairs, ([own, others]) => others.length > own.length) > 0.2;
  const isCopy = other.at < column.at && pairs.length > 10;
  return (isFuller || isCopy) && shareOf(pairs, ([own, others]) => others.includes(own)) > 0.9;
}

function partColumns({ free, beside }) {
  const isPart = (text) => WHOLE.test(text) || readQuarters(text) || depthOf(readText(text)) > 0;
  const isNamed = (column) => hasHeader('part', column) || hasHeader('description', column);
  const isPlain = ({ values }) => shareOf(values, (text) => WHOLE.test(text) || readQuarters(text));
  const named = free().filter((column) => isNamed(column) && shareOf(column.values, isPart) >= 0.4);
  // A sales region may be "NW" too, so a header that says something else is believed.
  const unnamed = free().filter(
    (column) =>
      !named.includes(column) &&
      !/region|district|area|dir|aspect|quad|state|^st$|zone|name/.test(column.key) &&
      shareOf(column.values, isPart) >= 0.8 &&
      (isPlain(column) >= 0.3 || beside('section', 'range', 'rangeDir')(column)),
  );
  const all = [...named, ...unnamed].sort((a, b) => a.at - b.at);
  const distinct = all.filter(
    (column) => !all.some((other) => other !== column && isRepeatedIn(column, other)),
  );
  const worded = distinct.filter((column) => isPlain(column) < 0.5);
  return worded.length > 0 ? deepest(distinct.map((column) => [column])) : distinct;
}

const deepest = (groups) =>
  groups.reduce((best, group) => (depthOfColumns(group) > depthOfColumns(best) ? group : best), []);

function letterColumns({ free, beside }) {
  const isCode = (text) => /^[A-D]/i.test(text) && readLetters(text);
  return free().filter((column) => {
    if (hasHeader('letters', column) || hasHeader('part', column)) {
      return (
        shareOf(column.values, isCode) >= 0.8 && column.values.some((text) => /[ABD]/i.test(text))
      );
    }
    const isLong = (text) => text.length > 1 && isCode(text);
    return beside('section')(column) && shareOf(column.values, isLong) >= 0.8;
  });
}

/**
 * Gives roles to the columns that say where in the section the land is. Tables often say that twice,
 * so only the most exact source is used, with a description if nothing else names the section.
 */
export function guessLand(guess) {
  const { columns, free, take, has, byHeader } = guess;
  const descriptions = descriptionColumns(guess);
  const others = {
    ...guess,
    free: () => free().filter((column) => !descriptions.includes(column)),
  };
  const sources = { part: partColumns(others), letters: letterColumns(others) };
  const [description = descriptions[0]] = deepest(descriptions.map((column) => [column]));
  const role = deepest([sources.part, sources.letters]) === sources.letters ? 'letters' : 'part';
  const isDescribed =
    description &&
    (sources[role].length === 0 || depthOfColumns([description]) > depthOfColumns(sources[role]));
  const hasAddress = has('section') && (has('townshipRange') || (has('township') && has('range')));

  if (description && (isDescribed || !hasAddress)) take('description', [description]);
  if (!isDescribed) take(role, sources[role]);
  // A code such as "9" for a forty cannot be read, but must not be passed over in silence.
  if (!isDescribed && !has(role)) byHeader('part', isNumber, ({ key }) => !/acre|date/.test(key));
  const isPlat = columns.some(({ key }) => /^(block|blk)/.test(key));
  byHeader(
    'lot',
    (text) => /\d/.test(text),
    ({ key }) => !isPlat || key.startsWith('g'),
  );
}
