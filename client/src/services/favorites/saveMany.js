import { idOfKey, LIMITS, startFavorite, typeInFavorite } from '@land-locator/plss';
import { liveFavorites, storedFavorite, useFavoritesStore } from '../../stores/favoritesStore';
import { changedTexts, commit, deletionOf, newEditId } from './changes';
import { keyOf } from './places';
import { readClock, stamped } from './stamps';

const cutTo = (length, text) => (text.length > length ? [...text].slice(0, length).join('') : text);

const nameOf = (result, text) => (text ? `${keyOf(result)}|${text}` : keyOf(result));

/** A saved place answers to its label, to its note, and to no text at all. */
const namesOf = ({ result, label, note }) => ['', label, note].map((text) => nameOf(result, text));

/**
 * Saves `{result, label, note, list, createdAt}` entries in one write. One is skipped if its place
 * is saved with its label or, having none, with its note: two wells on one forty are two favorites.
 * Resolves to the counts `added` and `skipped`, whether the phone has `stored` them, and `undo()`.
 */
export async function saveMany(entries, { list } = {}) {
  const favorites = useFavoritesStore.getState();
  const saved = new Set(liveFavorites(favorites).flatMap(namesOf));
  const added = new Map();
  // One time for all, so that they are listed by title.
  const clock = readClock();
  for (const { result, ...entry } of entries) {
    const createdAt = new Date(entry.createdAt ?? NaN).toJSON() ?? undefined;
    const label = cutTo(LIMITS.labelLength, entry.label ?? '');
    const note = cutTo(LIMITS.noteLength, entry.note ?? '');
    const texts = { label, note, list: cutTo(LIMITS.labelLength, entry.list || list || '') };
    // The id follows from the entry, so one that has since been renamed or moved is still known.
    const id = idOfKey(nameOf(result, label && note ? `${label}|${note}` : label || note));
    const isKnown = added.has(id) || favorites[id]?.deleted === false;
    if (isKnown || saved.has(nameOf(result, label || note))) continue;
    const create = (at) => {
      const bare = startFavorite({ id, result, at, createdAt }, favorites[id]);
      return typeInFavorite(bare, changedTexts(texts, bare), { at, newId: newEditId, seen: null });
    };
    added.set(id, stamped(favorites[id], create, { clock }));
  }
  const stored = await commit([...added.values()]);
  const undo = () => {
    const remaining = [...added.keys()]
      .map(storedFavorite)
      .filter((each) => each?.deleted === false);
    return commit(remaining.map(deletionOf));
  };
  return { added: added.size, skipped: entries.length - added.size, stored, undo };
}
