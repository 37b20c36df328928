import { bearingDegrees, distanceMetres } from '@land-locator/plss';
import { formatDistance } from './format';

// Closer than this, a good fix is at the destination, and a bearing would only spin.
const ARRIVED_M = 30;
const LEAST_DOUBT_M = 10;

/** `{distance, bearing}` from a fix, claiming no more than its accuracy allows. */
export function courseTo(destination, fix, units) {
  const metres = distanceMetres(fix, destination);
  const doubtM = Math.max(fix.accuracyM ?? 0, LEAST_DOUBT_M);
  if (metres <= doubtM) {
    return {
      distance:
        doubtM <= ARRIVED_M ? 'You are here' : `Within ${formatDistance(metres + doubtM, units)}`,
    };
  }
  const rough = doubtM > ARRIVED_M && doubtM > metres / 10;
  const margin = rough ? ` ± ${formatDistance(doubtM, units)}` : '';
  return {
    distance: formatDistance(metres, units) + margin,
    bearing: bearingDegrees(fix, destination),
  };
}
