import {
  describeTract,
  invalidQuery,
  joinWithAnd,
  LocatorError,
  missingFields,
  parseDescription,
} from '#plss';
import { atlasCounties } from '../../survey/atlas.js';
import { createCountyIndex } from '../../survey/counties/index.js';
import { loadGrid } from '../../survey/grid/index.js';
import { coverageLine, openSurveyStore } from '../../survey/store/index.js';
import { createOutlines } from './outlines.js';
import { createPlaceFinder } from './places.js';
import { createPointLookup } from './pointLookup.js';
import { inState, readBounds, readPoint, readState, readTractFields } from './queries.js';
import { createTractLookup } from './tractLookup.js';

/** The index of the Census boundaries, rebuilt when the operator imports new ones, or else `builtIn`. */
function followCounties(store, builtIn) {
  let current = { census: null, index: builtIn };
  return () => {
    const census = store.counties();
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

/** The one lookup service behind the routes and the command line. Its methods take unchecked input. */
export function createLookupService({ dataDir, production }) {
  const store = openSurveyStore(dataDir);
  const grid = loadGrid();
  const finder = createPlaceFinder({ store, grid });
  const atlasIndex = createCountyIndex(atlasCounties(), { isFine: false });
  const countyIndex = followCounties(store, atlasIndex);
  const sources = { store, grid, finder, atlasIndex, countyIndex, production };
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
    coverageLine: () => coverageLine(store, { production }),
    close: () => store.close(),
  };
}
