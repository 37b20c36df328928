// The rules for PUT and DELETE, which send a whole version and cannot say what their sender had seen.
import { markDeleted, relocate, startFavorite } from './edits.js';
import {
  cameWithoutHistory,
  currentEdit,
  earlier,
  idOfText,
  idsOf,
  justAfter,
  later,
  pack,
  shownEdits,
  TEXT_FIELDS,
  unpack,
} from './history.js';
import { isBetterPosition, placeKey } from './places.js';

function withWholeTexts(favorite, version) {
  const state = unpack(favorite);
  const { updatedAt: at } = version;
  const edits = [...state.edits];
  const replaced = [...state.replaced];
  for (const field of TEXT_FIELDS.filter((name) => version[name] !== undefined)) {
    const text = version[field] ?? '';
    const current = currentEdit(state.edits, field);
    if (text === (current?.text ?? '')) continue;
    // Text typed in the app is offered back, unless the new text shows that it was seen.
    const wasSeen = (edit) =>
      edit !== current || field === 'list' || cameWithoutHistory(edit) || text.includes(edit.text);
    const overtyped = shownEdits(state).filter((edit) => edit.field === field && wasSeen(edit));
    replaced.push(...idsOf(overtyped));
    const id = idOfText(field, text);
    const isUsed = replaced.includes(id) || idsOf(edits).includes(id);
    edits.push({ id: isUsed ? `${id}:${Date.parse(at)}` : id, field, at, text });
  }
  return pack({ ...state, createdAt: version.createdAt, updatedAt: at, edits, replaced });
}

function withWholeResult(favorite, { result, updatedAt }) {
  const held = favorite.result;
  const isSamePlace = placeKey(held) === placeKey(result);
  // A sender that missed a better position still holds the one that it replaced.
  if (isSamePlace && isBetterPosition(held, result)) return favorite;
  const isUnmoved =
    isSamePlace && held.centerLat === result.centerLat && held.centerLon === result.centerLon;
  return isUnmoved ? { ...favorite, result } : relocate(favorite, { result, at: updatedAt });
}

/** Only the fields that differ count as edits. */
function withWholeVersion(stored, version) {
  if (!stored) return version;
  const { id, result, createdAt, updatedAt: at } = version;
  if (version.deleted) return markDeleted({ ...stored, createdAt }, at);
  const live = stored.deleted
    ? startFavorite({ id, result, at }, stored)
    : withWholeResult(stored, version);
  return { ...withWholeTexts(live, version), note: version.note };
}

/**
 * Decides between the stored favorite and a whole version of it. Gives the favorite to store, with
 * any new `futureWrite`, or `stored` itself if that stays. `shorten` digests a text.
 */
export function acceptWholeVersion(stored, incoming, now, shorten) {
  if (stored && incoming.updatedAt <= stored.updatedAt) return stored;

  // A stamp from the future would beat every later edit if its request were repeated, so the
  // last such write is remembered and counts once.
  const { label, note, result, deleted } = incoming;
  const fingerprint = () => {
    const content = deleted ? null : JSON.stringify({ label, note, result });
    return shorten(`${Date.parse(incoming.updatedAt)} ${content}`);
  };
  if (stored?.futureWrite && stored.futureWrite === fingerprint()) return stored;

  // Back to our own clock, but always past the version that this one replaces.
  const latest = stored ? later(now, justAfter(stored.updatedAt)) : now;
  const updatedAt = earlier(incoming.updatedAt, latest);
  const createdAt = [incoming.createdAt, stored?.createdAt].reduce(earlier, updatedAt);
  const favorite = withWholeVersion(stored, { ...incoming, createdAt, updatedAt });
  return updatedAt < incoming.updatedAt ? { ...favorite, futureWrite: fingerprint() } : favorite;
}
