import Flatbush from 'flatbush';
import { toUnits } from '#locator';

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
