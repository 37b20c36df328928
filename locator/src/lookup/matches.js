// A match is a section that fits a tract, with the reading that it fits as `asked`.
import { boundsOverlap, distanceMetres, formatMtrs, LocatorError, padBounds } from '#plss';
import { measure } from '../geometry/measure.js';
import { boundsIfAbsent } from '../pack/absent.js';
import { notInstalled } from './notInstalled.js';

// County lines and estimates are both inexact, so a county or a point this close still picks
// between far-apart sections.
const NEAR_M = 5000;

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

/** For a section that a pack lacks, a box that holds all that is near it. */
function reachIfAbsent(section) {
  const township = boundsIfAbsent(section);
  return township && padBounds(township, 2 * NEAR_M);
}

export function isNear(section, { lon, lat }) {
  const reach = reachIfAbsent(section);
  if (reach && !boundsOverlap(reach, [lon, lat, lon, lat])) return false;
  return distanceMetres(measure(section.polygons), { lon, lat }) < NEAR_M;
}

/** Finds the sections that a tract, complete or not, can mean. */
export function createMatcher({ finder, countyIndex, allowsEstimates }) {
  function isNearCounty(section, names) {
    const isNamed = ({ name, state }) => names.includes(name) && section.states.includes(state);
    const reach = reachIfAbsent(section);
    if (reach && !countyIndex().inBounds(reach).some(isNamed)) return false;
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

  return { matchesOf, notFound };
}
