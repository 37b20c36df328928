import { containsPoint, partBox } from '#plss';
import { intersect } from './clip.js';
import { acresOf, roundPosition, roundTo } from './measure.js';
import { between } from './sideCorners.js';

const OVERSHOOT_DEGREES = 0.01;
const SLIVER_ACRES = 0.02;

/** The position at shares of the section's width and height, from its south-west corner. */
export function positionAt(lattice, eastward, northward) {
  const column = Math.min(Math.floor(eastward * 4), 3);
  const row = Math.min(Math.floor(northward * 4), 3);
  const across = eastward * 4 - column;
  return between(
    between(lattice[column][row], lattice[column + 1][row], across),
    between(lattice[column][row + 1], lattice[column + 1][row + 1], across),
    northward * 4 - row,
  );
}

/** The two ends of a span and the forty lines between them, at which a boundary may bend. */
const stopsOf = (low, high) => [
  low,
  ...[0.25, 0.5, 0.75].filter((stop) => stop > low && stop < high),
  high,
];

/** A box's outline. Sides on the section's edge may `overshoot` it, so that the real ring bounds the cut. */
function outlineOf(lattice, { west, south, east, north }, overshoot) {
  const side = (stops, positionOf, lonPush, latPush) => {
    const line = stops.map(positionOf);
    if (!overshoot) return line.slice(0, -1);
    if (!lonPush && !latPush) return line;
    const pushed = (at) => [at[0] + lonPush * overshoot, at[1] + latPush * overshoot];
    return [pushed(line[0]), pushed(line.at(-1))];
  };
  const [across, up] = [stopsOf(west, east), stopsOf(south, north)];
  const ring = [
    ...side(across, (x) => positionAt(lattice, x, south), 0, -(south === 0)),
    ...side(up, (y) => positionAt(lattice, east, y), +(east === 1), 0),
    ...side(across.reverse(), (x) => positionAt(lattice, x, north), 0, +(north === 1)),
    ...side(up.reverse(), (y) => positionAt(lattice, west, y), -(west === 0), 0),
  ];
  return [...ring, ring[0]];
}

/** The land inside a box of the section (see `partBox`); empty where a fractional section has none. */
export function cutBox({ lattice, polygons, isAllLattice }, box) {
  if (isAllLattice) {
    const ring = outlineOf(lattice, box, 0).map(([lon, lat]) => [roundTo(7, lon), roundTo(7, lat)]);
    return [[ring]];
  }
  return intersect(polygons, [[outlineOf(lattice, box, OVERSHOOT_DEGREES)]]).filter(
    (rings) => acresOf([rings]) > SLIVER_ACRES,
  );
}

const leftOf = (from, to, lon, lat) =>
  (to[0] - from[0]) * (lat - from[1]) - (to[1] - from[1]) * (lon - from[0]);

/** The quarter in which a point lies, given the ends of the two lines that divide its land. */
function quarterBetween(west, east, south, north, lon, lat) {
  const isWest = leftOf(south, north, lon, lat) > 0;
  if (leftOf(west, east, lon, lat) >= 0) return isWest ? 'NW' : 'NE';
  return isWest ? 'SW' : 'SE';
}

/** The forty in which a point lies, as parts, smallest first. */
export function fortyAt({ lattice }, lon, lat) {
  const quarterAround = (column, row, reach) =>
    quarterBetween(
      lattice[column - reach][row],
      lattice[column + reach][row],
      lattice[column][row - reach],
      lattice[column][row + reach],
      lon,
      lat,
    );
  const quarter = quarterAround(2, 2, 2);
  return [quarterAround(quarter[1] === 'W' ? 1 : 3, quarter[0] === 'S' ? 1 : 3, 1), quarter];
}

/** The ten acres of a forty in which a point lies, as parts. */
export function tenAt({ lattice }, forty, lon, lat) {
  const { west, south, east, north } = partBox(forty);
  const [x, y] = [(west + east) / 2, (south + north) / 2];
  const ends = [[west, y], [east, y], [x, south], [x, north]]; // prettier-ignore
  return [quarterBetween(...ends.map((end) => positionAt(lattice, ...end)), lon, lat), ...forty];
}

/** The section's line on one side, by its five corners. */
export function latticeLine({ lattice }, side) {
  if (side === 'W' || side === 'E') return lattice[side === 'W' ? 0 : 4];
  const row = side === 'S' ? 0 : 4;
  return [lattice[0][row], lattice[1][row], lattice[2][row], lattice[3][row], lattice[4][row]];
}

/** The lines between opposite quarter corners, as far as they are on the section or on a `part` of it. */
export function quarterLines({ lattice, polygons, isWhole }, part = polygons) {
  const lines = [
    [lattice[2][0], lattice[2][4]],
    [lattice[0][2], lattice[4][2]],
  ];
  const isAllOnLand = isWhole && part === polygons;
  return (isAllOnLand ? lines : lines.flatMap((line) => stretchesOn(part, ...line))).map((line) =>
    line.map(roundPosition),
  );
}

/** The stretches of a straight line that lie on land. */
function stretchesOn(polygons, start, end) {
  const shares = [0, 1];
  for (const ring of polygons.flat()) {
    for (let index = 1; index < ring.length; index += 1) {
      const [from, to] = [ring[index - 1], ring[index]];
      const [before, after] = [leftOf(from, to, ...start), leftOf(from, to, ...end)];
      const straddles = leftOf(start, end, ...from) > 0 !== leftOf(start, end, ...to) > 0;
      if (straddles && before * after < 0) shares.push(before / (before - after));
    }
  }
  const stops = shares.sort((a, b) => a - b).map((share) => between(start, end, share));
  return stops
    .slice(1)
    .map((stop, index) => [stops[index], stop])
    .filter(([from, to]) => containsPoint(polygons, ...between(from, to, 0.5)));
}
