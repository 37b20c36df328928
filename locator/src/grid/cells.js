// A cell is a section's place in its zone: `column` counts sections east of the meridian and
// `row` north of the base line, both from 0. `u` and `v` are the same axes, in townships.
import { makeTract, sectionAtCell, sectionCell } from '#plss';

export const SECTIONS_PER_SIDE = 6;

export const townshipIndexOf = (cellIndex) => Math.floor(cellIndex / SECTIONS_PER_SIDE);

const indexOfNumber = (number, isPositive) => (isPositive ? number - 1 : -number);
const numberOfIndex = (index) => (index >= 0 ? index + 1 : -index);
const isCount = (value) => Number.isInteger(value) && value >= 1;

/** Null for what a 6 × 6 township cannot hold, such as a half township or section 37. */
export function cellOfTract({ township, townshipDir, range, rangeDir, section }) {
  const isRegular =
    isCount(township) &&
    isCount(range) &&
    isCount(section) &&
    section <= SECTIONS_PER_SIDE ** 2 &&
    (townshipDir === 'N' || townshipDir === 'S') &&
    (rangeDir === 'E' || rangeDir === 'W');
  if (!isRegular) return null;
  const { column, row } = sectionCell(section);
  return {
    column: indexOfNumber(range, rangeDir === 'E') * SECTIONS_PER_SIDE + column,
    row: indexOfNumber(township, townshipDir === 'N') * SECTIONS_PER_SIDE + row,
  };
}

export function tractOfCell(state, meridian, column, row) {
  const u = townshipIndexOf(column);
  const v = townshipIndexOf(row);
  return makeTract({
    state,
    meridian,
    township: numberOfIndex(v),
    townshipDir: v >= 0 ? 'N' : 'S',
    range: numberOfIndex(u),
    rangeDir: u >= 0 ? 'E' : 'W',
    section: sectionAtCell(column - u * SECTIONS_PER_SIDE, row - v * SECTIONS_PER_SIDE),
  });
}
