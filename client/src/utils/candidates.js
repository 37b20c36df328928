import { distanceMetres } from '@land-locator/plss';
import { centerOf } from './destination';

/** Nearest first, each with its `metres` from the fix. Without one, the default state leads. */
export function likeliestFirst(candidates, fix, defaultState) {
  const measure = (candidate) =>
    fix && Number.isFinite(candidate.centerLat)
      ? distanceMetres(fix, centerOf(candidate))
      : Infinity;
  const rank = ({ state, needsSignal }) => (needsSignal ? 2 : Number(state !== defaultState));
  return candidates
    .map((candidate) => ({ ...candidate, metres: measure(candidate) }))
    .sort((a, b) => (a.metres === b.metres ? rank(a) - rank(b) : a.metres - b.metres));
}
