import { boundsOf, cornerPositions, METRES_PER_MILE, sectionCell } from '#plss';
import { acresOf } from './measure.js';

const SHORT_SIDE_M = 0.9 * METRES_PER_MILE;
const CARDINAL_SLOPE = Math.tan((4 * Math.PI) / 180);
const NEAR_BOUND_M = 120;
const LEAST_LINE_M = 20;
const [EAST_WEST, NORTH_SOUTH] = [0, 1];

/** What shows that the land's bound on one side is a section line, rather than a river or a state line. */
function boundEvidence(axis, bound, outward, { polygons, metres, hasNeighbourAt }) {
  const across = 1 - axis;
  let straightM = 0;
  let abuts = false;
  for (const [ring] of polygons) {
    for (let index = 1; index < ring.length; index += 1) {
      const [from, to] = [ring[index - 1], ring[index]];
      const run = Math.abs(to[across] - from[across]) * metres[across];
      const drift = Math.abs(to[axis] - from[axis]) * metres[axis];
      const facesOut = Math.sign(to[across] - from[across]) === (axis === 0 ? outward : -outward);
      const isNear = Math.abs(from[axis] - bound) * metres[axis] < NEAR_BOUND_M;
      if (!facesOut || !isNear || run < LEAST_LINE_M || drift > run * CARDINAL_SLOPE) continue;
      straightM += run;
      const beyond = [(from[0] + to[0]) / 2, (from[1] + to[1]) / 2];
      beyond[axis] += (outward * LEAST_LINE_M) / metres[axis];
      abuts ||= hasNeighbourAt(beyond[0], beyond[1]);
    }
  }
  return { straightM, abuts };
}

/** Which bound of a short section its forties are measured from: 'low', 'high', 'both', or null if nothing tells. */
function measuredFrom(axis, low, high, land) {
  const lowSide = boundEvidence(axis, low, -1, land);
  const highSide = boundEvidence(axis, high, 1, land);
  if (lowSide.abuts !== highSide.abuts) return lowSide.abuts ? 'low' : 'high';
  if (!lowSide.abuts && lowSide.straightM > 2 * highSide.straightM) return 'low';
  if (!lowSide.abuts && highSide.straightM > 2 * lowSide.straightM) return 'high';
  if (lowSide.straightM === 0) return null;

  // On a township's edge the shortfall goes to the outside.
  const cell = sectionCell(land.section);
  const place = axis === EAST_WEST ? cell.column : cell.row;
  if (land.section <= 36 && place === 0) return 'high';
  if (land.section <= 36 && place === 5) return 'low';
  return lowSide.abuts ? 'both' : null;
}

/** The low and high section lines on one axis, and whether the land falls short of them. */
function wholeSpan(axis, bounds, land) {
  const low = bounds[axis];
  const high = bounds[axis + 2];
  const mile = METRES_PER_MILE / land.metres[axis];
  if ((high - low) * land.metres[axis] >= SHORT_SIDE_M) return { low, high, isShort: false };

  const [forty] = land.forties;
  if (forty) {
    const share = axis === EAST_WEST ? forty.box.west : forty.box.south;
    const start = boundsOf(forty.polygons)[axis] - share * mile;
    return { low: start, high: start + mile, isShort: true };
  }
  const anchor = measuredFrom(axis, low, high, land);
  if (anchor === 'low') return { low, high: low + mile, isShort: true };
  if (anchor === 'high') return { low: high - mile, high, isShort: true };
  return anchor && { low, high, isShort: false, isNarrow: true };
}

function isFourSided(polygons, { NE, NW, SE, SW }, metres) {
  const runs = (from, to, axis) =>
    Math.abs(to[1 - axis] - from[1 - axis]) * metres[1 - axis] <
    0.15 * Math.abs(to[axis] - from[axis]) * metres[axis];
  return (
    runs(SW, SE, EAST_WEST) &&
    runs(NW, NE, EAST_WEST) &&
    runs(SW, NW, NORTH_SOUTH) &&
    runs(SE, NE, NORTH_SOUTH) &&
    Math.abs(acresOf(polygons) / acresOf([[[SW, SE, NE, NW, SW]]]) - 1) < 0.1
  );
}

/**
 * The corners that a section would have if no river or boundary cut it, and whether one does.
 * Null when too little of its lines survives to tell.
 */
export function wholeSquare(land) {
  const { polygons, sides, metres } = land;
  const bounds = boundsOf(polygons);
  const x = wholeSpan(EAST_WEST, bounds, land);
  const y = wholeSpan(NORTH_SOUTH, bounds, land);
  if (!x || !y) return null;

  const own = sides
    ? { NE: sides.E.at(-1), NW: sides.N[0], SE: sides.E[0], SW: sides.S[0] }
    : cornerPositions(polygons);
  if (!x.isShort && !y.isShort && (sides || isFourSided(polygons, own, metres))) {
    return { corners: own, isFractional: false, isWhole: !x.isNarrow && !y.isNarrow };
  }

  const ideal = {
    NE: [x.high, y.high],
    NW: [x.low, y.high],
    SE: [x.high, y.low],
    SW: [x.low, y.low],
  };
  const survives = (name) =>
    Math.hypot(...[0, 1].map((axis) => (own[name][axis] - ideal[name][axis]) * metres[axis])) <
    NEAR_BOUND_M;
  const cornerAt = (name) => (survives(name) ? own[name] : ideal[name]);
  return {
    corners: { NE: cornerAt('NE'), NW: cornerAt('NW'), SE: cornerAt('SE'), SW: cornerAt('SW') },
    isFractional: true,
    isWhole: false,
  };
}
