import { idsOf, justAfter, later, pack, shownEdits, unpack } from './history.js';
import { mergeFavorites } from './merge.js';

/** A favorite with no text. It takes the place of `deleted`, keeping any text that this offers back. */
export function startFavorite({ id, result, at, createdAt = at }, deleted) {
  const { edits = [], replaced = [], cleared = [] } = deleted ? unpack(deleted) : {};
  const kept = new Set(idsOf(edits));
  return pack({
    id,
    createdAt,
    updatedAt: at,
    deleted: false,
    edits,
    replaced: [...replaced, ...cleared.filter((editId) => !kept.has(editId))],
    result,
    locatedAt: at,
  });
}

/**
 * Sets fields to `texts`. `seen` is the version that the typist had in view, and only its text is
 * replaced: whatever has arrived since is offered back.
 */
export function typeInFavorite(favorite, texts, { at, newId, seen = favorite }) {
  const state = unpack(favorite);
  const typed = Object.entries(texts).map(([field, text]) => ({ id: newId(), field, at, text }));
  const overtyped = seen ? shownEdits(unpack(seen)).filter(({ field }) => field in texts) : [];
  return pack({
    ...state,
    updatedAt: at,
    edits: [...state.edits, ...typed],
    replaced: [...state.replaced, ...idsOf(overtyped)],
  });
}

export function markDeleted(favorite, at) {
  const state = unpack(favorite);
  const cleared = [...new Set([...state.cleared, ...idsOf(state.edits)])];
  return pack({ ...state, updatedAt: at, deleted: true, cleared });
}

/** Brings back `version` after a deletion. Its text keeps its age, and so beats no later edit. */
export function undelete(deleted, version, at) {
  const stamped = (favorite) => pack({ ...unpack(favorite), updatedAt: at });
  return mergeFavorites(stamped(version), stamped(deleted));
}

/** Stops offering a text back. */
export function withoutOffer(favorite, { field, text }) {
  const state = unpack(favorite);
  const offered = state.edits.filter((edit) => edit.field === field && edit.text === text);
  return pack({ ...state, replaced: [...state.replaced, ...idsOf(offered)] });
}

/** Gives a favorite another position. That is no edit of the user's, so `updatedAt` stays. */
export function relocate(favorite, { result, moved, at }) {
  const state = unpack(favorite);
  return pack({ ...state, result, moved, locatedAt: later(at, justAfter(state.locatedAt)) });
}
