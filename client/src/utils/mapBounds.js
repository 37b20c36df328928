import {
  boundsOf,
  containsPoint,
  distanceMetres,
  LIMITS,
  METRES_PER_MILE,
  metresPerDegree,
  padBounds,
  polygonsOf,
} from '@land-locator/plss';
import { centerOf } from './destination';

// Bounds are `[west, south, east, north]`.

// Enough to show where a small parcel lies in its section.
const LEAST_MARGIN_M = 700;
// A traverse is read by its own shape instead.
const LEAST_TRAVERSE_MARGIN_M = 100;

export const COVERAGE_BOUNDS = [LIMITS.lon.min, LIMITS.lat.min, LIMITS.lon.max, LIMITS.lat.max];

/** Close enough to frame a state on a map, and used for nothing else. */
export const STATE_BOUNDS = {
  CO: [-109.1, 37, -102, 41],
  IA: [-96.6, 40.4, -90.1, 43.5],
  KS: [-102.1, 37, -94.6, 40],
  MN: [-97.2, 43.5, -89.5, 49.4],
  MT: [-116.1, 44.4, -104, 49],
  NE: [-104.1, 40, -95.3, 43],
  ND: [-104.1, 45.9, -96.6, 49],
  OK: [-103, 33.6, -94.4, 37],
  SD: [-104.1, 42.5, -96.4, 45.9],
};

const boundsOfPoints = (points) => boundsOf([[points.map(({ lat, lon }) => [lon, lat])]]);

/** A stored result may have no outline. */
export const boundsOfLand = (result) =>
  result.polygon ? boundsOf(polygonsOf(result.polygon)) : boundsOfPoints([centerOf(result)]);

const cornersOf = ([west, south, east, north]) => [
  { lat: south, lon: west },
  { lat: north, lon: east },
];

export const holds = ([west, south, east, north], { lat, lon }) =>
  lon >= west && lon <= east && lat >= south && lat <= north;

export const middleOf = ([west, south, east, north]) => ({
  lat: (south + north) / 2,
  lon: (west + east) / 2,
});

function sizeInMetres([west, south, east, north]) {
  const scale = metresPerDegree((south + north) / 2);
  return [(east - west) * scale.lon, (north - south) * scale.lat];
}

/** A section is a square mile, so this is also about how many of them fit. */
export function squareMiles(bounds) {
  const [width, height] = sizeInMetres(bounds);
  return (width * height) / METRES_PER_MILE ** 2;
}

/** Further out, section lines would be a haze, and more than the backend sends at once. */
export const showsSections = (view) => squareMiles(view) <= 250;

export const showsSectionNumbers = (view) => squareMiles(view) <= 160;

/** Further out, a township is narrower than its label. */
export const showsTownships = (view) => !showsSectionNumbers(view) && squareMiles(view) <= 3000;

/** Out to whole steps, so that a small pan asks for the same box, which gives no exact place away. */
export function snapOutward(bounds, stepDegrees = 0.05) {
  const steps = 1 / stepDegrees;
  return bounds.map(
    (degrees, side) => (side < 2 ? Math.floor : Math.ceil)(degrees * steps) / steps,
  );
}

/** Where two surveys overlap, the section whose centre is nearer, as the locator chooses. */
export function sectionAt(sections, point) {
  const metresTo = (section) => distanceMetres(point, centerOf(section));
  return sections
    .filter(({ polygons }) => containsPoint(polygons, point.lon, point.lat))
    .sort((first, second) => metresTo(first) - metresTo(second))[0];
}

/** The land, with room for its error radius and its neighbours' numbers. */
export function frameLand(result) {
  const bounds = boundsOfLand(result);
  const margin = Math.max(...sizeInMetres(bounds)) * 0.6;
  const least = result.traverse ? LEAST_TRAVERSE_MARGIN_M : LEAST_MARGIN_M;
  return padBounds(bounds, Math.max(margin, result.accuracyM ?? 0, least));
}

/** All the tracts of a deed. Those that failed have no place. */
export function frameResults(results) {
  const located = results.filter(({ error }) => !error);
  const bounds = boundsOfPoints(located.flatMap((result) => cornersOf(boundsOfLand(result))));
  return padBounds(bounds, Math.max(Math.max(...sizeInMetres(bounds)) * 0.15, LEAST_MARGIN_M / 2));
}

export function framePoints(points, leastMarginM = METRES_PER_MILE) {
  const bounds = boundsOfPoints(points);
  return padBounds(bounds, Math.max(Math.max(...sizeInMetres(bounds)) * 0.2, leastMarginM));
}

/** The sections around a point, which is in the middle. */
export const frameAround = (point) => framePoints([point], 2 * METRES_PER_MILE);
