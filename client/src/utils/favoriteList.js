import { distanceMetres } from '@land-locator/plss';
import { destinationOf } from './destination';
import { memoized } from './memoized';

export const titleOf = ({ label, result }) => label || result.mtrs || result.description;

const compare = (first, second) => (first > second) - (first < second);

// Numbers are padded, so that "Well 2" comes before "Well 12".
const inReadingOrder = (text) =>
  text.toLowerCase().replace(/\d+/g, (digits) => digits.padStart(9, '0'));

const sortedBy = (items, keyOf) =>
  items
    .map((item) => ({ item, key: keyOf(item) }))
    .sort((first, second) => compare(first.key, second.key))
    .map(({ item }) => item);

const titleKeyOf = memoized((favorite) => inReadingOrder(titleOf(favorite)));

/** Live favourites, the last updated first, and those saved together by title. ISO times sort as text. */
export const listFavorites = (favorites) =>
  Object.values(favorites)
    .filter(({ deleted }) => !deleted)
    .sort(
      (first, second) =>
        compare(second.updatedAt, first.updatedAt) ||
        compare(titleKeyOf(first), titleKeyOf(second)),
    );

export const nearestFirst = (favorites, fix) =>
  sortedBy(favorites, ({ result }) => distanceMetres(fix, destinationOf(result)));

export function listNamesOf(favorites) {
  const names = new Set(favorites.map(({ list }) => list).filter(Boolean));
  return sortedBy([...names], inReadingOrder);
}
