import {
  boundsOverlap,
  describeTract,
  distanceMetres,
  formatMtrs,
  joinWithAnd,
  legalWording,
  LocatorError,
  missingFields,
  padBounds,
  STATES,
} from '#plss';
import { measure } from '../geometry/measure.js';
import { Division } from '../land/division.js';
import { drawTract, tractIn } from '../land/drawTract.js';
import { separateLots } from '../land/separateLots.js';
import { boundsIfAbsent, unlessAbsent } from '../pack/absent.js';
import { notInstalled } from './notInstalled.js';
import { landResult } from './result.js';

// County lines and estimates are both inexact, so a county or a point this close still picks between far-apart sections.
const NEAR_M = 5000;
const ADDRESS = ['meridian', 'township', 'townshipDir', 'range', 'rangeDir', 'section'];

const isPlain = ({ tract }) => !tract.townshipDup && !tract.sectionDup;

/** Without a duplicate code the text means the plain section, which leaves the others as `twins`. */
function chooseAmongDuplicates(sections, { townshipDup, sectionDup }) {
  if (townshipDup || sectionDup) {
    return sections.filter(
      ({ tract }) => tract.townshipDup === townshipDup && tract.sectionDup === sectionDup,
    );
  }
  if (sections.every(isPlain)) return sections;
  const plainName = ({ tract }) => formatMtrs({ ...tract, townshipDup: null, sectionDup: null });
  const areTwins = (plain, other) =>
    isPlain(plain) && !isPlain(other) && plainName(plain) === plainName(other);
  return sections
    .filter((section) => !sections.some((plain) => areTwins(plain, section)))
    .map((section) => ({
      ...section,
      twins: sections.filter((other) => areTwins(section, other)),
    }));
}

/** Those that pass, unless none does. */
function narrowed(sections, passes) {
  const passing = sections.length > 1 ? sections.filter(passes) : sections;
  return passing.length > 0 ? passing : sections;
}

function isNear(section, { lon, lat }) {
  const township = boundsIfAbsent(section);
  if (township && !boundsOverlap(padBounds(township, 2 * NEAR_M), [lon, lat, lon, lat]))
    return false;
  return distanceMetres(measure(section.polygons), { lon, lat }) < NEAR_M;
}

/**
 * Turns tracts, complete or not, into results. A match is a section that fits, with the reading that
 * it fits as `asked`.
 */
export function createTractLookup({ survey, finder, countyIndex, allowsEstimates }) {
  function isNearCounty(section, names) {
    const isNamed = ({ name, state }) => names.includes(name) && section.states.includes(state);
    const township = boundsIfAbsent(section);
    if (
      township &&
      !countyIndex()
        .inBounds(padBounds(township, 2 * NEAR_M))
        .some(isNamed)
    )
      return false;
    return countyIndex().near(measure(section.polygons), NEAR_M).some(isNamed);
  }

  /** The matches of any of the rival `readings` of a tract. */
  function matchesOf(readings) {
    let matches = [];
    for (const asked of readings) {
      for (const section of finder.fitting(asked)) {
        section.asked = asked;
        matches.push(section);
      }
    }
    const { counties, point } = readings[0];
    if (point?.lat !== undefined) matches = narrowed(matches, (match) => isNear(match, point));
    if (counties?.length > 0) matches = narrowed(matches, (match) => isNearCounty(match, counties));
    return chooseAmongDuplicates(matches, readings[0]);
  }

  /** Why nothing fits. */
  function notFound(readings) {
    const error = new LocatorError('section_not_found');
    const isHalf = ({ township, range }) => township % 1 > 0 || range % 1 > 0;
    const mayExist = allowsEstimates ? readings.filter(isHalf) : readings;
    if (!mayExist.some(finder.couldBeMissing)) return error;
    if (!allowsEstimates) return notInstalled();
    error.message += '. A half township or range needs the official survey, which is not installed';
    return error;
  }

  /** The section that a tract mentions, which is its own or one beside it; null if there is none as sure. */
  function divisionOf(own, reference) {
    const { tract, polygons } = own.section;
    const address = { ...tract, state: null };
    for (const field of ADDRESS) address[field] = reference[field] ?? tract[field];
    if (ADDRESS.every((field) => address[field] === tract[field])) return own;
    const section = finder.fitting(address).find((found) => isNear(found, measure(polygons)));
    const division = section && new Division(section, survey);
    return division?.isSurveyed === own.isSurveyed ? division : null;
  }

  function resultIn(division, tract) {
    const land = drawTract(division, tract, (reference) => divisionOf(division, reference));
    return landResult(division.section, land, countyIndex());
  }

  function doubtsAbout({ twins = [], asked: { counties } }, result) {
    const doubts = twins.map(
      ({ tract }) => `Another section has these numbers: ${formatMtrs(tract)}`,
    );
    if (counties?.length > 0 && !result.counties.some((name) => counties.includes(name))) {
      const found = `${result.county} County, ${STATES[result.state].name}`;
      doubts.push(`The text says ${joinWithAnd(counties)} County, but this land is in ${found}`);
    }
    return doubts;
  }

  function checkedResult(division, tract) {
    const result = resultIn(division, tract);
    if (!allowsEstimates && result.basis === 'estimated') throw notInstalled();
    result.notices.unshift(...(tract.notices ?? []), ...doubtsAbout(division.section, result));
    return result;
  }

  const resultOf = (match) => checkedResult(new Division(match, survey), match.asked);

  /** A match's result, or two where some of its lots cannot be placed. */
  function resultsOf(match) {
    const division = new Division(match, survey);
    return separateLots(division, match.asked).map((tract) => checkedResult(division, tract));
  }

  /** A match as a choice to offer. It stays a choice even where a footage call will prove not to fit. */
  function candidateOf(match) {
    const tract = tractIn(match, match.asked);
    const whereabouts = unlessAbsent(
      () => {
        const { parts, lots, land } = tract;
        const result = resultIn(new Division(match, survey), { parts, lots, land });
        const { state, county, centerLat, centerLon } = result;
        return { state, county, centerLat, centerLon };
      },
      () => ({ state: match.states[0], county: null, needsSignal: true }),
    );
    tract.state = whereabouts.state;
    return { mtrs: formatMtrs(tract), description: describeTract(tract), ...whereabouts, tract };
  }

  /** A candidate that is opened by sending its `mtrs`, which must then be words if the address says too little. */
  function queryCandidateOf(match) {
    const candidate = candidateOf(match);
    const { tract } = candidate;
    return tract.land || tract.point ? { ...candidate, mtrs: legalWording(tract) } : candidate;
  }

  /** One of several tracts as a choice. If no single section fits, its `mtrs` is words that lead to the reason. */
  function tractCandidate(tract) {
    const matches = missingFields(tract).length > 0 ? [] : matchesOf([tract]);
    if (matches.length === 1) return queryCandidateOf(matches[0]);
    const description = describeTract(tract);
    const counties = (tract.counties ?? []).map((name) => `${name} County`);
    const mtrs = [description, ...counties, STATES[tract.state]?.name].filter(Boolean).join(', ');
    return {
      mtrs,
      description,
      state: null,
      county: null,
      tract,
      centerLat: null,
      centerLon: null,
    };
  }

  /** The one section that fits any of the `readings` of a tract. */
  function locate(readings) {
    const matches = matchesOf(readings);
    if (matches.length === 0) throw notFound(readings);
    if (matches.length > 1) throw ambiguous(matches.map(queryCandidateOf), readings[0].notices);
    return resultOf(matches[0]);
  }

  return { locate, matchesOf, notFound, resultsOf, candidateOf, tractCandidate };
}

export const ambiguous = (candidates, notices = []) =>
  new LocatorError('ambiguous', `${candidates.length} places fit this description`, {
    candidates,
    notices,
  });
