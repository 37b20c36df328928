import { unzipSync } from 'fflate';
import { read as readShapefile } from 'shapefile';
import { STATE_CODES, STATES } from '#plss';
import { OperatorError } from '../../operatorError.js';
import { loadBoundaries } from '../../builtIn/builtIn.js';
import { readPolygons } from './rings.js';
import { SKIP_REASONS } from './skips.js';

const COUNTY_GEOID = /^\d{5}$/;
const SHAPEFILE_PART = /^(?!__MACOSX).*\.(shp|dbf)$/i;

/** Counties decide what is inside coverage, so a file that lacks many would refuse good land. */
const MIN_SHARE_OF_COUNTIES = 0.95;

async function featuresOfZip(zipBytes) {
  const entries = unzipSync(zipBytes, { filter: ({ name }) => SHAPEFILE_PART.test(name) });
  const entryOf = (pattern) => entries[Object.keys(entries).find((name) => pattern.test(name))];
  const [shapes, table] = [entryOf(/shp$/i), entryOf(/dbf$/i)];
  if (!shapes || !table) throw new Error('it holds no shapefile');
  return (await readShapefile(shapes, table, { encoding: 'utf-8' })).features;
}

function countyOf({ properties, geometry }) {
  const state = STATE_CODES.find((code) => STATES[code].fips === properties.STATEFP);
  if (!state || !COUNTY_GEOID.test(properties.GEOID) || !properties.NAME) return [];
  const { polygons, skip } = readPolygons(geometry);
  if (skip) throw new Error(`it has counties ${SKIP_REASONS[skip]}`);
  return [{ state, name: properties.NAME, polygons }];
}

function checkNoneLacking(counties) {
  const found = new Set(counties.map(({ state, name }) => state + name));
  const known = loadBoundaries().counties;
  const lacking = STATE_CODES.filter((code) => {
    const expected = known.filter(({ state }) => state === code);
    const present = expected.filter(({ name }) => found.has(code + name));
    return present.length < expected.length * MIN_SHARE_OF_COUNTIES;
  });
  if (lacking.length > 0) {
    throw new Error(`it lacks counties of ${lacking.join(', ')} (fields STATEFP, GEOID and NAME)`);
  }
}

/** The nine states' `{state, name, polygons}` from the Census Bureau's zipped county shapefile. */
export async function readCensusCounties(zipBytes, source) {
  try {
    const counties = (await featuresOfZip(zipBytes)).flatMap(countyOf);
    checkNoneLacking(counties);
    return counties;
  } catch (error) {
    throw new OperatorError(
      `${source} is not the Census Bureau's national county zip: ${error.message}.`,
    );
  }
}
