import {
  describeTract,
  formatMtrs,
  invalidQuery,
  LIMITS,
  LocatorError,
  parseCoordinates,
  polygonsOf,
  wholeSection,
} from '#plss';
import { weld } from '../geometry/clip.js';
import { acresOf, roundTo } from '../geometry/measure.js';
import { acreageNotices, contradicts } from '../land/acreage.js';
import { ambiguous, candidateOf } from './candidates.js';
import { bestPlaces, choiceOf, matchesIn } from './places.js';
import { readPoint, readState } from './queries.js';
import { readText, readyToFind } from './readText.js';

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

/** Runs a step for one tract, and keeps a refusal as its `error`. */
function attempt(entry, step) {
  if (entry.error) return;
  try {
    step();
  } catch (error) {
    if (!(error instanceof LocatorError)) throw error;
    entry.error = error;
  }
}

/** The area of results, with overlaps counted once. */
function* totalAcres(results) {
  const bySection = new Map();
  for (const result of results) {
    const name = `${result.state} ${formatMtrs(wholeSection(result.tract))}`;
    if (!bySection.has(name)) bySection.set(name, []);
    bySection.get(name).push(result);
  }
  let acres = 0;
  for (const group of bySection.values()) {
    acres += acresOf(weld(group.map(({ polygon }) => polygonsOf(polygon))));
    yield;
  }
  return roundTo(2, acres);
}

function statedTotal({ tracts, statedAcres }) {
  const each = tracts.map(([tract]) => tract.statedAcres);
  return statedAcres ?? (each.every(Boolean) ? roundTo(4, sum(each)) : null);
}

function replyOf({ readings, results, error }) {
  const { text } = readings[0];
  if (error) return [{ text: text ?? describeTract(readings[0]), ...error.toJSON() }];
  return text ? results.map((result) => Object.assign(result, { text })) : results;
}

/** Locates every tract of a text. */
export function createTextLookup({ matcher, results: matchResults, points }) {
  const offer = (match) => candidateOf(match, matchResults);

  /** Leaves each entry with its matches in one place, or asks which. */
  function settlePlace(entries, choice, notices) {
    const open = entries.find(({ matches }) => matches.length > 1);
    if (!open) return;
    const places = bestPlaces(
      open.matches,
      entries.map(({ matches }) => matches),
    );
    const place =
      places.length === 1 ? places[0] : places.find((each) => choiceOf(each) === choice);
    if (!place) {
      throw ambiguous(
        places.map((each) => ({ ...offer(each), choice: choiceOf(each) })),
        [...notices, ...(open.readings[0].notices ?? [])],
      );
    }
    for (const entry of entries) entry.matches = matchesIn(place, entry.matches);
  }

  function resultsOf({ readings, matches }) {
    if (matches.length === 0) throw matcher.notFound(readings);
    if (matches.length > 1) throw ambiguous(matches.map(offer));
    return matchResults.resultsOf(matches[0]);
  }

  /** Coordinates that lie on one of a text's tracts say nothing against the others. */
  function* leavePointToItsTract(entries) {
    const offered = entries.filter(({ results, readings }) => results && readings[0].point?.lat);
    const keptIt = ({ results }) => results.some(({ tract }) => tract.point);
    const kept = offered.filter(keptIt).map(({ readings }) => readings[0].point);
    for (const entry of offered.filter((each) => !keptIt(each))) {
      const { lat, lon } = entry.readings[0].point;
      if (!kept.some((point) => point.lat === lat && point.lon === lon)) continue;
      delete entry.matches[0].asked.point;
      entry.results = resultsOf(entry);
      yield;
    }
  }

  function* locateTracts(read, state, choice) {
    const entries = read.tracts.map((readings) => ({ readings, matches: [] }));
    for (const entry of entries) {
      attempt(entry, () => {
        entry.readings = entry.readings.map((reading) => readyToFind(reading, state));
        entry.matches = matcher.matchesOf(entry.readings);
      });
      yield;
    }
    settlePlace(entries, choice, read.notices);
    for (const entry of entries) {
      attempt(entry, () => (entry.results = resultsOf(entry)));
      yield;
    }
    yield* leavePointToItsTract(entries);
    if (entries.every(({ error }) => error)) throw entries[0].error;

    const tracts = entries.flatMap(replyOf);
    const areaAcres = yield* totalAcres(tracts.filter(({ error }) => !error));
    const statedAcres = statedTotal(read);
    const notices = [...read.notices];
    const isAllDrawn = tracts.length > 1 && tracts.every(({ extent }) => extent === 'exact');
    if (isAllDrawn && read.statedAcres && contradicts(statedAcres, areaAcres)) {
      notices.push(...acreageNotices(statedAcres, areaAcres, notices));
    }
    return { tracts, areaAcres, statedAcres, notices };
  }

  /**
   * A generator that pauses after each tract and returns the reply, so that a caller can do other
   * work in between. `point` is a position that was given beside the text.
   */
  return function* textSteps({ text, state, choice, point }) {
    if (typeof text !== 'string') throw invalidQuery('text must be a land description');
    const chosenState = readState(state);
    const coordinates = text.length <= LIMITS.descriptionLength && parseCoordinates(text);
    if (coordinates) {
      const result = points.locate(coordinates);
      return { tracts: [result], areaAcres: result.areaAcres, statedAcres: null, notices: [] };
    }
    const read = readText(text);
    if (point) {
      for (const reading of read.tracts.flat()) reading.point ??= readPoint(point);
    }
    return yield* locateTracts(read, chosenState, choice);
  };
}
