import { METRES_PER_MILE } from '#plss';

const HALF_MILE_M = METRES_PER_MILE / 2;
// How far from its expected place a vertex may lie and still be that corner. Rings also carry
// neighbours' corners and map-sheet joins, so only a side that shows the survey's pattern gets the wide reach.
const WIDE_REACH_M = 170;
const QUARTER_REACH_M = 60;
const SIXTEENTH_REACH_M = 12;

export const between = (from, to, share) => [
  from[0] + (to[0] - from[0]) * share,
  from[1] + (to[1] - from[1]) * share,
];

/** The vertices that lie along a side, each with its distance from the start. */
function stationsAlong(start, end, vertices, scale) {
  const runX = (end[0] - start[0]) * scale.lon;
  const runY = (end[1] - start[1]) * scale.lat;
  const length = Math.sqrt(runX * runX + runY * runY);
  const stations = [];
  for (const position of vertices) {
    const x = (position[0] - start[0]) * scale.lon;
    const y = (position[1] - start[1]) * scale.lat;
    if (Math.abs(x * runY - y * runX) >= WIDE_REACH_M * length) continue;
    const along = (x * runX + y * runY) / length;
    if (along > 1 && along < length - 1) stations.push({ along, position });
  }
  return { stations, length };
}

/** The station nearest to a distance along the side, within `reach`, of those that `counts`. */
function nearestStation(stations, along, reach, counts) {
  let nearest;
  let nearestGap = Infinity;
  for (const station of stations) {
    const gap = Math.abs(station.along - along);
    if (gap > reach || gap >= nearestGap || (counts && !counts(station))) continue;
    nearest = station;
    nearestGap = gap;
  }
  return nearest;
}

/**
 * The five corners along one side: section, sixteenth, quarter, sixteenth, section. `start` is the
 * south or east end. On a `closing` side the first three forties are regular and the last takes the rest.
 */
export function sideCorners(start, end, vertices, { scale, closing }) {
  const { stations, length } = stationsAlong(start, end, vertices, scale);
  const hasStationAt = (along) => nearestStation(stations, along, SIXTEENTH_REACH_M);
  const expected = closing ? HALF_MILE_M : length / 2;

  const showsPattern = ({ along }) => hasStationAt(along / 2) || hasStationAt((along + length) / 2);
  const patterned = nearestStation(stations, expected, WIDE_REACH_M, showsPattern);
  const middle = patterned ?? nearestStation(stations, expected, QUARTER_REACH_M);
  const along = middle?.along ?? expected;
  const quarter = middle?.position ?? between(start, end, along / length);

  const reach = patterned ? WIDE_REACH_M : SIXTEENTH_REACH_M;
  const lastShare = closing ? Math.min(along / 2 / (length - along), 0.99) : 0.5;
  const first = nearestStation(stations, along / 2, reach);
  const last = nearestStation(stations, along + (length - along) * lastShare, reach);
  return [
    start,
    first?.position ?? between(start, quarter, 0.5),
    quarter,
    last?.position ?? between(quarter, end, lastShare),
    end,
  ];
}
