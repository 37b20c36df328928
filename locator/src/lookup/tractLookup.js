import { invalidQuery, LIMITS, LocatorError, missingFields } from '#plss';
import { ambiguous, queryCandidateOf, unplacedCandidateOf } from './candidates.js';
import { inState, readState } from './queries.js';
import { readText, readyToFind } from './readText.js';

/** Locates one tract, and offers the choices where there are more. */
export function createTractLookup({ matcher, results }) {
  const offer = (match) => queryCandidateOf(match, results);

  /** The one section that fits any of the `readings` of a tract. */
  function locate(readings) {
    const matches = matcher.matchesOf(readings);
    if (matches.length === 0) throw matcher.notFound(readings);
    if (matches.length > 1) throw ambiguous(matches.map(offer), readings[0].notices);
    return results.resultOf(matches[0]);
  }

  function offerTract(tract) {
    const matches = missingFields(tract).length > 0 ? [] : matcher.matchesOf([tract]);
    return matches.length === 1 ? offer(matches[0]) : unplacedCandidateOf(tract);
  }

  function locateText(text, { state } = {}) {
    if (typeof text !== 'string') throw invalidQuery('q must be one land description');
    if (text.length > LIMITS.descriptionLength) {
      throw invalidQuery(
        `The description is over ${LIMITS.descriptionLength} characters long. Keep only the part that names the land.`,
      );
    }
    const chosenState = readState(state);
    const read = readText(text);
    if (read.tracts.length === 1) {
      return locate(read.tracts[0].map((reading) => readyToFind(reading, chosenState)));
    }
    const several = read.tracts.map(([tract]) => inState(tract, chosenState));
    throw new LocatorError('several_tracts', `This text describes ${several.length} tracts`, {
      candidates: several.map(offerTract),
      notices: [...new Set([...read.notices, ...several.flatMap(({ notices }) => notices ?? [])])],
    });
  }

  return { locate, locateText };
}
