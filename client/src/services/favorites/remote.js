import { isFavorite } from '../../stores/favoritesStore';
import { api, ApiError } from '../api';

const asSynced = ({ id, label, note, result, createdAt, updatedAt, deleted }) => ({
  id,
  ...(deleted ? {} : { label, note: note ?? '', result }),
  createdAt,
  updatedAt,
  deleted,
  syncState: 'synced',
});

export async function fetchChanges(since) {
  const { data } = await api.get('/favorites', { params: { since }, setsClock: true });
  if (!Array.isArray(data.favorites)) throw new ApiError('server_error');
  const favorites = data.favorites.filter(isFavorite).map(asSynced);
  return { favorites, cursor: data.cursor, hasMore: data.hasMore };
}

/** Resolves to the version that won. */
export async function sendChange({ id, label, note, result, createdAt, updatedAt, deleted }) {
  const path = `/favorites/${id}`;
  const { data, status } = await (deleted
    ? api.delete(path, { params: { updatedAt } })
    : api.put(path, { label, note, result, createdAt, updatedAt }));
  if (!isFavorite(data)) throw new ApiError('server_error', { status });
  return asSynced(data);
}
