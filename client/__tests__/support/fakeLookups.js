import {
  createGrid,
  createLocator,
  decodeModel,
  NO_TABLES,
  readBoundaries,
  readSurvey,
} from '@land-locator/locator';
import { containsPoint, LocatorError } from '@land-locator/plss';
import { readFileSync } from 'node:fs';
import { ok } from './fakeReplies';

const STATUSES = { invalid_query: 400, ambiguous: 409, several_tracts: 409 };

const readBuiltIn = (name) =>
  readFileSync(require.resolve(`../../../server/src/builtIn/${name}.json`), 'utf8');

let locator;

/** The real locator on the built-in grid, as on a server with no survey. */
export function gridLocator() {
  if (!locator) {
    const { counties, states } = readBoundaries(JSON.parse(readBuiltIn('boundaries')));
    const grid = createGrid(decodeModel(readBuiltIn('grid')), states);
    const survey = readSurvey(NO_TABLES);
    locator = createLocator({ survey, grid, counties, allowsEstimates: true });
  }
  return locator;
}

function listedAt(sections, { lat, lon, divisions }) {
  const [section, quarter] = sections
    .filter(({ polygon }) => containsPoint([polygon.coordinates], lon, lat))
    .map((land) => ({ ...land, point: { lat, lon, parts: [], lot: null } }));
  return section && divisions ? { ...section, divisions: { quarter } } : section;
}

function answer(sections, route, params) {
  const listed = route === 'point' && listedAt(sections, params);
  if (listed) return listed;
  const preferListed = (result) =>
    (!result.tract?.land && !result.point && sections.find(({ mtrs }) => mtrs === result.mtrs)) ||
    result;
  const reply = gridLocator().answer(route, params);
  return route === 'text'
    ? { ...reply, tracts: reply.tracts.map(preferListed) }
    : preferListed(reply);
}

/** Answers from the fixed table of `sections` where it has the land, and otherwise from the grid. */
export function answerLookup(sections, route, params) {
  try {
    return ok(answer(sections, route, params));
  } catch (error) {
    if (!(error instanceof LocatorError)) throw error;
    return { status: STATUSES[error.code] ?? 404, data: error.toJSON() };
  }
}
