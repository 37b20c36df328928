export const titleOf = ({ label, result }) => label || result.mtrs || result.description;

// Ignores case, accents and punctuation, so that "6-12s" finds "6 12S".
const fold = (text) =>
  text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/[\s,.#()/-]+/g, ' ');

// A favourite is replaced, never changed, so its text is folded once.
const foldedTexts = new WeakMap();

function searchTextOf(favorite) {
  if (!foldedTexts.has(favorite)) {
    const { label, result } = favorite;
    const text = [label, result.description, result.mtrs, result.county].join(' ');
    foldedTexts.set(favorite, fold(text));
  }
  return foldedTexts.get(favorite);
}

/** Live favourites, the last updated first. ISO times sort as text. */
export const listFavorites = (favorites) =>
  Object.values(favorites)
    .filter(({ deleted }) => !deleted)
    .sort(
      (first, second) =>
        (first.updatedAt < second.updatedAt) - (first.updatedAt > second.updatedAt),
    );

/** Those that hold every word of the query. */
export function filterFavorites(list, query) {
  const words = fold(query).split(' ').filter(Boolean);
  if (words.length === 0) return list;
  return list.filter((favorite) => words.every((word) => searchTextOf(favorite).includes(word)));
}
