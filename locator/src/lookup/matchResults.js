import { formatMtrs, joinWithAnd, STATES } from '#plss';
import { measure } from '../geometry/measure.js';
import { Division } from '../land/division.js';
import { drawTract } from '../land/drawTract.js';
import { separateLots } from '../land/separateLots.js';
import { isNear } from './matches.js';
import { notInstalled } from './notInstalled.js';
import { landResult } from './result.js';

const ADDRESS = ['meridian', 'township', 'townshipDir', 'range', 'rangeDir', 'section'];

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

/** Turns matches into results. */
export function createMatchResults({ survey, finder, countyIndex, allowsEstimates }) {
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

  /** A match's land alone, unchecked, for a choice that is only offered. */
  function previewOf(match) {
    const { parts, lots, land } = match.asked;
    return resultIn(new Division(match, survey), { parts, lots, land });
  }

  return { resultOf, resultsOf, previewOf };
}
