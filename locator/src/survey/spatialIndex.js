import Flatbush from 'flatbush';
import { firstIndexFrom } from './keys.js';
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

export function loadSpatialIndex({ tree: treeBytes, keys: keyBytes }) {
  const tree = Flatbush.from(treeBytes.buffer, treeBytes.byteOffset);
  const keys = new Float64Array(keyBytes.buffer, keyBytes.byteOffset, tree.numItems);
  let lastItems = [];
  return {
    /** The keys of at most `limit` sections that touch bounds in degrees. */
    keysIn(bounds, limit) {
      const box = unitBoxOf(bounds);
      let found = 0;
      const isWanted = () => (found += 1) <= limit;
      lastItems = tree.search(box[0], box[1], box[2], box[3], isWanted);
      return lastItems.map((item) => keys[item]);
    },
    /** A section's place in key order. It is usually one just found, which saves a search. */
    placeOf: (key) => lastItems.find((item) => keys[item] === key) ?? firstIndexFrom(keys, key),
  };
}
