// "Polygons" are the coordinates of a GeoJSON MultiPolygon: closed rings of [lon, lat], outer ring first.
import { metresPerDegree } from './geodesy.js';

export const polygonsOf = (geometry) =>
  geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;

export const geometryOf = (polygons) =>
  polygons.length === 1
    ? { type: 'Polygon', coordinates: polygons[0] }
    : { type: 'MultiPolygon', coordinates: polygons };

/** `[west, south, east, north]`. */
export function boundsOf(polygons) {
  let west = Infinity;
  let south = Infinity;
  let east = -Infinity;
  let north = -Infinity;
  for (const rings of polygons) {
    for (const position of rings[0]) {
      if (position[0] < west) west = position[0];
      if (position[0] > east) east = position[0];
      if (position[1] < south) south = position[1];
      if (position[1] > north) north = position[1];
    }
  }
  return [west, south, east, north];
}

export const boundsOverlap = (a, b) => a[0] <= b[2] && b[0] <= a[2] && a[1] <= b[3] && b[1] <= a[3];

/** Whether a line due east from a point crosses a ring an odd number of times. */
function crossesOddly(ring, lon, lat) {
  let isOdd = false;
  let wasNorth = ring[0][1] > lat;
  for (let index = 1; index < ring.length; index += 1) {
    const isNorth = ring[index][1] > lat;
    if (isNorth === wasNorth) continue;
    wasNorth = isNorth;
    // Both neighbours must compute the same crossing, whichever way they run along the edge.
    const low = ring[isNorth ? index - 1 : index];
    const high = ring[isNorth ? index : index - 1];
    if (lon < low[0] + ((lat - low[1]) / (high[1] - low[1])) * (high[0] - low[0])) isOdd = !isOdd;
  }
  return isOdd;
}

/** A point on a line shared by two polygons belongs to exactly one: that to its north or east. */
export function containsPoint(polygons, lon, lat) {
  for (const rings of polygons) {
    let isInside = false;
    for (const ring of rings) isInside = isInside !== crossesOddly(ring, lon, lat);
    if (isInside) return true;
  }
  return false;
}

/** `[west, south, east, north]`, grown on every side. */
export function padBounds([west, south, east, north], metres) {
  const scale = metresPerDegree(south);
  const lon = metres / scale.lon;
  const lat = metres / scale.lat;
  return [west - lon, south - lat, east + lon, north + lat];
}

/** Metres from a point to the nearest edge. */
export function metresToEdge(polygons, lon, lat) {
  const scale = metresPerDegree(lat);
  let nearest = Infinity;
  for (const ring of polygons.flat()) {
    for (let index = 1; index < ring.length; index += 1) {
      const x = (ring[index - 1][0] - lon) * scale.lon;
      const y = (ring[index - 1][1] - lat) * scale.lat;
      const runX = (ring[index][0] - lon) * scale.lon - x;
      const runY = (ring[index][1] - lat) * scale.lat - y;
      const share = Math.max(0, Math.min(1, -(x * runX + y * runY) / (runX ** 2 + runY ** 2) || 0));
      nearest = Math.min(nearest, Math.hypot(x + share * runX, y + share * runY));
    }
  }
  return nearest;
}
