import Flatbush from 'flatbush';
import { UNITS_PER_DEGREE } from './shapes.js';

/** Gives a function from bounds in degrees to the keys of at most `limit` sections touching them. */
export function loadSpatialIndex({ tree: treeBytes, keys: keyBytes }) {
  const tree = Flatbush.from(treeBytes.buffer, treeBytes.byteOffset);
  const keys = new Float64Array(keyBytes.buffer, keyBytes.byteOffset, tree.numItems);
  // The margin absorbs the rounding of the multiplication, for a point exactly on an edge.
  const scaled = (degrees, side) => degrees * UNITS_PER_DEGREE + side * 1e-6;
  return ([west, south, east, north], limit = Infinity) => {
    let found = 0;
    const isWanted = () => (found += 1) <= limit;
    return tree
      .search(scaled(west, -1), scaled(south, -1), scaled(east, 1), scaled(north, 1), isWanted)
      .map((item) => keys[item]);
  };
}
