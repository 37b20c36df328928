import { decodeSubdivisions, firstIndexFrom, MARGIN_BYTES, marginsOf } from '#locator';

/** Takes up to `capacity` sections in key order, then their bundles, and gives all their margins. */
export function fortyMarginsBuilder(capacity) {
  const keys = new Float64Array(capacity).fill(Infinity);
  const boxes = new Float64Array(capacity * 4);
  let margins;
  let count = 0;
  return {
    addSection(key, bounds) {
      keys[count] = key;
      boxes.set(bounds, count * 4);
      count += 1;
    },
    addBundle(key, bundle) {
      const index = firstIndexFrom(keys, key);
      if (keys[index] !== key) return;
      const bounds = [...boxes.subarray(index * 4, index * 4 + 4)];
      margins ??= Buffer.alloc(count * MARGIN_BYTES);
      margins.set(marginsOf(bounds, decodeSubdivisions(bundle)), index * MARGIN_BYTES);
    },
    finish: () => margins ?? Buffer.alloc(0),
  };
}
