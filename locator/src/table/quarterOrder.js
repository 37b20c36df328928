import { cleanCell, readQuarters } from './cells.js';
import { columnsWith, headerKey } from './roles.js';

export const QUARTER_ORDERS = ['smallest-first', 'largest-first'];
const [SMALLEST_FIRST, LARGEST_FIRST] = QUARTER_ORDERS;

/** The acres of the part that a header names, as in "Q40", "QtrQtr" or "LLDS_160_40". */
function acresOf(header) {
  const key = headerKey(header).replace('forty', '40');
  const stated = /320|160|80|40|10/.exec(key);
  if (stated) return Number(stated[0]);
  const levels = key.match(/quarter|qtr|qrtr?|q|14/g)?.length;
  return levels ? 640 / 4 ** levels : null;
}

/** The columns of parts: smallest first if their headers give sizes, and otherwise as they stand. */
export function partColumnsOf(header, roles) {
  const columns = columnsWith(roles, 'part');
  const acres = new Map(columns.map((column) => [column, acresOf(header[column])]));
  const sizes = new Set(acres.values());
  const areSized = !sizes.has(null) && sizes.size === columns.length;
  return {
    columns: areSized ? columns.sort((a, b) => acres.get(a) - acres.get(b)) : columns,
    areSized,
  };
}

function orderByWords(keys) {
  const [first, last] = [keys[0], keys.at(-1)];
  if (/largest|major/.test(first) || /smallest|minor/.test(last)) return LARGEST_FIRST;
  return /largest|major/.test(last) || /smallest|minor/.test(first) ? SMALLEST_FIRST : null;
}

/** A row with one part fills the largest one's column, so blanks gather at the small end. */
function orderByBlanks(rows, columns) {
  const countOnly = (filled, blank) =>
    rows.filter(({ cells }) => readQuarters(cleanCell(cells[filled])) && !cleanCell(cells[blank]))
      .length;
  const [first, last] = [columns[0], columns.at(-1)];
  const [onlyFirst, onlyLast] = [countOnly(first, last), countOnly(last, first)];
  if (onlyLast > 10 * onlyFirst) return SMALLEST_FIRST;
  return onlyFirst > 10 * onlyLast ? LARGEST_FIRST : null;
}

/**
 * What the table itself shows of the order of its parts: `{order, isSure}`, where `order` may be null.
 * Blanks on the right are not proof, since people who type "NE SW" into three columns leave those too.
 */
export function guessQuarterOrder({ header, rows }, roles) {
  const { columns, areSized } = partColumnsOf(header, roles);
  if (columns.length < 2 || areSized) return { order: SMALLEST_FIRST, isSure: true };
  const keys = columns.map((column) => headerKey(header[column]));
  const worded = orderByWords(keys);
  if (worded) return { order: worded, isSure: true };
  const order = orderByBlanks(rows, columns);
  if (order === SMALLEST_FIRST) return { order, isSure: true };
  // Columns with one name, such as "1/4", are meant to be read across like a description.
  return { order: new Set(keys).size === 1 ? SMALLEST_FIRST : order, isSure: false };
}
