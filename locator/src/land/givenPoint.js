import { distanceMetres, METRES_PER_MILE } from '#plss';
import { measure } from '../geometry/measure.js';
import { isOnOrIn } from './calledPoint.js';

// Older records are in NAD27, which is about this far from today's datum.
const DATUM_SHIFT_M = 30;

/**
 * Coordinates beside a description are a second witness. They become the drawn land's `point` where
 * they agree with it, and with any point that it calls for; otherwise they are a notice.
 */
export function addGivenPoint(land, { division, notices }) {
  const given = land.tract.point;
  if (given?.lat === undefined) return;
  const { lat, lon } = given;
  const slackM = DATUM_SHIFT_M + (division.section.accuracyM ?? 0);
  const metres = distanceMetres(given, land.point ?? measure(land.polygons));
  if (land.point ? metres <= 2 * slackM : isOnOrIn(land.polygons, lon, lat, slackM)) {
    land.point = { ...land.point, ...division.pointAt(lon, lat) };
    return;
  }
  delete land.tract.point;
  const miles = `${(metres / METRES_PER_MILE).toFixed(2)} miles`;
  const problem = land.point
    ? `${miles} from the footages`
    : `off this land, ${miles} from its centre`;
  notices.add(`Did not use the coordinates ${lat}, ${lon}: they are ${problem}`);
}
