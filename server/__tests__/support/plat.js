import { metresPerDegree } from '#plss';
import { createLookupService } from '../../src/services/lookup.js';
import { importFiles } from '../../src/survey/import/importFiles.js';
import { censusZip } from './censusZip.js';
import { collectionOf, surveyFolder } from './surveyRows.js';

// Plats are drawn in chains, 80 to the mile, from the south-west corner of Kansas 6 12S 5W 14.
const ORIGIN = { lon: -97.8541, lat: 39.0019 };
const METRES_PER_CHAIN = 20.1168;
const SCALE = metresPerDegree(ORIGIN.lat);

export const pointAt = (east, north) => ({
  lon: Number((ORIGIN.lon + (east * METRES_PER_CHAIN) / SCALE.lon).toFixed(6)),
  lat: Number((ORIGIN.lat + (north * METRES_PER_CHAIN) / SCALE.lat).toFixed(6)),
});

const chainsOf = ({ lon, lat }) => [
  ((lon - ORIGIN.lon) * SCALE.lon) / METRES_PER_CHAIN,
  ((lat - ORIGIN.lat) * SCALE.lat) / METRES_PER_CHAIN,
];

/** A closed ring through corners given as "east,north east,north …". */
export function ring(corners) {
  const points = corners.split(' ').map((corner) => pointAt(...corner.split(',').map(Number)));
  return [...points, points[0]].map(({ lon, lat }) => [lon, lat]);
}

export const box = (west, south, east, north) => [
  [ring(`${west},${south} ${east},${south} ${east},${north} ${west},${north}`)],
];

export const centerOf = ({ centerLat, centerLon }) => ({ lat: centerLat, lon: centerLon });

export function expectAt(point, east, north) {
  const [foundEast, foundNorth] = chainsOf(point);
  expect(Math.hypot(foundEast - east, foundNorth - north)).toBeLessThan(0.1);
}

export function refusalOf(locate) {
  try {
    locate();
  } catch (error) {
    return error.toJSON().error;
  }
  throw new Error('Expected a refusal');
}

const cleanUps = [];
afterAll(() => cleanUps.forEach((cleanUp) => cleanUp()));

/** A lookup service over these survey rows. */
export async function lookupOver(rows, { complete, counties, allowsEstimates = true } = {}) {
  const folder = surveyFolder();
  const files = [];
  if (rows.length > 0) files.push(folder.write(collectionOf(rows)));
  if (counties) files.push(folder.write(censusZip(counties), 'counties.zip'));
  if (files.length > 0) await importFiles(files, { dataDir: folder.dataDir, complete });
  const lookup = createLookupService({ dataDir: folder.dataDir, allowsEstimates });
  cleanUps.push(lookup.close, folder.remove);
  return lookup;
}
