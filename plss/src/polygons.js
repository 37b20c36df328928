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
  const bounds = [Infinity, Infinity, -Infinity, -Infinity];
  for (const [outer] of polygons) {
    for (const position of outer) {
      bounds[0] = Math.min(bounds[0], position[0]);
      bounds[1] = Math.min(bounds[1], position[1]);
      bounds[2] = Math.max(bounds[2], position[0]);
      bounds[3] = Math.max(bounds[3], position[1]);
    }
  }
  return bounds;
}

export const boundsOverlap = (a, b) => a[0] <= b[2] && b[0] <= a[2] && a[1] <= b[3] && b[1] <= a[3];

/** A point on a line shared by two polygons belongs to exactly one: that to its north or east. */
export function containsPoint(polygons, lon, lat) {
  return polygons.some((rings) => {
    let inside = false;
    for (const ring of rings) {
      for (let index = 1; index < ring.length; index += 1) {
        const rises = ring[index][1] > ring[index - 1][1];
        // Both neighbours must compute the same crossing, whichever way they run along the edge.
        const low = ring[rises ? index - 1 : index];
        const high = ring[rises ? index : index - 1];
        if (lat < low[1] || lat >= high[1]) continue;
        const crossing = low[0] + ((lat - low[1]) / (high[1] - low[1])) * (high[0] - low[0]);
        if (lon < crossing) inside = !inside;
      }
    }
    return inside;
  });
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
