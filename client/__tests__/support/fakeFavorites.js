import { ok } from './fakeReplies';

const PAGE_SIZE = 500;

/** One account's favourites: the latest stamp wins, and a future stamp is brought back to now. */
export function createFakeFavorites(now) {
  const rows = new Map();
  let sequence = 0;

  function save(id, incoming) {
    const stored = rows.get(id)?.favorite;
    const storedTime = stored ? Date.parse(stored.updatedAt) : -Infinity;
    const time = Date.parse(incoming.updatedAt);
    if (time <= storedTime) return ok(stored);
    const updatedAt = new Date(Math.min(time, Math.max(now(), storedTime + 1))).toISOString();
    const blank = { label: '', note: null, result: null, createdAt: updatedAt, deleted: false };
    const favorite = { ...blank, ...incoming, id, updatedAt };
    rows.delete(id);
    rows.set(id, { favorite, sequence: ++sequence });
    return ok(favorite);
  }

  function changesSince(since) {
    const changed = [...rows.values()].filter((row) => row.sequence > Number(since ?? 0));
    const page = changed.slice(0, PAGE_SIZE);
    return ok({
      favorites: page.map(({ favorite }) => favorite),
      cursor: String(page.at(-1)?.sequence ?? since ?? 0),
      hasMore: changed.length > page.length,
    });
  }

  const live = () =>
    [...rows.values()].map(({ favorite }) => favorite).filter(({ deleted }) => !deleted);

  return { save, changesSince, live, rows };
}
