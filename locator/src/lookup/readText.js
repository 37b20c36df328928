import { describeTract, invalidQuery, joinWithAnd, missingFields, parseDescription } from '#plss';
import { inState } from './queries.js';

/**
 * A text's `tracts`, each as its rival readings, of which there is usually one; and the `notices` and
 * `statedAcres` of the whole. Where there is one tract, those are its own.
 */
export function readText(text) {
  const parsed = parseDescription(text);
  const statedAcres = parsed.statedAcres ?? null;
  if (parsed.tracts.length === 1 || parsed.alternatives) {
    for (const reading of parsed.tracts) {
      reading.notices = parsed.notices;
      reading.counties ??= parsed.counties;
      reading.statedAcres ??= statedAcres;
    }
    return { tracts: [parsed.tracts], notices: [], statedAcres };
  }
  if (!parsed.generalNotices) for (const tract of parsed.tracts) tract.counties = parsed.counties;
  const notices = parsed.generalNotices ?? parsed.notices;
  return { tracts: parsed.tracts.map((tract) => [tract]), notices, statedAcres };
}

/** A reading that is whole enough to look for, in the state that the caller chose. */
export function readyToFind(reading, state) {
  const tract = inState(reading, state);
  const missing = missingFields(tract);
  if (missing.length === 0) return tract;
  const read = describeTract(tract);
  throw invalidQuery(`Add the ${joinWithAnd(missing)}${read && ` to "${read}"`}`);
}
