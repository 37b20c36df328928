import { mergeFavorites } from '@land-locator/plss';
import {
  storedFavorite,
  storeFavorites,
  unsyncedFavorites,
  useFavoritesStore,
  useSyncCursorStore,
} from '../../stores/favoritesStore';
import { ApiError } from '../api';
import { stillIn } from './inSession';
import { deletionsOfBareTwins } from './places';
import { fetchChanges, fillBatch, sendChanges } from './remote';
import { asPending, withSettledStamps } from './stamps';

// The request was at fault, and sending it again unchanged would not help.
const REFUSES_THE_BATCH = [400, 413];

const isUnchanged = (favorite) => storedFavorite(favorite.id) === favorite;
const asFailed = (favorite, { message }) => ({
  ...favorite,
  syncState: 'failed',
  syncError: message,
});

/** The version to keep of a favorite that has come from the server. */
function reconcile(remote) {
  const local = storedFavorite(remote.id);
  if (!local || local.syncState === 'synced') return remote;
  const merged = mergeFavorites(remote, withSettledStamps(local));
  return merged === remote ? remote : asPending(merged);
}

/** Nothing counts as synced until the server has listed it again, or been sent it. */
const doubtEverything = () =>
  storeFavorites(
    Object.values(useFavoritesStore.getState())
      .filter(({ syncState }) => syncState === 'synced')
      .map((favorite) => asPending(favorite)),
  );

/** Stores what a reply brought. The stored cursor must never get ahead of what the phone holds. */
async function take(pass, { cursor, restarted }, favoritesToKeep) {
  // The server has been restored from a backup, or this phone does not know what it holds.
  if (restarted || pass.cursor === null) doubtEverything();
  const stored = await stillIn(pass.session, storeFavorites(favoritesToKeep()));
  pass.allStored &&= stored;
  if (pass.allStored && cursor !== pass.cursor) useSyncCursorStore.save({ cursor });
  pass.cursor = cursor;
}

async function pull(pass) {
  let anyCame = false;
  for (let hasMore = true; hasMore;) {
    const page = await stillIn(pass.session, fetchChanges(pass.cursor));
    await take(pass, page, () => page.favorites.map(reconcile));
    anyCame ||= page.favorites.length > 0;
    ({ hasMore } = page);
  }
  if (anyCame) storeFavorites(deletionsOfBareTwins());
}

/** Resolves to the favorites of the batch that the server left for a later request. */
async function pushBatch(pass, batch) {
  const reply = await stillIn(pass.session, sendChanges(batch, pass.cursor)).catch((error) => {
    if (!REFUSES_THE_BATCH.includes(error.status)) throw error;
    return { favorites: [], refused: batch.map(({ id }) => ({ id, error })), cursor: pass.cursor };
  });
  const merged = new Map(reply.favorites.map((favorite) => [favorite.id, favorite]));
  const refusals = new Map(reply.refused.map(({ id, error }) => [id, error]));
  const isAnswered = ({ id }) => merged.has(id) || refusals.has(id);
  if (!batch.some(isAnswered)) throw new ApiError('server_error');

  function outcomeOf(sent) {
    const { id } = sent;
    if (isUnchanged(sent)) return merged.get(id) ?? asFailed(sent, refusals.get(id));
    // It was changed meanwhile, and that change is still to be sent.
    return merged.has(id) ? reconcile(merged.get(id)) : storedFavorite(id);
  }
  await take(pass, reply, () => batch.filter(isAnswered).map(outcomeOf));
  pass.restarted ||= reply.restarted;
  return batch.filter((sent) => !isAnswered(sent));
}

async function push(pass, { retryFailed }) {
  let queue = unsyncedFavorites().filter(
    ({ editClocks, syncState }) => !editClocks && (retryFailed || syncState === 'pending'),
  );
  // Deletions go first, since they make room in a full account.
  queue.sort((first, second) => second.deleted - first.deleted);
  while (queue.length > 0 && !pass.restarted) {
    const batch = fillBatch(queue);
    const unchanged = batch.filter(isUnchanged);
    const left = unchanged.length > 0 ? await pushBatch(pass, unchanged) : [];
    queue = [...left, ...queue.slice(batch.length)];
  }
}

/** Pulls first, which also sets the clock that settles the stamps, and then pushes. */
export async function runSyncPass(session, options) {
  const pass = { session, cursor: useSyncCursorStore.getState().cursor, allStored: true };
  do {
    pass.restarted = false;
    await pull(pass);
    const unsettled = unsyncedFavorites().filter(({ editClocks }) => editClocks);
    await stillIn(session, storeFavorites(unsettled.map(withSettledStamps)));
    await push(pass, options);
  } while (pass.restarted);
}
