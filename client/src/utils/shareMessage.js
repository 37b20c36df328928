import { cautionsOf } from './cautions';
import { destinationOf, searchedPointOf } from './destination';
import { formatCoordinates, formatPlace } from './format';
import { placeUrl } from './mapsLinks';

export function shareMessage(result, { units, coordFormat }) {
  const destination = destinationOf(result);
  const searched = searchedPointOf(result);
  return [
    result.description,
    formatPlace(result),
    `MTRS: ${result.mtrs}`,
    searched && `Searched point: ${formatCoordinates(searched, coordFormat)}`,
    ...cautionsOf(result, units),
    `${destination.name}: ${formatCoordinates(destination, coordFormat)}`,
    placeUrl(destination),
  ]
    .filter(Boolean)
    .join('\n');
}
