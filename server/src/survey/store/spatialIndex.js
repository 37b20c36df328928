import Flatbush from 'flatbush';
import { toUnits, UNITS_PER_DEGREE } from './shapes.js';

const NODE_SIZE = 16;

/** Collects up to `capacity` sections' bounds, and gives the index as bytes: tree and keys. */
export function spatialIndexBuilder(capacity) {
  const tree = new Flatbush(Math.max(capacity, 1), NODE_SIZE, Int32Array);
  const keys = new Float64Array(capacity);
  let count = 0;
  return {
    add(key, bounds) {
      keys[count] = key;
      count += 1;
      tree.add(...bounds.map(toUnits));
    },
    finish() {
      if (count === 0) return null;
      tree.trim();
      tree.finish();
      const keyBytes = Buffer.from(keys.buffer, 0, count * keys.BYTES_PER_ELEMENT);
      return { indexTree: Buffer.from(tree.data), indexKeys: keyBytes };
    },
  };
}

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
