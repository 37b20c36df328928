import { describeParts, LIMITS } from '#plss';
import { isNumber, readDirection, readLetters, readNumber, readQuarters } from './cells.js';
import { partColumnsOf } from './quarterOrder.js';
import { columnName, columnsWith, headerKey } from './roles.js';

const QUARTER_LIST = /^(NE|NW|SE|SW)(\s*,\s*(NE|NW|SE|SW))+$/i;
const OPPOSITE = { N: 'S', S: 'N', E: 'W', W: 'E' };

/** Parts as text. Any beyond the parser's depth are left off, and the rest holds the land. */
export function partsText(parts, row) {
  if (parts.length > LIMITS.partLevels) {
    row.holdsOnly(`The row's ${parts.length} levels of quarters are drawn to ${LIMITS.partLevels}`);
  }
  return parts.slice(-LIMITS.partLevels).join('');
}

/** Reads a row's quarter, letter and lot columns into words for the parser, or ''. */
export function createLandReader(header, { roles, quarterOrder, isOrderSure, isConfirmed }) {
  const { columns } = partColumnsOf(header, roles);
  const letterColumns = columnsWith(roles, 'letters');
  const isLegal = (column) => /legal|desc|aliq|land|tract/.test(headerKey(header[column]));

  function readPartCell(column, row) {
    const text = row.cell(column);
    if (isNumber(text)) {
      row.holdsOnly(`Could not read the code “${text}” in ${columnName(header, column)}`);
      return [];
    }
    // Whether "W2NW SW" is one piece or two is for the parser to say.
    const words = text.split(/\s+/);
    if (words.length > 1 && words.some((word) => readQuarters(word)?.length > 1)) return text;
    if (!QUARTER_LIST.test(text) || isLegal(column)) return readQuarters(text) ?? text;
    const parts = readQuarters(text.replaceAll(',', ''));
    row.notice(`Read “${text}” as the ${describeParts(parts)}`);
    return parts;
  }

  function fromParts(row) {
    const pieces = columns.filter(row.cell).map((column) => readPartCell(column, row));
    // One cell's own parts are in the order of a description, unless it is the only column.
    const items = columns.length === 1 ? pieces.flat() : pieces;
    const forward = items.flat();
    const backward = [...items].reverse().flat();
    const smallestFirst = quarterOrder === 'largest-first' ? backward : forward;
    const isPlain = pieces.every(Array.isArray);
    if (!isOrderSure && forward.join() !== backward.join()) {
      const [first, last] = [columns[0], columns.at(-1)].map((at) => columnName(header, at));
      if (!quarterOrder) row.refuse(`Say whether ${first} or ${last} is the largest quarter.`);
      else if (!isConfirmed)
        row.notice(`Read the quarter columns as ${smallestFirst.join(' of ')}`);
    }
    return isPlain ? partsText(smallestFirst, row) : smallestFirst.join(' ');
  }

  function fromLetters(row) {
    const code = letterColumns.map(row.cell).join('').replace(/\s/g, '');
    const parts = code ? readLetters(code) : [];
    if (!parts) row.holdsOnly(`Could not read the quarters “${code}”`);
    return partsText(parts ?? [], row);
  }

  return (row) => {
    const parts = fromParts(row) || fromLetters(row);
    const lots = row.of('lot').replace(/^(gov\S*\s*)?l(o?ts?)?[\s.]*|[.,]0+$/gi, '');
    if (!lots) return parts;
    const depth = readQuarters(parts)?.length;
    if (!depth) return /\bl(o?ts?)?\W*\d/i.test(parts) ? parts : `Lot ${lots} ${parts}`.trim();
    // Beside a lot, a forty says where the lot lies, and anything smaller is the land itself.
    return depth > 2 ? parts : `Lot ${lots} (${parts})`;
  };
}

/** The line from which a header says that its feet are measured. "Feet north" is from the south. */
function lineOfHeader(header) {
  const key = headerKey(header);
  const [, from, fromWord, line] =
    /f([nsew])l$|from(n|s|e|w)(?:orth|outh|ast|est|line|$)|(n|s|e|w)(?:orth|outh|ast|est)line/.exec(
      key,
    ) ?? [];
  const toward = key.match(/north|south|east|west/g);
  const letter = from ?? fromWord ?? line;
  if (letter) return letter.toUpperCase();
  return toward?.length === 1 ? OPPOSITE[toward[0][0].toUpperCase()] : null;
}

/** Reads a row's footage columns into calls such as "660 FNL 1980 FEL", or ''. */
export function createFootageReader(header, { roles }) {
  const lineColumns = columnsWith(roles, 'line');
  const columns = columnsWith(roles, 'feet').map((column, index) => ({
    column,
    lineColumn: lineColumns[index],
    line: lineOfHeader(header[column]),
  }));

  function callOf({ column, lineColumn, line }, row) {
    const text = row.cell(column);
    const feet = readNumber(text.replace(/\s*('|ft\.?|feet)$/i, ''));
    if (feet === null) return text.replace(/([\d'\s])([nsew])$/i, '$1 F$2L');
    const from = readDirection(row.cell(lineColumn)) ?? line;
    return from ? `${Math.abs(feet)} F${feet < 0 ? OPPOSITE[from] : from}L` : '';
  }

  return (row) => {
    const calls = columns.map((column) => callOf(column, row)).filter(Boolean);
    const text = calls.join(' ');
    return /F[NS]L/i.test(text) && /F[EW]L/i.test(text) ? text : '';
  };
}
