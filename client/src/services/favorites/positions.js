import { isBetterPosition, leadingThatFit, mayBeImproved } from '@land-locator/plss';
import { accessStatus } from '../../stores/accessStore';
import {
  liveFavorites,
  storedFavorite,
  storeFavorites,
  usePositionCheckStore,
} from '../../stores/favoritesStore';
import { currentSession } from '../auth/session';
import { ask, dataVersions } from '../locating';
import { locatorCode } from '../packs/shelf';
import { betterResultFrom, movedTo, queryFor } from './betterPosition';
import { failureOf, stillIn } from './inSession';

// 1,200 requests a minute at most, which leaves most of the rate limit to the user's searches.
const REST_MS = 50;
// Sorts after every id.
const ALL_CHECKED = '~';

const rest = (requests) => new Promise((resolve) => setTimeout(resolve, requests * REST_MS));

// Where the survey has no section at a point, the favorite stays as it is.
const unlessRefused = (error) => (error.status === 404 ? null : Promise.reject(error));

/** Looks these up again in one request. Resolves to those that have taken a better position. */
async function improve(session, favorites) {
  const queries = favorites.map(({ result }) => queryFor(result));
  const { answers = [] } = await stillIn(session, ask('batch', { queries }));
  const found = [];
  for (const [index, answer] of answers.entries()) {
    const { id, result: saved } = favorites[index];
    const better = await stillIn(session, betterResultFrom(answer, saved).catch(unlessRefused));
    if (better) found.push({ id, better });
  }
  // They may have been edited or deleted meanwhile.
  const moved = found
    .map(({ id, better }) => [storedFavorite(id), better])
    .filter(([favorite, better]) => !favorite.deleted && isBetterPosition(better, favorite.result))
    .map(([favorite, better]) => movedTo(favorite, better));
  await stillIn(session, storeFavorites(moved));
  return moved;
}

async function checkState(session, state, version, onImproved) {
  const checked = usePositionCheckStore.getState()[state];
  const start = checked?.version === version ? checked.through : '';
  if (start === ALL_CHECKED) return;
  const noteProgress = (through) => usePositionCheckStore.save({ [state]: { version, through } });
  let waiting = liveFavorites()
    .filter(({ id, result }) => id > start && result.state === state && mayBeImproved(result))
    .sort((first, second) => (first.id < second.id ? -1 : 1));
  while (waiting.length > 0) {
    const { BATCH_LIMITS } = locatorCode();
    const batch = leadingThatFit(waiting, ({ result }) => queryFor(result).text.length, {
      count: BATCH_LIMITS.queries,
      size: BATCH_LIMITS.characters,
    });
    const moved = await improve(session, batch);
    if (moved.length > 0) onImproved();
    noteProgress(batch.at(-1).id);
    waiting = waiting.slice(batch.length);
    // One that has become other land took a request of its own.
    const requests = 1 + moved.filter(({ history }) => history.moved?.from).length;
    if (waiting.length > 0) await stillIn(session, rest(requests));
  }
  noteProgress(ALL_CHECKED);
}

async function checkStates(session, onImproved) {
  const versions = await stillIn(session, dataVersions());
  for (const [state, version] of Object.entries(versions)) {
    if (version) await checkState(session, state, version, onImproved);
  }
}

let checking = null;

/**
 * Looks up again, once for each version of a state's survey, the favorites that could be placed
 * better. After a failure, the next call goes on from where this one stopped.
 */
export async function checkPositions(onImproved) {
  const session = currentSession();
  if (!session || checking === session || accessStatus() !== 'active') return;
  checking = session;
  await failureOf(checkStates(session, onImproved)).finally(() => {
    if (checking === session) checking = null;
  });
}

/** The same for one favorite, whatever the survey's version. */
export async function checkPosition(favorite, onImproved) {
  if (favorite.deleted || accessStatus() !== 'active' || !mayBeImproved(favorite.result)) return;
  await failureOf(
    improve(currentSession(), [favorite]).then((moved) => moved.length > 0 && onImproved()),
  );
}
