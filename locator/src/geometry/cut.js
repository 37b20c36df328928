import { METRES_PER_FOOT } from '#plss';
import { intersect } from './clip.js';
import { acresOf } from './measure.js';
import { between } from './sideCorners.js';

const OVERSHOOT_DEGREES = 0.01;
const SLIVER_ACRES = 0.02;

/** The position at shares of the section's width and height, from its south-west corner. */
function positionAt(lattice, eastward, northward) {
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

/** A box's outline. Sides on the section's edge overshoot it, so that the real ring bounds the cut. */
function outlineOf(lattice, { west, south, east, north }) {
  const side = (stops, positionOf, lonPush, latPush) => {
    const line = stops.map(positionOf);
    if (!lonPush && !latPush) return line;
    const pushed = (at) => [
      at[0] + lonPush * OVERSHOOT_DEGREES,
      at[1] + latPush * OVERSHOOT_DEGREES,
    ];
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
export const cutBox = ({ lattice, polygons }, box) =>
  intersect(polygons, [[outlineOf(lattice, box)]]).filter(
    (rings) => acresOf([rings]) > SLIVER_ACRES,
  );

/** The forty in which a point lies, as parts, smallest first. */
export function fortyAt({ lattice }, lon, lat) {
  const leftOf = (from, to) =>
    (to[0] - from[0]) * (lat - from[1]) - (to[1] - from[1]) * (lon - from[0]);
  const quarterAround = (column, row, reach) => {
    const isNorth = leftOf(lattice[column - reach][row], lattice[column + reach][row]) >= 0;
    const isWest = leftOf(lattice[column][row - reach], lattice[column][row + reach]) > 0;
    return (isNorth ? 'N' : 'S') + (isWest ? 'W' : 'E');
  };
  const quarter = quarterAround(2, 2, 2);
  return [quarterAround(quarter[1] === 'W' ? 1 : 3, quarter[0] === 'S' ? 1 : 3, 1), quarter];
}

/** A side's position on one axis, level with a point on the other. */
function levelWith(side, axis, position) {
  const across = 1 - axis;
  let index = 1;
  while (index < 4 && side[index][across] < position[across]) index += 1;
  const [from, to] = [side[index - 1], side[index]];
  return between(from, to, (position[across] - from[across]) / (to[across] - from[across]))[axis];
}

/** The `[lon, lat]` of a footage call such as 1350 feet from the north line, 1280 from the west. */
export function calledPosition({ lattice, scale }, footage) {
  const lines = {
    N: { side: lattice.map((column) => column[4]), axis: 1, degreesPerMetre: -1 / scale.lat },
    S: { side: lattice.map((column) => column[0]), axis: 1, degreesPerMetre: 1 / scale.lat },
    E: { side: lattice[4], axis: 0, degreesPerMetre: -1 / scale.lon },
    W: { side: lattice[0], axis: 0, degreesPerMetre: 1 / scale.lon },
  };
  const position = [...lattice[2][2]];
  // The lines are not quite square, so each call shifts the other a little; three rounds settle them.
  for (const { feet, from } of [...footage, ...footage, ...footage]) {
    const { side, axis, degreesPerMetre } = lines[from];
    position[axis] = levelWith(side, axis, position) + feet * METRES_PER_FOOT * degreesPerMetre;
  }
  return position;
}
