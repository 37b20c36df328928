import { legalWording } from '@land-locator/plss';
import { cautionsOf } from './cautions';
import { destinationOf, isInexact, searchedPointOf } from './destination';
import {
  formatArea,
  formatCoordinates,
  formatCountyAndState,
  formatFixAccuracy,
  formatStatedArea,
} from './format';
import { pinUrl } from './mapsLinks';

// The parser reads these messages back, so a change of form must be matched there.

const joinLines = (lines) => lines.filter(Boolean).join('\n');

const inexactLine = (result, units) =>
  ['Somewhere inside this land', formatArea(result, units), formatStatedArea(result)]
    .filter(Boolean)
    .join('. ');

/** A searched point leads, since a message is previewed by its first link. */
export function shareMessage(result, { units, coordFormat }) {
  const { tract } = result;
  const destination = destinationOf(result);
  const where = `${destination.name}: ${formatCoordinates(destination, coordFormat)}`;
  const land = [
    tract?.land || tract?.point ? legalWording(tract) : result.description,
    formatCountyAndState(result),
    result.mtrs && `MTRS: ${result.mtrs}`,
    isInexact(result) && inexactLine(result, units),
    ...cautionsOf(result, units),
  ];
  const link = pinUrl(destination);
  return joinLines(searchedPointOf(result) ? [link, where, ...land] : [...land, where, link]);
}

/** Where the phone is, for when its land could not be looked up. */
export function fixMessage(fix, { coordFormat }) {
  return joinLines([
    pinUrl(fix),
    `Point: ${formatCoordinates(fix, coordFormat)}`,
    fix.accuracyM && `Accurate to ${formatFixAccuracy(fix.accuracyM)}`,
  ]);
}
