// A pack's spatial index is a table, so that a phone reads only the cells that it asks about.
import { PbfReader } from 'pbf';
import { boundsOverlap } from '#plss';
import { UNITS_PER_DEGREE } from '../survey/shapes.js';

const CELL_UNITS = UNITS_PER_DEGREE / 16;
const CELLS_AROUND = (360 * UNITS_PER_DEGREE) / CELL_UNITS;

/** The keys of the cells that a box in units touches. */
export function cellsTouching(box) {
  const [west, south, east, north] = box.map((units) => Math.floor(units / CELL_UNITS));
  const cells = [];
  for (let row = south; row <= north; row += 1) {
    for (let column = west; column <= east; column += 1) {
      cells.push(row * CELLS_AROUND + column + CELLS_AROUND / 2);
    }
  }
  return cells;
}

/** A cell lists its sections: the key and the four sides of each, as steps from the one before. */
function addKeysTouching(box, cell, keys) {
  const reader = new PbfReader(cell);
  const sides = [0, 0, 0, 0];
  for (let key = 0; reader.pos < reader.length;) {
    key += reader.readVarint();
    for (let side = 0; side < 4; side += 1) sides[side] += reader.readSVarint();
    if (boundsOverlap(sides, box)) keys.add(key);
  }
}

/** The keys of the sections that touch a box in units, or null if there are more than `limit`. */
export function keysTouching(cells, box, limit) {
  const keys = new Set();
  for (const cellKey of cellsTouching(box)) {
    const cell = cells.get(cellKey);
    if (cell) addKeysTouching(box, cell, keys);
    if (keys.size > limit) return null;
  }
  return [...keys];
}
