// The area that two shapes share, without making their intersection: clipping a detailed county
// costs as much as fifty lookups. A shape is the signed sum of the trapezoids under its edges, so
// the shared area is the signed sum of what each pair of trapezoids shares.
import { boundsOf } from '#plss';

function addEdges(edges, line) {
  for (let index = 1; index < line.length; index += 1) {
    edges.push(line[index - 1][0], line[index - 1][1], line[index][0], line[index][1]);
  }
}

/** Four numbers an edge: the longitude and latitude of its start, then of its end. */
export function edgesOf(polygons) {
  const edges = [];
  for (const rings of polygons) {
    for (const ring of rings) addEdges(edges, ring);
  }
  return edges;
}

const EDGES_PER_CHAIN = 12;

/**
 * A detailed shape as short chains of edges, for `edgesFor`: each one's `positions`, and in
 * `outlines` its box and then the edge from its start to its end.
 */
export function chainsOf(polygons) {
  const positions = polygons
    .flat()
    .flatMap((ring) =>
      Array.from({ length: Math.ceil((ring.length - 1) / EDGES_PER_CHAIN) }, (_, chain) =>
        ring.slice(chain * EDGES_PER_CHAIN, (chain + 1) * EDGES_PER_CHAIN + 1),
      ),
    );
  const outlines = positions.flatMap((chain) => [
    ...boundsOf([[chain]]),
    ...chain[0],
    ...chain.at(-1),
  ]);
  return { positions, outlines: new Float64Array(outlines) };
}

/**
 * As few edges as give the same `sharedArea` within `bounds`. A chain that passes north of them
 * counts as one straight edge, and one that passes on another side not at all.
 */
export function edgesFor({ positions, outlines }, bounds) {
  const edges = [];
  for (let at = 0; at < outlines.length; at += 8) {
    if (outlines[at] > bounds[2] || outlines[at + 2] < bounds[0]) continue;
    if (outlines[at + 1] > bounds[3]) {
      edges.push(outlines[at + 4], outlines[at + 5], outlines[at + 6], outlines[at + 7]);
    } else if (outlines[at + 3] >= bounds[1]) addEdges(edges, positions[at / 8]);
  }
  return edges;
}

const latitudeOn = (edges, at, lon) =>
  edges[at + 1] +
  ((lon - edges[at]) * (edges[at + 3] - edges[at + 1])) / (edges[at + 2] - edges[at]);

/** How far one edge lies above another, summed from `west` to `east`, where it does. */
function areaAbove(westGap, eastGap, width) {
  if (westGap <= 0 && eastGap <= 0) return 0;
  if (westGap >= 0 && eastGap >= 0) return (width * (westGap + eastGap)) / 2;
  return (width * Math.max(westGap, eastGap) ** 2) / (2 * Math.abs(westGap - eastGap));
}

/** In square degrees. */
export function areaOf(edges) {
  let twiceArea = 0;
  for (let at = 0; at < edges.length; at += 4) {
    twiceArea += (edges[at + 2] - edges[at]) * (edges[at + 1] + edges[at + 3] - 2 * edges[1]);
  }
  return Math.abs(twiceArea) / 2;
}

/** In square degrees. Holes must run against their outer rings. `bounds` are those of `small`. */
export function sharedArea(large, small, bounds) {
  let area = 0;
  for (let one = 0; one < large.length; one += 4) {
    const runsEast = large[one] < large[one + 2];
    const oneWest = large[runsEast ? one : one + 2];
    const oneEast = large[runsEast ? one + 2 : one];
    if (oneEast <= bounds[0] || oneWest >= bounds[2]) continue;
    for (let other = 0; other < small.length; other += 4) {
      const alsoRunsEast = small[other] < small[other + 2];
      const otherWest = small[alsoRunsEast ? other : other + 2];
      const otherEast = small[alsoRunsEast ? other + 2 : other];
      const west = oneWest > otherWest ? oneWest : otherWest;
      const east = oneEast < otherEast ? oneEast : otherEast;
      if (west >= east) continue;
      // Two trapezoids share one of them less what lies above the other. The first terms sum to
      // nothing around a closed ring.
      const above = areaAbove(
        latitudeOn(large, one, west) - latitudeOn(small, other, west),
        latitudeOn(large, one, east) - latitudeOn(small, other, east),
        east - west,
      );
      area += runsEast === alsoRunsEast ? above : -above;
    }
  }
  return Math.abs(area);
}
