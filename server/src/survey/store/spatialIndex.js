import Flatbush from 'flatbush';
import { toUnits, UNITS_PER_DEGREE } from './shapes.js';

const NODE_SIZE = 16;

/** Collects section bounds, and gives the index as two byte arrays: the tree and its keys. */
export function spatialIndexBuilder() {
  const keys = [];
  const edges = [];
  return {
    add(key, bounds) {
      keys.push(key);
      edges.push(...bounds.map(toUnits));
    },
    finish() {
      if (keys.length === 0) return null;
      const tree = new Flatbush(keys.length, NODE_SIZE, Int32Array);
      for (let at = 0; at < edges.length; at += 4) tree.add(...edges.slice(at, at + 4));
      tree.finish();
      return { tree: Buffer.from(tree.data), keys: Buffer.from(new Float64Array(keys).buffer) };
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
