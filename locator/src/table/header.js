import { isNumber, readDivision } from './cells.js';
import { TABLE_LIMITS } from './limits.js';
import { isComplete, readText } from './readText.js';
import { namesSomeRole } from './roles.js';

/** The header is among this many rows, not counting empty ones. */
export const HEADER_WITHIN = 30;

const filledCells = ({ cells }) =>
  cells
    .slice(0, TABLE_LIMITS.columns)
    .map((cell) => cell.trim())
    .filter(Boolean);

const isValue = (cell) =>
  /\d/.test(cell) &&
  (isNumber(cell) ||
    readDivision(cell, 'township') !== null ||
    readDivision(cell, 'range') !== null ||
    isComplete(readText(cell)));

function judge(cells) {
  const values = cells.filter(isValue).length;
  const names = cells.filter((cell) => namesSomeRole(cell) && !isValue(cell)).length;
  return { width: cells.length, values, score: names - values };
}

/**
 * The header's `index` among rows that are not empty, or -1, and a `score` for how many of its
 * names are known. An unfamiliar header is the last full row before the values start.
 */
export function findHeader(rows) {
  const first = rows.slice(0, HEADER_WITHIN).map(filledCells);
  const fullWidth = Math.max(...first.map(({ length }) => length)) / 2;
  const firstData = first.findIndex((cells) => cells.length > fullWidth && cells.some(isValue));
  const above = first.slice(0, Math.max(firstData, 0) + 1).map(judge);
  const score = Math.max(0, ...above.map((row) => row.score));
  if (score >= 2) return { index: above.findIndex((row) => row.score === score), score };
  const index = above.findLastIndex(({ width, values }) => values === 0 && width >= fullWidth);
  return { index: index >= 0 ? index : above.findLastIndex((row) => row.score > 0), score };
}
