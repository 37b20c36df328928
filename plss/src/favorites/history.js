import { digest } from './digest.js';

export const TEXT_FIELDS = ['label', 'note', 'list'];

// Forgetting an older one costs no text: at worst, that edit is offered back again.
const REPLACED_KEPT = 100;

/** The id of text that came with no history. Every device finds the same one. */
export const idOfText = (field, text) => `${field}:${digest(text)}`;

export const cameWithoutHistory = ({ id, field }) => id.startsWith(`${field}:`);

export const idsOf = (edits) => edits.map(({ id }) => id);

export const justAfter = (time) => new Date(Date.parse(time) + 1).toISOString();

// ISO times in UTC compare as text.
export const earlier = (first, second) => (second < first ? second : first);
export const later = (first, second) => (second > first ? second : first);

const latestFirst = (first, second) =>
  (first.at === second.at ? first.id < second.id : first.at < second.at) ? 1 : -1;

const impliedHistory = (favorite) => ({
  edits: TEXT_FIELDS.filter((field) => favorite[field]).map((field) => ({
    id: idOfText(field, favorite[field]),
    field,
    at: favorite.updatedAt,
  })),
  locatedAt: favorite.updatedAt,
});

/**
 * A favorite as the rules see it:
 * - `edits`, `{id, field, text, at}`, which nobody has knowingly replaced. A field shows its latest;
 * - `replaced`, the ids of those that somebody has;
 * - `cleared`, the ids that whoever deleted the favorite had seen;
 * - `result`, with the time it was found, `locatedAt`, and how it then `moved`.
 */
export function unpack(favorite) {
  const { id, createdAt, updatedAt, deleted = false } = favorite;
  const history = favorite.history ?? impliedHistory(favorite);
  const { edits = [], replaced = [], cleared = [], locatedAt = updatedAt, moved } = history;
  return {
    id,
    createdAt,
    updatedAt,
    deleted,
    edits: edits.map((edit) => ({ ...edit, text: edit.text ?? favorite[edit.field] ?? '' })),
    replaced,
    cleared,
    result: (deleted ? history.result : favorite.result) ?? null,
    locatedAt,
    moved,
  };
}

export const currentEdit = (edits, field) => edits.find((edit) => edit.field === field);

/** The typed text that lost to a change whose author had not seen it. */
function offeredEdits({ edits, deleted, cleared }) {
  const seen = new Set(cleared);
  const hasLost = ({ id, field, text }) =>
    deleted ? !seen.has(id) : text !== currentEdit(edits, field).text;
  return edits.filter((edit) => edit.field !== 'list' && edit.text.trim() !== '' && hasLost(edit));
}

/** The edits that stand behind what a favorite's fields show. */
export function shownEdits(state) {
  const offered = new Set(offeredEdits(state));
  return state.edits.filter((edit) => !offered.has(edit));
}

/** The favorite to store or send. A deleted one keeps its content only to offer it back. */
export function pack(state) {
  const { id, createdAt, updatedAt, deleted, cleared, result, locatedAt, moved } = state;
  const gone = new Set(state.replaced);
  const edits = state.edits.filter((edit) => !gone.has(edit.id)).sort(latestFirst);
  const replaced = [...gone].slice(-REPLACED_KEPT);
  const times = { createdAt: earlier(createdAt, updatedAt), updatedAt };

  if (deleted) {
    const isOffered = result && offeredEdits({ edits, deleted, cleared }).length > 0;
    const history = { ...(isOffered && { edits, locatedAt, result }), replaced, cleared };
    return { id, ...times, deleted, history };
  }
  const current = TEXT_FIELDS.map((field) => currentEdit(edits, field));
  const [label, note, list] = current.map((edit) => edit?.text ?? '');
  const withoutRepeatedText = ({ id, field, at }) => ({ id, field, at });
  const history = {
    edits: edits.map((edit) => (current.includes(edit) ? withoutRepeatedText(edit) : edit)),
    replaced,
    locatedAt,
    ...(moved && { moved }),
  };
  return { id, label, note, ...(list && { list }), result, ...times, deleted, history };
}

/** The texts that a favorite offers back, as `{field, text}`, the latest first. */
export function offersOf(favorite) {
  if (!favorite.history?.edits?.some((edit) => edit.text)) return [];
  const offers = offeredEdits(unpack(favorite)).map(({ field, text }) => ({ field, text }));
  return [...new Map(offers.map((offer) => [`${offer.field} ${offer.text}`, offer])).values()];
}

/** The favorite with each of its times passed through `change`. */
export function restamp(favorite, change) {
  const state = unpack(favorite);
  const edits = state.edits.map((edit) => ({ ...edit, at: change(edit.at) }));
  return pack({
    ...state,
    edits,
    createdAt: change(state.createdAt),
    updatedAt: edits.map(({ at }) => at).reduce(later, change(state.updatedAt)),
    locatedAt: change(state.locatedAt),
  });
}

export const latestStamp = ({ updatedAt, history }) => later(updatedAt, history?.locatedAt);
