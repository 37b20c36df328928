import { describeTract, formatMtrs, joinWithAnd, LocatorError, missingFields, STATES } from '#plss';
import { measure } from '../geometry/measure.js';
import { divideSection } from './divideSection.js';
import { landResult } from './result.js';
import { notInstalled } from './notInstalled.js';

// County lines and estimates are both inexact, so a county this close still picks between far-apart sections.
const NEAR_COUNTY_M = 5000;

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

/** The API calls a choice's query `mtrs`, although it may be words where no one section fits. */
const asCandidate = ({ query, ...facts }) => ({ mtrs: query, ...facts });

/** Turns tracts, complete or not, into results. */
export function createTractLookup({ survey, finder, countyIndex, allowsEstimates }) {
  const resultOf = (section, tract = section.asked) =>
    landResult(section, divideSection(section, survey).landOf(tract), countyIndex());

  const isNearCounty = (section, names) =>
    countyIndex()
      .near(measure(section.polygons), NEAR_COUNTY_M)
      .some(({ name, state }) => names.includes(name) && section.states.includes(state));

  /** The sections that fit, each with the reading that it fits as `asked`. */
  function matchesOf(readings, counties) {
    const sections = [];
    for (const asked of readings) {
      for (const section of finder.fitting(asked)) sections.push(Object.assign(section, { asked }));
    }
    const inCounty =
      counties.length > 0 && sections.length > 1
        ? sections.filter((section) => isNearCounty(section, counties))
        : [];
    return chooseAmongDuplicates(inCounty.length > 0 ? inCounty : sections, readings[0]);
  }

  function doubtsAbout(section, result, counties) {
    const doubts = (section.twins ?? []).map(
      ({ tract }) => `Another section has these numbers: ${formatMtrs(tract)}`,
    );
    if (counties.length > 0 && !result.counties.some((name) => counties.includes(name))) {
      const found = `${result.county} County, ${STATES[result.state].name}`;
      doubts.push(`The text says ${joinWithAnd(counties)} County, but this land is in ${found}`);
    }
    return doubts;
  }

  /** A choice to offer. It stays a choice even where a footage call will prove not to fit. */
  function choiceOf(section) {
    const { parts, lots, footage } = section.asked;
    const { state, county } = resultOf(section, { parts, lots });
    const tract = { ...section.tract, parts, lots, footage };
    return asCandidate({
      query: formatMtrs(tract),
      description: describeTract(tract),
      state,
      county,
    });
  }

  /** The one section that fits any of the `readings` of a tract. */
  function locate(readings, { counties = [], notices = [] } = {}) {
    const matches = matchesOf(readings, counties);
    if (matches.length === 0) {
      if (!allowsEstimates && readings.some(finder.couldBeMissing)) throw notInstalled();
      throw new LocatorError('section_not_found');
    }
    if (matches.length > 1) {
      throw new LocatorError('ambiguous', `${matches.length} places fit this description`, {
        candidates: matches.map(choiceOf),
        notices,
      });
    }
    const result = resultOf(matches[0]);
    if (!allowsEstimates && result.basis === 'estimated') throw notInstalled();
    result.notices = [...notices, ...doubtsAbout(matches[0], result, counties), ...result.notices];
    return result;
  }

  /** One of several tracts as a choice. If no single section fits, its text leads to the reason. */
  function tractChoice(tract, counties) {
    const matches = missingFields(tract).length > 0 ? [] : matchesOf([tract], counties);
    if (matches.length === 1) return choiceOf(matches[0]);
    const description = describeTract(tract);
    const region = [...counties.map((name) => `${name} County`), STATES[tract.state]?.name];
    const query = [description, ...region].filter(Boolean).join(', ');
    return asCandidate({ query, description, state: null, county: null });
  }

  return { locate, tractChoice };
}
