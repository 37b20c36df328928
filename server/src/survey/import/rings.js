import polylabel from 'polylabel';
import { boundsOf, containsPoint, isInCoverageBox, LIMITS } from '#plss';
import { toUnits, UNITS_PER_DEGREE } from '#locator';

/** Land on the edge of the nine states may reach past their box. */
const MARGIN_DEGREES = 0.5;

const isNear = (degrees, { min, max }) =>
  degrees >= min - MARGIN_DEGREES && degrees <= max + MARGIN_DEGREES;

function faultOf(position) {
  if (typeof position?.[0] !== 'number' || typeof position[1] !== 'number') return 'notNumbers';
  const [lon, lat] = position;
  if (isNear(lon, LIMITS.lon) && isNear(lat, LIMITS.lat)) return undefined;
  if (isInCoverageBox({ lat: lon, lon: lat })) return 'swappedAxes';
  return Math.abs(lon) > 360 || Math.abs(lat) > 360 ? 'projected' : 'farAway';
}

/** The lists of rings in a GeoJSON or Esri geometry. Rings nest only within their own list. */
function ringListsOf(geometry) {
  if (geometry?.rings) return [geometry.rings];
  if (geometry?.type === 'Polygon') return [geometry.coordinates];
  if (geometry?.type === 'MultiPolygon') return geometry.coordinates;
  if (!Array.isArray(geometry?.geometries)) return undefined;
  return geometry.geometries.flatMap((member) => ringListsOf(member) ?? []);
}

const isSamePosition = (first, second) => first[0] === second[0] && first[1] === second[1];

/** A closed, two-dimensional ring at the store's precision, with no vertex repeated in a row. */
function snapRing(positions) {
  const ring = [];
  for (const position of [...positions, ...positions.slice(0, 1)]) {
    const snapped = [
      toUnits(position[0]) / UNITS_PER_DEGREE,
      toUnits(position[1]) / UNITS_PER_DEGREE,
    ];
    if (ring.length === 0 || !isSamePosition(ring.at(-1), snapped)) ring.push(snapped);
  }
  return ring;
}

/** Twice the area in whole units, so exactly 0 for a flat ring. Positive when anticlockwise. */
function doubledArea(ring) {
  let sum = 0;
  for (let index = 2; index < ring.length; index += 1) {
    const [origin, from, to] = [ring[0], ring[index - 1], ring[index]];
    sum +=
      toUnits(from[0] - origin[0]) * toUnits(to[1] - origin[1]) -
      toUnits(to[0] - origin[0]) * toUnits(from[1] - origin[1]);
  }
  return sum;
}

function encloses(polygon, ring) {
  const [west, south, east, north] = boundsOf([polygon]);
  const isInBox = ([lon, lat]) => lon >= west && lon <= east && lat >= south && lat <= north;
  // A hole may touch its outer ring, so test a point well inside it rather than a vertex.
  return ring.every(isInBox) && containsPoint([polygon], ...polylabel([ring], 1e-5));
}

/** Tells holes from separate pieces by what lies inside what, as winding cannot be trusted. */
function nestRings(ringList) {
  const largestFirst = ringList
    .map(snapRing)
    .map((ring) => ({ ring, area: doubledArea(ring) }))
    .filter(({ area }) => area !== 0)
    .sort((first, second) => Math.abs(second.area) - Math.abs(first.area));
  const pieces = [];
  for (const { ring, area } of largestFirst) {
    const around = pieces.find(({ rings }) => encloses(rings, ring));
    const isRepeat = around?.size === Math.abs(area);
    if (isRepeat) continue;
    const isAnticlockwise = area > 0;
    if (around) around.rings.push(isAnticlockwise ? ring.reverse() : ring);
    else pieces.push({ rings: [isAnticlockwise ? ring : ring.reverse()], size: Math.abs(area) });
  }
  return pieces.map(({ rings }) => rings);
}

const isListOfLists = (value) => Array.isArray(value) && value.every(Array.isArray);

/** Reads a geometry as `{polygons}` in the store's form, or gives `{skip}` with the reason. */
export function readPolygons(geometry) {
  if (!geometry) return { skip: 'noGeometry' };
  const ringLists = ringListsOf(geometry);
  if (!Array.isArray(ringLists) || !ringLists.every(isListOfLists)) return { skip: 'notPolygon' };
  for (const ringList of ringLists) {
    for (const ring of ringList) {
      const faulty = ring.findIndex(faultOf);
      if (faulty >= 0) return { skip: faultOf(ring[faulty]) };
    }
  }
  const polygons = ringLists.flatMap(nestRings);
  return polygons.length > 0 ? { polygons } : { skip: 'noArea' };
}
