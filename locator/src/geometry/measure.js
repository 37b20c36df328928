import polylabel from 'polylabel';
import { boundsOf, containsPoint, metresPerDegree } from '#plss';

const SQUARE_METRES_PER_ACRE = 4046.8564224;

const POWERS_OF_TEN = Array.from({ length: 10 }, (_, power) => 10 ** power);

export const roundTo = (decimals, value) =>
  Math.round(value * POWERS_OF_TEN[decimals]) / POWERS_OF_TEN[decimals];

export const roundPosition = (position) => [roundTo(6, position[0]), roundTo(6, position[1])];

/** Area and centroid. Outer rings run anticlockwise and holes clockwise, so holes subtract. */
export function measure(polygons) {
  // Sums are taken from a vertex, because products of whole longitudes lose the small digits.
  const originLon = polygons[0][0][0][0];
  const originLat = polygons[0][0][0][1];
  let twiceArea = 0;
  let lonMoment = 0;
  let latMoment = 0;
  for (const rings of polygons) {
    for (const ring of rings) {
      for (let index = 1; index < ring.length; index += 1) {
        const x1 = ring[index - 1][0] - originLon;
        const y1 = ring[index - 1][1] - originLat;
        const x2 = ring[index][0] - originLon;
        const y2 = ring[index][1] - originLat;
        const cross = x1 * y2 - x2 * y1;
        twiceArea += cross;
        lonMoment += (x1 + x2) * cross;
        latMoment += (y1 + y2) * cross;
      }
    }
  }
  const lat = originLat + latMoment / (3 * twiceArea);
  const scale = metresPerDegree(lat);
  return {
    lon: originLon + lonMoment / (3 * twiceArea),
    lat,
    acres: (Math.abs(twiceArea) * scale.lon * scale.lat) / 2 / SQUARE_METRES_PER_ACRE,
  };
}

export const acresOf = (polygons) => (polygons.length === 0 ? 0 : measure(polygons).acres);

/** The middle of the widest stretch of land along a parallel. */
function middleAcross(rings, lat) {
  const crossings = rings
    .flatMap((ring) => ring.slice(1).map((to, index) => [ring[index], to]))
    .filter(([from, to]) => from[1] > lat !== to[1] > lat)
    .map(([from, to]) => from[0] + ((to[0] - from[0]) * (lat - from[1])) / (to[1] - from[1]))
    .sort((a, b) => a - b);
  let widest = 0;
  const widthAt = (index) => crossings[index + 1] - crossings[index];
  for (let index = 2; index < crossings.length; index += 2) {
    if (widthAt(index) > widthAt(widest)) widest = index;
  }
  return crossings[widest] + widthAt(widest) / 2;
}

/** A point about as far inside a polygon as any, with that `distance` in degrees. */
function deepPointOf(rings) {
  const [west, south, east, north] = boundsOf([rings]);
  // A finer search would crawl along a band of even width, and this one can miss a thin band.
  const found = polylabel(rings, Math.max(east - west, north - south) / 100);
  if (found.distance > 0) return { lon: found[0], lat: found[1], distance: found.distance };
  const lat = (south + north) / 2;
  return { lon: middleAcross(rings, lat), lat, distance: 0 };
}

/** The centroid to six decimals or, where that is off the land, the point deepest inside it. */
export function centerOf(polygons) {
  const centroid = measure(polygons);
  const { acres } = centroid;
  const lon = roundTo(6, centroid.lon);
  const lat = roundTo(6, centroid.lat);
  if (containsPoint(polygons, lon, lat)) return { lon, lat, acres, isCentroid: true };

  const deepest = polygons
    .map(deepPointOf)
    .reduce((best, next) => (next.distance > best.distance ? next : best));
  // A sliver can be thinner than the sixth decimal.
  const decimals = deepest.distance > 1e-6 ? 6 : 9;
  return {
    lon: roundTo(decimals, deepest.lon),
    lat: roundTo(decimals, deepest.lat),
    acres,
    isCentroid: false,
  };
}
