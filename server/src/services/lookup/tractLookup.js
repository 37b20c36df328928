import { describeTract, formatMtrs, joinWithAnd, LocatorError, missingFields, STATES } from '#plss';
import { measure } from '../../survey/geometry/measure.js';
import { divideSection } from './land.js';
import { landResult } from './result.js';
import { notInstalled } from './notInstalled.js';

// County lines and estimates are both inexact, so a county this close still picks between far-apart places.
const NEAR_COUNTY_M = 5000;

const isPlain = ({ tract }) => !tract.townshipDup && !tract.sectionDup;

/** Without a duplicate code the text means the plain section, which leaves the others as `twins`. */
function chooseAmongDuplicates(places, { townshipDup, sectionDup }) {
  if (townshipDup || sectionDup) {
    return places.filter(
      ({ tract }) => tract.townshipDup === townshipDup && tract.sectionDup === sectionDup,
    );
  }
  if (places.every(isPlain)) return places;
  const plainName = ({ tract }) => formatMtrs({ ...tract, townshipDup: null, sectionDup: null });
  const areTwins = (plain, other) =>
    isPlain(plain) && !isPlain(other) && plainName(plain) === plainName(other);
  return places
    .filter((place) => !places.some((plain) => areTwins(plain, place)))
    .map((place) => ({ ...place, twins: places.filter((other) => areTwins(place, other)) }));
}

/** Turns tracts, complete or not, into results. */
export function createTractLookup({ store, finder, countyIndex, production }) {
  const resultOf = (place, tract = place.asked) =>
    landResult(place, divideSection(place, store).landOf(tract), countyIndex());

  const isNearCounty = (place, names) =>
    countyIndex()
      .near(measure(place.polygons), NEAR_COUNTY_M)
      .some(({ name, state }) => names.includes(name) && place.states.includes(state));

  /** The sections that fit, each with the reading that it fits as `asked`. */
  function matchesOf(readings, counties) {
    const places = [];
    for (const asked of readings) {
      for (const place of finder.fitting(asked)) places.push(Object.assign(place, { asked }));
    }
    const inCounty =
      counties.length > 0 && places.length > 1
        ? places.filter((place) => isNearCounty(place, counties))
        : [];
    return chooseAmongDuplicates(inCounty.length > 0 ? inCounty : places, readings[0]);
  }

  function doubtsAbout(place, result, counties) {
    const doubts = (place.twins ?? []).map(
      ({ tract }) => `Another section has these numbers: ${formatMtrs(tract)}`,
    );
    if (counties.length > 0 && !result.counties.some((name) => counties.includes(name))) {
      const found = `${result.county} County, ${STATES[result.state].name}`;
      doubts.push(`The text says ${joinWithAnd(counties)} County, but this land is in ${found}`);
    }
    return doubts;
  }

  /** A choice to offer. It stays a choice even where a footage call will prove not to fit. */
  function choiceOf(place) {
    const { parts, lots, footage } = place.asked;
    const { state, county } = resultOf(place, { parts, lots });
    const tract = { ...place.tract, parts, lots, footage };
    return { mtrs: formatMtrs(tract), description: describeTract(tract), state, county };
  }

  /** The one place that fits any of the `readings` of a tract. */
  function locate(readings, { counties = [], notices = [] } = {}) {
    const matches = matchesOf(readings, counties);
    if (matches.length === 0) {
      if (production && readings.some(finder.couldBeMissing)) throw notInstalled();
      throw new LocatorError('section_not_found');
    }
    if (matches.length > 1) {
      throw new LocatorError('ambiguous', `${matches.length} places fit this description`, {
        candidates: matches.map(choiceOf),
        notices,
      });
    }
    const result = resultOf(matches[0]);
    if (production && result.basis === 'estimated') throw notInstalled();
    result.notices = [...notices, ...doubtsAbout(matches[0], result, counties), ...result.notices];
    return result;
  }

  /** One of several tracts as a choice. If no single place fits, its text leads to the reason. */
  function tractChoice(tract, counties) {
    const matches = missingFields(tract).length > 0 ? [] : matchesOf([tract], counties);
    if (matches.length === 1) return choiceOf(matches[0]);
    const description = describeTract(tract);
    const place = [...counties.map((name) => `${name} County`), STATES[tract.state]?.name];
    const mtrs = [description, ...place].filter(Boolean).join(', ');
    return { mtrs, description, state: null, county: null };
  }

  return { locate, tractChoice };
}
