import { metresToEdge, polygonsOf } from '@land-locator/plss';
import { isEstimate, searchedPointOf } from './destination';
import { formatRadius } from './format';

/** Everything that a user must know before trusting a result, as sentences. */
export function cautionsOf(result, units, fixAccuracyM = 0) {
  const searched = searchedPointOf(result);
  const doubtM = fixAccuracyM + (result.accuracyM ?? 0);
  return [
    isEstimate(result) &&
      `Estimated position, usually within ${formatRadius(result.accuracyM, units)}`,
    searched &&
      metresToEdge(polygonsOf(result.polygon), searched.lon, searched.lat) < doubtM - 1 &&
      'The point is near a section line and may be in the next section',
    ...(result.notices ?? []),
  ].filter(Boolean);
}
