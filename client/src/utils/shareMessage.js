import { cautionsOf } from './cautions';
import { destinationOf, searchedPointOf } from './destination';
import { formatCoordinates, formatCountyAndState } from './format';
import { pinUrl } from './mapsLinks';

export function shareMessage(result, { units, coordFormat }) {
  const destination = destinationOf(result);
  const searched = searchedPointOf(result);
  return [
    result.description,
    formatCountyAndState(result),
    `MTRS: ${result.mtrs}`,
    searched && `Searched point: ${formatCoordinates(searched, coordFormat)}`,
    ...cautionsOf(result, units),
    `${destination.name}: ${formatCoordinates(destination, coordFormat)}`,
    pinUrl(destination),
  ]
    .filter(Boolean)
    .join('\n');
}
