import { leadingThatFit } from '@land-locator/plss';
import { isFavorite } from '../../stores/favoritesStore';
import { api, ApiError } from '../api';

// Well under the server's limits, so that a batch gets through on a weak signal.
const BATCH = { count: 250, size: 300_000 };
const SLOWEST_CHARACTERS_A_MS = 5;
const PAGE_TIMEOUT_MS = 30_000;

const asSynced = ({ id, label, note, list, result, createdAt, updatedAt, deleted, history }) => ({
  id,
  ...(!deleted && { label, note: note ?? '', ...(list && { list }), result }),
  createdAt,
  updatedAt,
  deleted,
  ...(history && { history }),
  syncState: 'synced',
});

const asSent = ({ syncState: _state, syncError: _error, ...favorite }) => JSON.stringify(favorite);

function readReply({ data }) {
  if (!Array.isArray(data.favorites)) throw new ApiError('server_error');
  return { ...data, favorites: data.favorites.filter(isFavorite).map(asSynced) };
}

/** Resolves to `{favorites, cursor, hasMore, restarted}`. */
export const fetchChanges = (since) =>
  api
    .get('/favorites', {
      params: { since, history: true },
      timeout: PAGE_TIMEOUT_MS,
      setsClock: true,
    })
    .then(readReply);

export const fillBatch = (favorites) =>
  leadingThatFit(favorites, (favorite) => asSent(favorite).length, BATCH);

/** Resolves to `{favorites, refused, cursor, restarted}`, where `favorites` are as merged. */
export function sendChanges(favorites, since) {
  const body = `{"since":${JSON.stringify(since ?? '')},"favorites":[${favorites.map(asSent)}]}`;
  return api
    .post('/favorites', body, {
      headers: { 'Content-Type': 'application/json' },
      timeout: api.defaults.timeout + Math.round(body.length / SLOWEST_CHARACTERS_A_MS),
    })
    .then(readReply);
}
