import { boundsOf, METRES_PER_FOOT } from '#plss';
import { intersect } from './clip.js';
import { boundingLine, levelWith, metresByAxis, SIDES } from './lines.js';
import { acresOf } from './measure.js';

const MARGIN_DEGREES = 0.001;
const CLOSE_ENOUGH_SHARE = 2e-5;
const MOST_TRIES = 30;

const positionOn = (axis, value, along) => (axis === 0 ? [value, along] : [along, value]);

/** Gives a function from a distance inside `line`, in degrees, to the land on the line's side of that. */
function cutterAlong(polygons, side, line) {
  const { axis, outward } = SIDES[side];
  const along = 1 - axis;
  const bounds = boundsOf(polygons);
  const [first, last] = [bounds[along] - MARGIN_DEGREES, bounds[along + 2] + MARGIN_DEGREES];
  const bends = line.map((position) => position[along]).filter((at) => at > first && at < last);
  const stops = [first, ...bends, last];
  const levels = stops.map((at) => levelWith(line, axis, positionOn(axis, 0, at)));
  const beyond = outward * (Math.max(...levels.map((level) => outward * level)) + MARGIN_DEGREES);
  return (inset) => {
    const ring = [
      ...stops.map((at, index) => positionOn(axis, levels[index] - outward * inset, at)),
      positionOn(axis, beyond, last),
      positionOn(axis, beyond, first),
    ];
    return intersect(polygons, [[ring]]);
  };
}

/** The strip of a width, whose inner edge follows the side's own bends. */
export function stripByFeet(polygons, side, feet) {
  const metres = metresByAxis(polygons[0][0][0][1])[SIDES[side].axis];
  const cut = cutterAlong(polygons, side, boundingLine(polygons, side));
  return cut((feet * METRES_PER_FOOT) / metres);
}

/** A straight line outside the land, at the mean bearing of the sides given. */
function meanLine(polygons, side, sides) {
  const { axis, outward } = SIDES[side];
  const along = 1 - axis;
  const slopes = sides.map((each) => {
    const line = boundingLine(polygons, each);
    return (line.at(-1)[axis] - line[0][axis]) / (line.at(-1)[along] - line[0][along]);
  });
  const slope = slopes.reduce((sum, each) => sum + each) / slopes.length;
  const vertices = polygons.flatMap(([ring]) => ring);
  const start = vertices[0][along];
  const reaches = vertices.map((at) => outward * (at[axis] - slope * (at[along] - start)));
  const furthest = Math.max(...reaches);
  return {
    line: [0, 1].map((step) => positionOn(axis, outward * furthest + slope * step, start + step)),
    depth: furthest - Math.min(...reaches),
  };
}

/** Closes in on the inset by false position, which needs one or two cuts for land with straight sides. */
function stripOfArea(polygons, side, sides, share) {
  if (share >= 1) return polygons;
  const { line, depth } = meanLine(polygons, side, sides);
  const cut = cutterAlong(polygons, side, line);
  const whole = acresOf(polygons);
  let low = { inset: 0, miss: -share };
  let high = { inset: depth, miss: 1 - share };
  for (let tries = 1; ; tries += 1) {
    // Halving every third try keeps a tapering shape from slowing it down.
    const step = tries % 3 === 0 ? 0.5 : low.miss / (low.miss - high.miss);
    const inset = low.inset + (high.inset - low.inset) * step;
    const strip = cut(inset);
    const miss = acresOf(strip) / whole - share;
    if (Math.abs(miss) < CLOSE_ENOUGH_SHARE || tries === MOST_TRIES) return strip;
    if (miss < 0) low = { inset, miss };
    else high = { inset, miss };
  }
}

/** The strip of an area, cut parallel to its side. */
export const stripByAcres = (polygons, side, acres) =>
  stripOfArea(polygons, side, [side], acres / acresOf(polygons));

/** A share of the area. Opposite shares are cut at one bearing, so that two halves make the whole. */
export const stripByShare = (polygons, side, share) =>
  stripOfArea(polygons, side, [side, SIDES[side].opposite], share);
