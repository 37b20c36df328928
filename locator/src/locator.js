import { createCountyIndex } from './counties/countyIndex.js';
import { batchSteps } from './lookup/batch.js';
import { createMatcher } from './lookup/matches.js';
import { createMatchResults } from './lookup/matchResults.js';
import { createNeighborLookup } from './lookup/neighbors.js';
import { createOutlines } from './lookup/outlines.js';
import { createPointLookup } from './lookup/pointLookup.js';
import { readBounds, readFlag, readPoint, readTractFields } from './lookup/queries.js';
import { createSectionFinder } from './lookup/sectionFinder.js';
import { createTextLookup } from './lookup/textLookup.js';
import { createTownshipLookup } from './lookup/townships.js';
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

function finish(steps) {
  for (;;) {
    const { done, value } = steps.next();
    if (done) return value;
  }
}

/** The API's lookup routes by name, for the server and the phone alike. */
const ROUTES = {
  text: (locator, body) => finish(locator.answerInSteps('text', body)),
  batch: (locator, body) => finish(locator.answerInSteps('batch', body)),
  mtrs: (locator, { q, state }) => locator.locateText(q, { state }),
  point: (locator, query) => locator.locatePoint(query),
  section: (locator, query) => locator.locateFields({ ...query, mode: 'section' }),
  quarter: (locator, query) => locator.locateFields({ ...query, mode: 'quarter' }),
  neighbors: (locator, query) => locator.neighbors(query),
  sections: (locator, query) => locator.sectionOutlines(query.bbox, query),
  townships: (locator, { bbox }) => locator.townshipLabels(bbox),
  counties: (locator, { bbox }) => locator.countyOutlines(bbox),
};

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
  const matcher = createMatcher(sources);
  const results = createMatchResults(sources);
  const tracts = createTractLookup({ matcher, results });
  const points = createPointLookup(sources);
  const outlines = createOutlines(sources);
  const textSteps = createTextLookup({ matcher, results, points });
  const neighborsAt = createNeighborLookup({ survey, points });
  const townshipsIn = createTownshipLookup({ points });

  const locator = {
    answer: (route, params) => ROUTES[route](locator, params),
    /** For the routes that can take long: a generator that pauses often, and returns the answer. */
    answerInSteps: (route, params) =>
      route === 'batch' ? batchSteps(params.queries, textSteps) : textSteps(params),
    locateAll: (text, options) => finish(textSteps({ ...options, text })),
    locateText: tracts.locateText,
    locateFields: (query) => tracts.locate([readTractFields(query)]),
    locatePoint: (query) => points.locate(readPoint(query), readFlag(query.divisions)),
    neighbors: (query) => neighborsAt(readPoint(query)),
    sectionOutlines: (bbox, { quarterLines } = {}) =>
      outlines.sections(readBounds(bbox), readFlag(quarterLines)),
    townshipLabels: (bbox) => townshipsIn(readBounds(bbox)),
    countyOutlines: (bbox) => outlines.counties(readBounds(bbox)),
  };
  return locator;
}
