import {
  describeTract,
  invalidQuery,
  joinWithAnd,
  makeTract,
  meridianCode,
  missingFields,
  parseDescription,
} from '#plss';
import { inState } from './queries.js';

const CANONICAL_SECTION = /^([1-9]\d?) (1?\d?\d)([NS]) (1?\d?\d)([EW]) ([12]?\d|3[0-6])$/;

/** Programs, the map and the diagram ask for sections by `formatMtrs`, which needs no parser. */
function readCanonicalSection(text) {
  const match = CANONICAL_SECTION.exec(text);
  if (!match) return null;
  const tract = makeTract({
    meridian: meridianCode(Number(match[1])),
    township: Number(match[2]),
    townshipDir: match[3],
    range: Number(match[4]),
    rangeDir: match[5],
    section: Number(match[6]),
  });
  return tract.meridian && tract.township && tract.range && tract.section ? tract : null;
}

/**
 * A text's `tracts`, each as its rival readings, of which there is usually one; and the `notices` and
 * `statedAcres` of the whole. Where there is one tract, those are its own.
 */
export function readText(text) {
  const section = readCanonicalSection(text);
  if (section) return { tracts: [[section]], notices: [], statedAcres: null };

  const { tracts, alternatives, notices, generalNotices, statedAcres } = parseDescription(text);
  if (tracts.length > 1 && !alternatives) {
    return { tracts: tracts.map((tract) => [tract]), notices: generalNotices, statedAcres };
  }
  for (const reading of tracts) {
    reading.notices = notices;
    reading.statedAcres ??= statedAcres;
  }
  return { tracts: [tracts], notices: [], statedAcres };
}

/** A reading that is whole enough to look for, in the state that the caller chose. */
export function readyToFind(reading, state) {
  const tract = inState(reading, state);
  const missing = missingFields(tract);
  if (missing.length === 0) return tract;
  const read = describeTract(tract);
  throw invalidQuery(`Add the ${joinWithAnd(missing)}${read && ` to "${read}"`}`);
}
