import {
  describeTract,
  invalidQuery,
  joinWithAnd,
  LocatorError,
  missingFields,
  parseDescription,
} from '#plss';
import { createCountyIndex } from './counties/countyIndex.js';
import { createOutlines } from './lookup/outlines.js';
import { createSectionFinder } from './lookup/sectionFinder.js';
import { createPointLookup } from './lookup/pointLookup.js';
import { inState, readBounds, readPoint, readState, readTractFields } from './lookup/queries.js';
import { createTractLookup } from './lookup/tractLookup.js';

/** The index of the Census boundaries, rebuilt when the operator imports new ones, or else `builtIn`. */
function followCounties(survey, builtIn) {
  let current = { census: null, index: builtIn };
  return () => {
    const census = survey.counties();
    if (census !== current.census) {
      current = { census, index: census ? createCountyIndex(census, { isFine: true }) : builtIn };
    }
    return current.index;
  };
}

function refuseIncomplete(tract) {
  const missing = missingFields(tract);
  if (missing.length === 0) return;
  const read = describeTract(tract);
  throw invalidQuery(`Add the ${joinWithAnd(missing)}${read && ` to "${read}"`}`);
}

/**
 * Finds land in a `survey` (see `readSurvey`), and in the `grid` where that cannot say. `counties`
 * are the coarse ones. Without `allowsEstimates`, the grid only tells which land lacks its survey.
 * The methods take unchecked input.
 */
export function createLocator({ survey, grid, counties, allowsEstimates }) {
  const finder = createSectionFinder({ survey, grid });
  const coarseIndex = createCountyIndex(counties, { isFine: false });
  const countyIndex = followCounties(survey, coarseIndex);
  const sources = { survey, grid, finder, coarseIndex, countyIndex, allowsEstimates };
  const tracts = createTractLookup(sources);
  const locatePoint = createPointLookup(sources);
  const outlines = createOutlines(sources);

  function locateText(text, { state } = {}) {
    if (typeof text !== 'string') throw invalidQuery('q must be one land description');
    const chosenState = readState(state);
    const parsed = parseDescription(text);
    const readings = parsed.tracts.map((tract) => inState(tract, chosenState));
    if (readings.length > 1 && !parsed.alternatives) {
      throw new LocatorError('several_tracts', `This text describes ${readings.length} tracts`, {
        candidates: readings.map((tract) => tracts.tractChoice(tract, parsed.counties)),
        notices: parsed.notices,
      });
    }
    readings.forEach(refuseIncomplete);
    return tracts.locate(readings, parsed);
  }

  return {
    locateText,
    locateFields: (query) => tracts.locate([readTractFields(query)]),
    locatePoint: (query) => locatePoint(readPoint(query)),
    sectionOutlines: (bbox) => outlines.sections(readBounds(bbox)),
    countyOutlines: (bbox) => outlines.counties(readBounds(bbox)),
  };
}
