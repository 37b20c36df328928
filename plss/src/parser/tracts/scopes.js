import { isSection, isTownshipRange, ofKind } from '../items.js';

/*
 * A rider's scope is `{near, own, wide}`, each a list of drafts. `near` is the land named last.
 * `own` is what its words most likely cover: after a township, that is all the land in it. `wide`
 * adds the pieces listed earlier in the same section.
 */

export const isRider = ofKind(
  'cut',
  'limit',
  'only',
  'point',
  'pin',
  'quoted',
  'traverse',
  'acreage',
);

const NO_SCOPE = { near: [], own: [], wide: [] };
const scopeOf = (drafts) => ({ near: drafts, own: drafts, wide: drafts });

function scopeAfter(phrase, scope, draftsOf) {
  const drafts = draftsOf.get(phrase) ?? [];
  const earlier = (list) => list.filter((draft) => draft.start <= phrase.start);
  if (phrase.kind === 'piece') {
    return { ...scopeOf(drafts), wide: earlier(draftsOf.get(drafts[0]?.section) ?? drafts) };
  }
  const before = earlier(drafts);
  if (isSection(phrase)) return scopeOf(before.length > 0 ? before : drafts);
  // A township that is only named again has no drafts of its own.
  if (drafts.length === 0) return scope;
  return before.length > 0 ? { near: scope.near, own: before, wide: before } : NO_SCOPE;
}

/**
 * Calls `visit(rider, scope)` for each rider. Returns the `marks` of the text: where each stretch
 * starts, and the drafts that it speaks of.
 */
export function visitRiders(phrases, { drafts, draftsOf }, visit) {
  const marks = [];
  let scope = NO_SCOPE;
  let last = scopeOf(drafts);
  let waiting = [];
  for (const phrase of phrases) {
    if (phrase.kind === 'piece' || isSection(phrase) || isTownshipRange(phrase)) {
      scope = scopeAfter(phrase, scope, draftsOf);
      const named = isTownshipRange(phrase) ? scope.own : draftsOf.get(phrase);
      marks.push({
        start: phrase.start,
        drafts: named?.length > 0 ? named : (draftsOf.get(phrase) ?? []),
      });
      if (scope.near.length === 0) continue;
      last = scope;
      for (const rider of waiting) visit(rider, scope);
      waiting = [];
    } else if (phrase.kind === 'entry') {
      scope = NO_SCOPE;
      marks.push({ start: phrase.start, drafts: null });
    } else if (isRider(phrase)) {
      if (scope.near.length === 0 || phrase.leads) waiting.push(phrase);
      else visit(phrase, scope);
    }
  }
  for (const rider of waiting) visit(rider, last);
  return marks;
}
