// A line is the positions along one side of some land, from west to east or from south to north.
import { boundsOf, cornerPositions, METRES_PER_FOOT, metresPerDegree } from '#plss';

/** `axis` is the coordinate that a side bounds, and `outward` its sign away from the land. */
export const SIDES = {
  N: { axis: 1, outward: 1, opposite: 'S' },
  S: { axis: 1, outward: -1, opposite: 'N' },
  E: { axis: 0, outward: 1, opposite: 'W' },
  W: { axis: 0, outward: -1, opposite: 'E' },
};

const STEEPEST_SLOPE = 0.15;
const LEAST_SHARE_OF_WIDTH = 0.15;
// Land may reach this far beyond a side, as it does where a section line has a jog.
const OVERHANG = { metres: 60, shareOfDepth: 0.1 };
const SHORTEST_EDGE_M = 0.5;

/** Metres in a degree, by axis. */
export function metresByAxis(lat) {
  const scale = metresPerDegree(lat);
  return [scale.lon, scale.lat];
}

/** A line's coordinate on `axis`, level with a position. Beyond its ends it runs straight on. */
export function levelWith(line, axis, position) {
  const along = 1 - axis;
  const at = position[along];
  let from = line[0];
  let to = line[line.length - 1];
  if (at > from[along] && at < to[along]) {
    let index = 1;
    while (line[index][along] < at) index += 1;
    from = line[index - 1];
    to = line[index];
  }
  return from[axis] + ((to[axis] - from[axis]) * (at - from[along])) / (to[along] - from[along]);
}

/** The unbroken runs of a ring's edges that face one way. */
function runsFacing(ring, { axis, outward }, metres) {
  const along = 1 - axis;
  // An outer ring runs anticlockwise: north on its east side, and west on its north side.
  const forward = axis === 0 ? outward : -outward;
  const runs = [[]];
  for (let index = 1; index < ring.length; index += 1) {
    const [from, to] = [ring[index - 1], ring[index]];
    const run = forward * (to[along] - from[along]) * metres[along];
    const drift = Math.abs(to[axis] - from[axis]) * metres[axis];
    if (Math.abs(run) + drift < SHORTEST_EDGE_M) continue;
    if (drift > run * STEEPEST_SLOPE) runs.push([]);
    else runs.at(-1).push(...(runs.at(-1).length > 0 ? [to] : [from, to]));
  }
  // The ring may start in the middle of a side.
  if (runs.length > 1) runs[0] = [...runs.pop().slice(0, runs[0][0] && -1), ...runs[0]];
  return runs.filter((run) => run.length > 1).map((run) => (forward > 0 ? run : run.reverse()));
}

/** The line that bounds land on one side, or null where a river or a slant does. */
export function sideLine(polygons, side) {
  const { axis, outward } = SIDES[side];
  const along = 1 - axis;
  const bounds = boundsOf(polygons);
  const metres = metresByAxis(bounds[1]);
  const depth = bounds[axis + 2] - bounds[axis];
  const overhang = Math.min(OVERHANG.metres / metres[axis], OVERHANG.shareOfDepth * depth);
  const lengthOf = (line) => line.at(-1)[along] - line[0][along];
  const isOutermost = (line) =>
    polygons.every(([ring]) =>
      ring.every((vertex) => outward * (vertex[axis] - levelWith(line, axis, vertex)) < overhang),
    );
  return (
    polygons
      .flatMap(([ring]) => runsFacing(ring, SIDES[side], metres))
      .filter((line) => lengthOf(line) > LEAST_SHARE_OF_WIDTH * (bounds[along + 2] - bounds[along]))
      .sort((a, b) => lengthOf(b) - lengthOf(a))
      .find(isOutermost) ?? null
  );
}

/** A ring's vertices from one corner to the next, if every edge between them faces that side. */
function sideBetween(ring, first, last, { axis, outward }, metres) {
  const along = 1 - axis;
  const forward = axis === 0 ? outward : -outward;
  const line = [first];
  for (let index = ring.indexOf(first), from = first; from !== last;) {
    index = (index + 1) % (ring.length - 1);
    const to = ring[index];
    const drift = Math.abs(to[axis] - from[axis]) * metres[axis];
    if (drift > forward * (to[along] - from[along]) * metres[along] * STEEPEST_SLOPE) return null;
    line.push(to);
    from = to;
  }
  if (line.length < 2) return null;
  return forward > 0 ? line : line.reverse();
}

/** All four lines at once, by side, for land that they alone bound; otherwise null. */
export function fourSides(polygons) {
  if (polygons.length > 1) return null;
  const [ring] = polygons[0];
  const metres = metresByAxis(ring[0][1]);
  const { NE, NW, SE, SW } = cornerPositions(polygons);
  const S = sideBetween(ring, SW, SE, SIDES.S, metres);
  const E = sideBetween(ring, SE, NE, SIDES.E, metres);
  const N = sideBetween(ring, NE, NW, SIDES.N, metres);
  const W = sideBetween(ring, NW, SW, SIDES.W, metres);
  return N && S && E && W && { N, S, E, W };
}

/** The line on one side of land, or else a true north or east one through its furthest point. */
export function boundingLine(polygons, side) {
  const [west, south, east, north] = boundsOf(polygons);
  const [SW, SE, NE, NW] = [[west, south], [east, south], [east, north], [west, north]]; // prettier-ignore
  return sideLine(polygons, side) ?? { N: [NW, NE], S: [SW, SE], E: [SE, NE], W: [SW, NW] }[side];
}

/** The position that lies each call's `feet` inside its `line`, on the side `from`. */
export function positionByCalls(start, calls) {
  const metres = metresByAxis(start[1]);
  const position = [...start];
  // The lines are not quite square, so each call shifts the other a little; three rounds settle them.
  for (const { feet, from, line } of [...calls, ...calls, ...calls]) {
    const { axis, outward } = SIDES[from];
    const inset = (feet * METRES_PER_FOOT) / metres[axis];
    position[axis] = levelWith(line, axis, position) - outward * inset;
  }
  return position;
}

/** How many feet inside the `line` on the side `from` a position lies. */
export function feetInside(line, from, position, metres) {
  const { axis, outward } = SIDES[from];
  const degrees = outward * (levelWith(line, axis, position) - position[axis]);
  return (degrees * metres[axis]) / METRES_PER_FOOT;
}
