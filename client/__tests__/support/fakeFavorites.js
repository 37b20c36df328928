import { nextVersion } from '@land-locator/plss';
import { ok } from './fakeReplies';

const PAGE_SIZE = 500;
const NO_CONTENT = { label: '', note: null, result: null };

const isoTime = (time) => new Date(time).toISOString();

/** One account's favourites, merged by the server's own rule. */
export function createFakeFavorites(now) {
  const rows = new Map();
  let sequence = 0;

  function save(id, { label, note = null, result, deleted = false, ...stamps }) {
    const stored = rows.get(id);
    const incoming = {
      content: deleted ? null : JSON.stringify({ label, note, result }),
      createdAt: stamps.createdAt && Date.parse(stamps.createdAt),
      updatedAt: Date.parse(stamps.updatedAt),
    };
    const version = nextVersion(stored?.version, incoming, now(), String);
    if (!version) return ok(stored.favorite);
    const favorite = {
      id,
      ...(JSON.parse(version.content) ?? NO_CONTENT),
      createdAt: isoTime(version.createdAt),
      updatedAt: isoTime(version.updatedAt),
      deleted,
    };
    rows.delete(id);
    rows.set(id, { favorite, version, sequence: ++sequence });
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
