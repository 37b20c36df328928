import { describeTract, formatMtrs, legalWording, LocatorError, STATES } from '#plss';
import { tractIn } from '../land/drawTract.js';
import { unlessAbsent } from '../pack/absent.js';

export const ambiguous = (candidates, notices = []) =>
  new LocatorError('ambiguous', `${candidates.length} places fit this description`, {
    candidates,
    notices,
  });

/** A match as a choice to offer. It stays a choice even where a footage call will prove not to fit. */
export function candidateOf(match, { previewOf }) {
  const whereabouts = unlessAbsent(
    () => {
      const { state, county, centerLat, centerLon } = previewOf(match);
      return { state, county, centerLat, centerLon };
    },
    () => ({ state: match.states[0], county: null, needsSignal: true }),
  );
  const tract = { ...tractIn(match, match.asked), state: whereabouts.state };
  return { mtrs: formatMtrs(tract), description: describeTract(tract), ...whereabouts, tract };
}

/** A candidate that is opened by sending its `mtrs`, which must then be words if the address says too little. */
export function queryCandidateOf(match, results) {
  const candidate = candidateOf(match, results);
  const { tract } = candidate;
  return tract.land || tract.point ? { ...candidate, mtrs: legalWording(tract) } : candidate;
}

/** A tract that no single section fits. Its `mtrs` is words that lead to the reason. */
export function unplacedCandidateOf(tract) {
  const description = describeTract(tract);
  const counties = (tract.counties ?? []).map((name) => `${name} County`);
  const words = tract.land || tract.point ? legalWording(tract) : description;
  const mtrs = [words, ...counties, STATES[tract.state]?.name].filter(Boolean).join(', ');
  return { mtrs, description, state: null, county: null, centerLat: null, centerLon: null, tract };
}
