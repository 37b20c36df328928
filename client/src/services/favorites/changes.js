import { markDeleted, TEXT_FIELDS } from '@land-locator/plss';
import { randomUUID } from 'expo-crypto';
import { storeFavorites } from '../../stores/favoritesStore';
import { stamped } from './stamps';
import { syncFavorites } from './sync';

export const newEditId = () => randomUUID().slice(-12);

/** Stores changed favorites and starts to send them. Resolves to whether the phone has them. */
export function commit(favorites) {
  const stored = storeFavorites(favorites);
  if (favorites.length > 0) syncFavorites();
  return stored;
}

/** Those of `texts` that differ from each of the `versions`. */
export const changedTexts = (texts, ...versions) =>
  Object.fromEntries(
    TEXT_FIELDS.filter((field) => texts[field] !== undefined)
      .map((field) => [field, texts[field] ?? ''])
      .filter(([field, text]) => versions.every((version) => text !== (version?.[field] ?? ''))),
  );

export const deletionOf = (favorite) => stamped(favorite, (at) => markDeleted(favorite, at));
