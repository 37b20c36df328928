import { firstIndexFrom, firstKeyOfTier, lastKeyOfTier } from '#locator';

/** Keeping a tier costs about a hundred single reads, which a short command would not win back. */
const READS_BEFORE_KEEPING = 20;

/**
 * A table that keeps what it reads, a tier of townships at a time, until `maxBytes` are kept. A
 * call into SQLite costs as much as all the rest of a lookup. A range must lie within one tier.
 */
export function keptTable(table, maxBytes) {
  const tiers = new Map();
  const reads = new Map();
  let room = maxBytes;

  function tierOf(key) {
    const first = firstKeyOfTier(key);
    const kept = tiers.get(first);
    if (kept || room <= 0) return kept;
    reads.set(first, (reads.get(first) ?? 0) + 1);
    if (reads.get(first) < READS_BEFORE_KEEPING) return undefined;
    const tier = table.runBetween(first, lastKeyOfTier(key));
    tiers.set(first, tier);
    room -= tier.size;
    return tier;
  }

  function between(first, last) {
    const tier = tierOf(first);
    if (!tier) return table.between(first, last);
    const { keys, recordAt } = tier;
    const records = [];
    for (let at = firstIndexFrom(keys, first); at < keys.length && keys[at] <= last; at += 1) {
      records.push([keys[at], recordAt(at)]);
    }
    return records;
  }

  return { between, get: (key) => between(key, key)[0]?.[1] };
}
