import { createLocator } from '#locator';
import { loadBoundaries, loadGrid } from '../builtIn/builtIn.js';
import { openPackShelf } from '../packs/packShelf.js';
import { coverageLine } from '../survey/store/coverage.js';
import { openSurveyStore } from '../survey/store/surveyStore.js';

/** The locator over this machine's survey file, for the routes and the command line. */
export function createLookupService({ dataDir, allowsEstimates }) {
  const survey = openSurveyStore(dataDir);
  const boundaries = loadBoundaries();
  const grid = loadGrid(boundaries);
  const packs = openPackShelf({ dataDir, allowsEstimates });
  return {
    ...createLocator({ survey, grid, counties: boundaries.counties, allowsEstimates }),
    coverageLine: () => coverageLine(survey, { allowsEstimates }),
    packs,
    close() {
      survey.close();
      return packs.close();
    },
  };
}
