// Reading a section's forties is the slowest step of a point lookup, and they are too many to keep
// in memory. So a section's box is cut into sixteen cells, each with a margin: further than that
// from the cell's edges, the survey has just the forty that belongs there. Zero promises nothing.
import { boundsOf, partBox, QUARTERS } from '#plss';
import { readSubdivisions, subdivisionAt } from '../geometry/subdivisions.js';

/** Four bits a cell, from the south-west corner eastward and then northward. */
export const MARGIN_BYTES = 8;
const STEPS_PER_CELL = 64;
const WIDEST_MARGIN = 15;
const ROUNDING_STEPS = 1e-3;

const FORTY_BY_CELL = [];
for (const parts of QUARTERS.flatMap((quarter) => QUARTERS.map((inner) => [inner, quarter]))) {
  const { west, south } = partBox(parts);
  FORTY_BY_CELL[south * 16 + west * 4] = parts;
}

/** How many cells into the box a position lies, on one axis. */
const cellsInto = (bounds, position, axis) =>
  (4 * (position[axis] - bounds[axis])) / (bounds[axis + 2] - bounds[axis]);

/** How far a stretch reaches into a column or row, in cells. */
const reachInto = (place, low, high) => Math.min(high - place, place + 1 - low);

/** Notes in each cell that the box of an edge enters, how deep it goes. The ends are in cells. */
function addEdge(cells, fromX, fromY, toX, toY) {
  const west = Math.min(fromX, toX);
  const east = Math.max(fromX, toX);
  const south = Math.min(fromY, toY);
  const north = Math.max(fromY, toY);
  for (let row = south > 0 ? south | 0 : 0; row < 4 && row < north; row += 1) {
    for (let column = west > 0 ? west | 0 : 0; column < 4 && column < east; column += 1) {
      const cell = cells[row * 4 + column];
      const depth = Math.min(reachInto(column, west, east), reachInto(row, south, north));
      if (depth > cell.depth) cell.depth = depth;
    }
  }
}

function addRing(cells, bounds, ring) {
  let fromX = cellsInto(bounds, ring[0], 0);
  let fromY = cellsInto(bounds, ring[0], 1);
  for (let index = 1; index < ring.length; index += 1) {
    const toX = cellsInto(bounds, ring[index], 0);
    const toY = cellsInto(bounds, ring[index], 1);
    addEdge(cells, fromX, fromY, toX, toY);
    fromX = toX;
    fromY = toY;
  }
}

/** Each cell's middle, the `pieces` whose boxes hold that, and the `depth` to which any edge enters. */
function surveyCells(bounds, subdivisions) {
  const middleOf = (place, axis) =>
    bounds[axis] + ((place + 0.5) * (bounds[axis + 2] - bounds[axis])) / 4;
  const cells = FORTY_BY_CELL.map((_, index) => ({
    lon: middleOf(index % 4, 0),
    lat: middleOf(index >> 2, 1),
    pieces: [],
    depth: 0,
  }));
  for (const piece of subdivisions) {
    for (const rings of piece.polygons) for (const ring of rings) addRing(cells, bounds, ring);
    const box = boundsOf(piece.polygons);
    for (const { lon, lat, pieces } of cells) {
      if (lon >= box[0] && lon <= box[2] && lat >= box[1] && lat <= box[3]) pieces.push(piece);
    }
  }
  return cells;
}

/** The margins of a section with these `bounds`, from the `rows` of its forties and lots. */
export function marginsOf(bounds, rows) {
  const margins = new Uint8Array(MARGIN_BYTES);
  surveyCells(bounds, readSubdivisions(rows)).forEach(({ lon, lat, pieces, depth }, cell) => {
    const steps = Math.ceil(depth * STEPS_PER_CELL + ROUNDING_STEPS);
    if (steps > WIDEST_MARGIN) return;
    // No edge passes within the margin, so what is true of the middle is true of it all.
    const parts = subdivisionAt(pieces, lon, lat)?.parts;
    const isUsual = FORTY_BY_CELL[cell].every((part, index) => part === parts?.[index]);
    if (isUsual) margins[cell >> 1] |= steps << (4 * (cell & 1));
  });
  return margins;
}

/** The forty at a position, as parts, or null where the margins that begin at `start` cannot say. */
export function fortyByMargins(margins, start, bounds, position) {
  const x = cellsInto(bounds, position, 0);
  const y = cellsInto(bounds, position, 1);
  if (!(x > 0 && x < 4 && y > 0 && y < 4)) return null;
  const column = Math.floor(x);
  const row = Math.floor(y);
  const cell = row * 4 + column;
  const steps = (margins[start + (cell >> 1)] >> (4 * (cell & 1))) & WIDEST_MARGIN;
  const depth = Math.min(reachInto(column, x, x), reachInto(row, y, y));
  return steps > 0 && depth * STEPS_PER_CELL >= steps ? FORTY_BY_CELL[cell].slice() : null;
}
