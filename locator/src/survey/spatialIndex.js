import Flatbush from 'flatbush';
import { UNITS_PER_DEGREE } from './shapes.js';

// Absorbs the rounding of the multiplication, for a point exactly on an edge.
const MARGIN_UNITS = 1e-6;

/** Bounds in degrees, as a box to search an index with. */
export const unitBoxOf = (bounds) => [
  bounds[0] * UNITS_PER_DEGREE - MARGIN_UNITS,
  bounds[1] * UNITS_PER_DEGREE - MARGIN_UNITS,
  bounds[2] * UNITS_PER_DEGREE + MARGIN_UNITS,
  bounds[3] * UNITS_PER_DEGREE + MARGIN_UNITS,
];

/** Gives a function from bounds in degrees to the keys of at most `limit` sections touching them. */
export function loadSpatialIndex({ tree: treeBytes, keys: keyBytes }) {
  const tree = Flatbush.from(treeBytes.buffer, treeBytes.byteOffset);
  const keys = new Float64Array(keyBytes.buffer, keyBytes.byteOffset, tree.numItems);
  return (bounds, limit) => {
    const box = unitBoxOf(bounds);
    let found = 0;
    const isWanted = () => (found += 1) <= limit;
    return tree.search(box[0], box[1], box[2], box[3], isWanted).map((item) => keys[item]);
  };
}
