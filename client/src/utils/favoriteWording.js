import { METRES_PER_FOOT } from '@land-locator/plss';
import { withCommas } from './format';

function formatShift(meters, units) {
  const [length, unit] = units === 'km' ? [meters, 'm'] : [meters / METRES_PER_FOOT, 'ft'];
  return `${withCommas(Math.round(length / 10) * 10)} ${unit}`;
}

/** A favorite's `moved`, short enough for a chip. */
export const formatMove = ({ meters, from }, units) =>
  from ? 'New description' : `Moved ${formatShift(meters, units)}`;

export const explainMove = ({ meters, from }, units) =>
  from
    ? `Better survey data puts your point on this land, not ${from}.`
    : `Better survey data moved this place ${formatShift(meters, units)}.`;
