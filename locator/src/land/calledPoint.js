import {
  containsPoint,
  cornerPositions,
  describeLots,
  describeParts,
  invalidQuery,
  METRES_PER_FOOT,
  metresToEdge,
  partBox,
  SECTION,
} from '#plss';
import { positionAt } from '../geometry/cut.js';
import { boundingLine, metresByAxis, positionByCalls, sideLine, SIDES } from '../geometry/lines.js';
import { centerOf, roundPosition } from '../geometry/measure.js';
import { between } from '../geometry/sideCorners.js';

const ON_THE_LINE_M = 15;

export const isOnOrIn = (polygons, lon, lat, slackM = 0) =>
  containsPoint(polygons, lon, lat) || metresToEdge(polygons, lon, lat) < ON_THE_LINE_M + slackM;

const quoteCalls = (footage) =>
  `"${footage.map(({ feet, from }) => `${feet} F${from}L`).join(' ')}"`;

/** A line of the section: the one that is there, or else where the survey would have run it. */
function sectionLine(draft, side) {
  const line = draft.division.lineOn(side);
  if (line) return line;
  draft.notices.add(
    'This section is fractional; the point is measured from a line that is restored',
  );
  return draft.division.restoredLineOn(side);
}

const lineOf = (draft, of, polygons, side) =>
  of.type === 'section' ? sectionLine(draft, side) : boundingLine(polygons, side);

function positionOfFootage(draft, { footage, of }, polygons) {
  const calls = footage.map((call) => ({ ...call, line: lineOf(draft, of, polygons, call.from) }));
  if (calls.some(({ line }) => !line)) {
    throw invalidQuery(`${quoteCalls(footage)} cannot be measured in this irregular section`);
  }
  const position = positionByCalls(polygons[0][0][0], calls);
  if (!isOnOrIn(draft.division.section.polygons, ...position)) {
    throw invalidQuery(`${quoteCalls(footage)} falls outside the section; check the footages`);
  }
  return position;
}

const furthestVertex = (polygons, { axis, outward }) =>
  polygons
    .flatMap(([ring]) => ring)
    .reduce((best, vertex) => (outward * (vertex[axis] - best[axis]) > 0 ? vertex : best));

/** A corner, the middle of a side, or the centre. The survey's own need not be the geometric ones. */
function markOf({ frame }, { corner, of }, polygons) {
  if (corner.length === 2) return cornerPositions(polygons)[corner];
  if (frame && (of.type === 'section' || of.type === 'aliquot')) {
    const { west, south, east, north } = partBox(of.parts ?? []);
    const x = { W: west, E: east }[corner] ?? (west + east) / 2;
    const y = { S: south, N: north }[corner] ?? (south + north) / 2;
    const position = positionAt(frame.lattice, x, y);
    if (isOnOrIn(polygons, ...position)) return position;
  }
  if (corner === 'C') {
    const { lon, lat } = centerOf(polygons);
    return [lon, lat];
  }
  const line = sideLine(polygons, corner);
  if (!line) return furthestVertex(polygons, SIDES[corner]);
  return positionByCalls(between(line[0], line.at(-1), 0.5), [{ feet: 0, from: corner, line }]);
}

/** Offsets run along the lines that meet at the mark, so that one along a line stays on it. */
function positionOfCorner(draft, point, polygons) {
  const mark = markOf(draft.division, point, polygons);
  if (!point.offset) return mark;
  const feet = [point.offset.east ?? 0, point.offset.north ?? 0];
  const metres = metresByAxis(mark[1]);
  const start = mark.map(
    (degrees, axis) => degrees + (feet[axis] * METRES_PER_FOOT) / metres[axis],
  );
  const calls = [...point.corner.replace('C', '')].map((from) => ({
    from,
    feet: -SIDES[from].outward * feet[SIDES[from].axis],
    line: boundingLine(polygons, from),
  }));
  return positionByCalls(start, calls);
}

/** The `[lon, lat]` of a corner or footages, or null if the land that they start from is not fixed. */
function calledPosition(draft, point) {
  const { polygons, isExact } = draft.draw(point.of);
  if (!isExact || polygons.length === 0) return null;
  return roundPosition(
    (point.footage ? positionOfFootage : positionOfCorner)(draft, point, polygons),
  );
}

function nameOf({ parts, lots, land }) {
  if (land || parts.length + lots.length === 0) return 'this land';
  return parts.length > 0 ? `the ${describeParts(parts)}` : describeLots(lots);
}

/** Gives drawn land the `point` that its tract calls for by a corner or by footages, if it does. */
export function addCalledPoint(land, draft) {
  const { division, notices } = draft;
  const { footage, point: named } = land.tract;
  const call = footage ? { footage, of: SECTION } : named;
  if (!call?.of) return;
  const position = calledPosition(draft, call);
  if (!position) {
    notices.add('The point cannot be placed without the land that it is measured from');
    return;
  }

  const [lon, lat] = position;
  const isInSection = isOnOrIn(division.section.polygons, lon, lat);
  const point = isInSection ? division.pointAt(lon, lat) : { lat, lon, parts: [], lot: null };
  land.point = { ...point, called: true };
  // Surveyed lots can stand in an estimated section, whose lines the call is measured from.
  if (!division.isSurveyed) land.basis = 'estimated';
  if (!isOnOrIn(land.polygons, lon, lat)) {
    notices.add(
      `The ${call.corner ? 'point' : 'footage call'} falls outside ${nameOf(land.tract)}`,
    );
  }
}
