import { cornersOf, formatMtrs, polygonsOf, wholeSection } from '#plss';

const MILE_FEET = 5280;

export const sectionNameOf = ({ tract }) => formatMtrs(wholeSection(tract));

export const sectionOf = (lookup, result) =>
  lookup.locateText(sectionNameOf(result), { state: result.state });

/** How far a point is from `[east, north]` feet in a result's section, taken as a mile square. */
export function feetFrom(lookup, result, { lon, lat }, [east, north]) {
  const { NE, NW, SE, SW } = cornersOf(polygonsOf(sectionOf(lookup, result).polygon));
  const level = (from, to, share, axis) => from[axis] + (to[axis] - from[axis]) * share;
  const shareBetween = (value, low, high) => (value - low) / (high - low);
  const [x, y] = [east / MILE_FEET, north / MILE_FEET];
  const eastward = shareBetween(lon, level(SW, NW, y, 'lon'), level(SE, NE, y, 'lon'));
  const northward = shareBetween(lat, level(SW, SE, x, 'lat'), level(NW, NE, x, 'lat'));
  return MILE_FEET * Math.hypot(eastward - x, northward - y);
}
