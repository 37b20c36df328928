import { containsPoint, metresPerDegree, polygonsOf } from '@land-locator/plss';

function metresToSegment([x1, y1], [x2, y2]) {
  const [dx, dy] = [x2 - x1, y2 - y1];
  const along = Math.min(1, Math.max(0, -(x1 * dx + y1 * dy) / (dx * dx + dy * dy || 1)));
  return Math.hypot(x1 + along * dx, y1 + along * dy);
}

/** How far a point is from the nearest boundary of the land. */
export function metresToEdge(result, { lat, lon }) {
  const scale = metresPerDegree(lat);
  const fromPoint = (vertex) => [(vertex[0] - lon) * scale.lon, (vertex[1] - lat) * scale.lat];
  let nearest = Infinity;
  for (const ring of polygonsOf(result.polygon).flat()) {
    for (let index = 1; index < ring.length; index += 1) {
      const metres = metresToSegment(fromPoint(ring[index - 1]), fromPoint(ring[index]));
      nearest = Math.min(nearest, metres);
    }
  }
  return nearest;
}

/** What to tell someone inside the outline. Near a line, neither a fix nor an estimate is proof. */
export function presenceMessage(result, fix) {
  if (!containsPoint(polygonsOf(result.polygon), fix.lon, fix.lat)) return undefined;
  const doubtM = (fix.accuracyM ?? 0) + (result.accuracyM ?? 0);
  return metresToEdge(result, fix) > doubtM
    ? 'You are on this land'
    : 'You are on or near this land';
}
