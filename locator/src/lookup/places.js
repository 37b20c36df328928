// The tracts of one text nearly always lie in one place, so they settle it together.
import { formatMtrs } from '#plss';

/** Whether a match is in the same state and survey as another, with its directions for any left unsaid. */
const isInPlaceOf = (place) => (match) =>
  match.tract.meridian === place.tract.meridian &&
  match.states.some((state) => place.states.includes(state)) &&
  (match.asked.townshipDir !== null || match.tract.townshipDir === place.tract.townshipDir) &&
  (match.asked.rangeDir !== null || match.tract.rangeDir === place.tract.rangeDir);

/** What a caller sends back to choose a match. */
export const choiceOf = (match) => `${match.states[0]} ${formatMtrs(match.tract)}`;

/** Of one tract's `matches`, those in whose place the most tracts fit. `everyTract` has each one's matches. */
export function bestPlaces(matches, everyTract) {
  const counts = matches.map(
    (place) => everyTract.filter((others) => others.some(isInPlaceOf(place))).length,
  );
  const most = Math.max(...counts);
  return matches.filter((_, index) => counts[index] === most);
}

/** A tract's matches in the chosen place; all of them if it does not fit there. */
export function matchesIn(place, matches) {
  if (matches.includes(place)) return [place];
  const here = matches.filter(isInPlaceOf(place));
  return here.length > 0 ? here : matches;
}
