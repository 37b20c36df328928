import { metresToEdge, polygonsOf } from '@land-locator/plss';
import { isEstimate, searchedPointOf } from './destination';
import { formatRadius } from './format';

function edgeCaution(result, fixAccuracyM) {
  const searched = searchedPointOf(result);
  if (!searched || !result.polygon) return undefined;
  const doubtM = fixAccuracyM + (result.accuracyM ?? 0);
  if (metresToEdge(polygonsOf(result.polygon), searched.lon, searched.lat) >= doubtM - 1) {
    return undefined;
  }
  const divided = result.tract?.parts.length > 0 || result.tract?.lots.length > 0;
  return `The point may be in the next ${divided ? 'tract' : 'section'}`;
}

/** Everything that a user must know before trusting a result, as sentences. */
export const cautionsOf = (result, units, fixAccuracyM = 0) =>
  [
    isEstimate(result) &&
      `Estimated position, usually within ${formatRadius(result.accuracyM, units)}`,
    edgeCaution(result, fixAccuracyM),
    ...(result.notices ?? []),
  ].filter(Boolean);
