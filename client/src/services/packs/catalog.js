import { isCatalog, usePackNotesStore, usePacksStore } from '../../stores/packsStore';
import { api, ApiError } from '../api';
import { loadShelf } from './shelf';

/** After an import, the server builds its packs before it can list them. */
const LIST_TIMEOUT_MS = 60_000;
const RECHECK_AFTER_MS = 2000;
const LONGEST_WAIT_MS = 400;

function remember(catalog) {
  const edition = catalog.map(({ version }) => version).join('');
  const notes = usePackNotesStore.getState();
  if (JSON.stringify(notes.catalog) === JSON.stringify(catalog)) return undefined;
  const held = Object.values(usePacksStore.getState()).flatMap(({ pack, part }) => [pack, part]);
  const editions = Object.fromEntries([
    ...held.filter(Boolean).map(({ version }) => [version, notes.editions[version] ?? version]),
    ...catalog.map(({ version }) => [version, edition]),
  ]);
  return usePackNotesStore.save({ catalog, editions });
}

/** Asks the server which packs it has now, and resolves to them. */
export async function refreshCatalog(signal) {
  const { data } = await api.get('/packs', { signal, timeout: LIST_TIMEOUT_MS });
  if (!isCatalog(data.packs)) throw new ApiError('server_error');
  await loadShelf();
  await remember(data.packs);
  return data.packs;
}

let check = { endedAt: 0 };

/**
 * Refreshes the catalog unless that was just done, and never rejects. On a weak signal it resolves
 * long before the reply, and later callers do not wait at all.
 */
export function checkCatalog() {
  const isDue = check.endedAt !== null && Math.abs(Date.now() - check.endedAt) > RECHECK_AFTER_MS;
  if (isDue) {
    check = { endedAt: null };
    check.waited = new Promise((resolve) => {
      const timer = setTimeout(resolve, LONGEST_WAIT_MS);
      function end() {
        check.endedAt = Date.now();
        clearTimeout(timer);
        resolve();
      }
      refreshCatalog().then(end, end);
    });
  }
  return check.waited;
}
