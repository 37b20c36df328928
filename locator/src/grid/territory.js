import { containsPoint, metresPerDegree } from '#plss';
import { intersect, subtract } from '../geometry/clip.js';
import { TERRITORIES } from './territories.js';

// An edge that runs north or east, give or take the outline's rounding, is a surveyed line.
const STRAIGHT = { shortestM: 2500, roundingM: 320, slope: 0.015 };

function edgeBetween([lon, lat], to) {
  const scale = metresPerDegree((lat + to[1]) / 2);
  const east = (to[0] - lon) * scale.lon;
  const north = (to[1] - lat) * scale.lat;
  const length = Math.hypot(east, north);
  const drift = Math.min(Math.abs(east), Math.abs(north));
  const isStraight =
    length > STRAIGHT.shortestM && drift < STRAIGHT.roundingM + STRAIGHT.slope * length;
  return { lon, lat, scale, east, north, length, kind: isStraight ? 'straight' : 'winding' };
}

function distanceToEdge(edge, lon, lat) {
  const east = (lon - edge.lon) * edge.scale.lon;
  const north = (lat - edge.lat) * edge.scale.lat;
  const along = Math.min(
    Math.max((east * edge.east + north * edge.north) / edge.length ** 2, 0),
    1,
  );
  return Math.sqrt((east - along * edge.east) ** 2 + (north - along * edge.north) ** 2);
}

function boundary(polygons, keepsInside) {
  const edges = polygons
    .flat()
    .flatMap((ring) => ring.slice(1).map((to, index) => edgeBetween(ring[index], to)))
    .filter(({ length }) => length > 0);
  const holds = (lon, lat) => containsPoint(polygons, lon, lat) === keepsInside;
  function depthAt(lon, lat, slack) {
    const side = holds(lon, lat) ? 1 : -1;
    let nearest = Infinity;
    for (const edge of edges) {
      nearest = Math.min(nearest, distanceToEdge(edge, lon, lat) + side * slack[edge.kind]);
    }
    return side * nearest;
  }
  const clip = (land) => (keepsInside ? intersect : subtract)(land, polygons);
  return { holds, depthAt, clip };
}

// The outlines cut the bends off rivers.
const OUTLINE_DOUBT = { straight: -200, winding: -2000 };

export const NO_SLACK = { straight: 0, winding: 0 };

/** Tests of position against one entry of territories.js. */
export function territoryNamed(name, stateOutlines) {
  const {
    state,
    inside = [],
    outside = [],
    south = -Infinity,
    north = Infinity,
  } = TERRITORIES[name];
  const closed = (ring) => [[[...ring, ring[0]]]];
  const boundaries = [
    boundary(stateOutlines[state], true),
    ...inside.map((ring) => boundary(closed(ring), true)),
    ...outside.map((ring) => boundary(closed(ring), false)),
  ];
  return {
    name,
    state,
    allowsTownshipRow: (v) => v >= south && v < north,
    holds: (lon, lat) => boundaries.every(({ holds }) => holds(lon, lat)),
    /** The part of some land that it holds. */
    clip: (polygons) => boundaries.reduce((land, { clip }) => clip(land), polygons),
    /** Whether a point is outside the state, or so near its line that the coarse outline cannot tell. */
    mayBeBeyondState: (lon, lat) => boundaries[0].depthAt(lon, lat, OUTLINE_DOUBT) < 0,
    /** Metres inside (negative outside), with each kind of edge moved outwards by its slack. */
    depthAt: (lon, lat, slack) =>
      Math.min(...boundaries.map(({ depthAt }) => depthAt(lon, lat, slack))),
  };
}
