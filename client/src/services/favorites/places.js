import { idOfKey, justAfter, markDeleted, placeKey } from '@land-locator/plss';
import { liveFavorites, useFavoritesStore } from '../../stores/favoritesStore';
import { onSignOut } from '../../stores/sessionStore';
import { memoized } from '../../utils/memoized';
import { asPending } from './stamps';

export const keyOf = memoized(placeKey);

/** What was last deleted on this phone, by id, so that saving the place again brings its text back. */
export const removedFavorites = new Map();
onSignOut(() => removedFavorites.clear());

const fullnessOf = ({ label, note }) => 2 * Boolean(note) + Boolean(label);

/** The live favorites of each place, those with text first. */
const favoritesByPlace = memoized((favorites) => {
  const places = new Map();
  for (const favorite of liveFavorites(favorites)) {
    const key = keyOf(favorite.result);
    if (places.has(key)) places.get(key).push(favorite);
    else places.set(key, [favorite]);
  }
  for (const twins of places.values()) {
    twins.sort((a, b) => fullnessOf(b) - fullnessOf(a) || (a.id < b.id ? -1 : 1));
  }
  return places;
});

/** The id that every phone gives a new favorite with this key, unless another place has moved into it. */
function freeId(favorites, key) {
  const id = idOfKey(key);
  return favorites[id] && !favorites[id].deleted ? freeId(favorites, `${key}+`) : id;
}

/** The id under which a result is saved, was just saved, or would be. */
export function idOfPlace(favorites, result) {
  const key = keyOf(result);
  const isPlace = (removed) => favorites[removed.id]?.deleted && keyOf(removed.result) === key;
  const known =
    favoritesByPlace(favorites).get(key)?.[0] ?? [...removedFavorites.values()].findLast(isPlace);
  return known?.id ?? freeId(favorites, key);
}

const isBare = ({ label, note, list, history }) =>
  !label && !note && !list && !history?.edits.length;

/**
 * A client that picks its own ids can save a place twice. The copy that nobody has typed in goes,
 * stamped so that any edit of it still wins.
 */
export const deletionsOfBareTwins = () =>
  [...favoritesByPlace(useFavoritesStore.getState()).values()]
    .flatMap((twins) => twins.slice(1))
    .filter((twin) => isBare(twin) && !twin.editClocks)
    .map((twin) => asPending(markDeleted(twin, justAfter(twin.updatedAt))));
