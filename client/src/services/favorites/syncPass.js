import {
  unsyncedFavorites,
  useFavoritesStore,
  useSyncCursorStore,
} from '../../stores/favoritesStore';
import { ApiError } from '../api';
import { currentSession } from '../auth/session';
import { fetchChanges, sendChange } from './remote';
import { withSettledStamp } from './stamps';

// These refusals are about one favourite, so the rest of the queue goes on.
const REFUSES_ONE_FAVORITE = [400, 403, 404, 409, 413, 422, 500];

const stored = (id) => useFavoritesStore.getState()[id];
const isLater = (first, second) => Date.parse(first.updatedAt) > Date.parse(second.updatedAt);

/** Every step that follows a wait goes through here, so that none reaches another account. */
async function stillIn(session, work) {
  const outcome = await work;
  if (session !== currentSession()) throw new ApiError('cancelled');
  return outcome;
}

const saveAll = (favorites) =>
  useFavoritesStore.save(Object.fromEntries(favorites.map((favorite) => [favorite.id, favorite])));

/** The version to keep of a favourite that the server has listed. */
function reconcile(remote) {
  const local = stored(remote.id);
  // A provisional stamp cannot be compared; the push will find out which version wins.
  if (local?.editClock) return local;
  if (!local || isLater(remote, local)) return remote;
  // The server has gone back to an older version, as after a restore from a backup.
  const serverIsBehind = local.syncState === 'synced' && isLater(local, remote);
  return serverIsBehind ? { ...local, syncState: 'pending' } : local;
}

async function pull(session) {
  let { cursor } = useSyncCursorStore.getState();
  let allStored = true;
  for (let hasMore = true; hasMore;) {
    const page = await stillIn(session, fetchChanges(cursor));
    const pageStored = await stillIn(session, saveAll(page.favorites.map(reconcile)));
    allStored &&= pageStored;
    // The cursor must never get ahead of what the phone holds.
    if (allStored && page.cursor !== cursor) useSyncCursorStore.save({ cursor: page.cursor });
    ({ cursor, hasMore } = page);
  }
}

async function push(session, sent) {
  let outcome;
  try {
    outcome = await stillIn(session, sendChange(sent));
  } catch (error) {
    if (!REFUSES_ONE_FAVORITE.includes(error.status)) throw error;
    outcome = { ...sent, syncState: 'failed', syncError: error.message };
  }
  // An edit made meanwhile is newer than this reply, and is still pending.
  if (stored(sent.id) === sent) await stillIn(session, saveAll([outcome]));
}

/** Pulls first, which also sets the clock that settles the stamps, and then pushes. */
export async function runSyncPass(session, { retryFailed }) {
  await pull(session);
  const unsettled = unsyncedFavorites().filter(({ editClock }) => editClock);
  await stillIn(session, saveAll(unsettled.map(withSettledStamp)));

  const queue = unsyncedFavorites().filter(
    ({ editClock, syncState }) => !editClock && (retryFailed || syncState === 'pending'),
  );
  // Deletions go first, since they make room in a full account.
  queue.sort((first, second) => second.deleted - first.deleted);
  for (const favorite of queue) {
    if (stored(favorite.id) === favorite) await push(session, favorite);
  }
}
