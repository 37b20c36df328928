import {
  earlier,
  justAfter,
  later,
  latestStamp,
  pack,
  restamp,
  TEXT_FIELDS,
  unpack,
} from './history.js';

function joinEdits(edits) {
  const byId = new Map();
  for (const edit of edits) {
    // One edit has two times if a clock was ahead, and the earlier is the corrected one.
    const known = byId.get(edit.id);
    if (!known || edit.at < known.at) byId.set(edit.id, edit);
  }
  return [...byId.values()];
}

const resultOf = ({ result, history }) => result ?? history.result;

const withoutResult = (favorite) =>
  JSON.stringify(favorite, (key, value) => (key === 'result' ? undefined : value));

/**
 * The one rule of sync, for the server and the phones alike. Each field takes its latest edit, and
 * keeps the others that nobody has knowingly replaced. The latest `updatedAt` says whether the
 * favorite is deleted. Ties go to `stored`, which is itself the answer if `incoming` adds nothing.
 */
export function mergeFavorites(stored, incoming) {
  const [ours, theirs] = [unpack(stored), unpack(incoming)];
  const { updatedAt, deleted, cleared } = theirs.updatedAt > ours.updatedAt ? theirs : ours;
  const hasNewerResult = theirs.result && (!ours.result || theirs.locatedAt > ours.locatedAt);
  const merged = pack({
    ...(hasNewerResult ? theirs : ours),
    createdAt: earlier(ours.createdAt, theirs.createdAt),
    updatedAt,
    deleted,
    cleared,
    edits: joinEdits([...ours.edits, ...theirs.edits]),
    replaced: [...ours.replaced, ...theirs.replaced],
  });
  const before = pack(ours);
  const isSame =
    resultOf(merged) === resultOf(before) && withoutResult(merged) === withoutResult(before);
  return isSame ? stored : merged;
}

/** The server's merge. Times from the future come back to `now`, but stay after the stored ones. */
export function acceptFavorite(stored, incoming, now) {
  const latest = stored ? later(now, justAfter(latestStamp(stored))) : now;
  const inThePresent = restamp(incoming, (time) => earlier(time, latest));
  if (!stored) return inThePresent;
  const merged = mergeFavorites(stored, inThePresent);
  // A client that only compares `updatedAt` must still notice an earlier edit that arrives late.
  const isUnnoticed =
    merged.updatedAt === stored.updatedAt &&
    TEXT_FIELDS.some((field) => (merged[field] ?? '') !== (stored[field] ?? ''));
  return isUnnoticed ? { ...merged, updatedAt: justAfter(merged.updatedAt) } : merged;
}
