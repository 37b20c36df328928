import { containsPoint, metresToEdge, polygonsOf } from '@land-locator/plss';
import { isInexact } from './destination';

/** What to tell someone inside the outline. Near a line, neither a fix nor an estimate is proof. */
export function presenceMessage(result, fix) {
  if (!result.polygon) return undefined;
  const polygons = polygonsOf(result.polygon);
  if (!containsPoint(polygons, fix.lon, fix.lat)) return undefined;
  const doubtM = (fix.accuracyM ?? 0) + (result.accuracyM ?? 0);
  return !isInexact(result) && metresToEdge(polygons, fix.lon, fix.lat) > doubtM
    ? 'You are on this land'
    : 'You are on or near this land';
}
