import { acceptFavorite, acceptWholeVersion } from '@land-locator/plss';
import { ok } from './fakeReplies';

const PAGE_SIZE = 500;

/** One account's favourites, merged by the server's own rules. Its cursor is only a count. */
export function createFakeFavorites(now) {
  const rows = new Map();
  const refusals = new Map();
  let sequence = 0;

  function write(incoming, accept) {
    const stored = rows.get(incoming.id)?.favorite;
    const favorite = accept(stored, incoming, new Date(now()).toISOString(), String);
    if (favorite !== stored) {
      rows.delete(favorite.id);
      rows.set(favorite.id, { favorite, sequence: ++sequence });
    }
    return favorite;
  }

  const save = (id, { deleted = false, note = null, ...fields }) =>
    ok(write({ ...fields, id, deleted, note }, acceptWholeVersion));

  function saveMany({ favorites, since }) {
    const hadReadAll = Number(since) === sequence;
    const refused = favorites
      .filter(({ id }) => refusals.has(id))
      .map(({ id }) => ({ id, error: { code: 'limit_reached', message: refusals.get(id) } }));
    const merged = favorites
      .filter(({ id }) => !refusals.delete(id))
      .map((favorite) => write(favorite, acceptFavorite));
    return ok({ favorites: merged, refused, cursor: hadReadAll ? String(sequence) : since });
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

  const refuseOnce = (id, message) => refusals.set(id, message);

  return { save, saveMany, changesSince, live, refuseOnce };
}
