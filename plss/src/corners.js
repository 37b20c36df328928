import { metresPerDegree } from './geodesy.js';

/** The vertices that lie furthest to the NE, NW, SE and SW, as `{NE: {lat, lon}, …}`. */
export function cornersOf(polygons) {
  const first = polygons[0][0][0];
  const scale = metresPerDegree(first[1]);
  const furthestToward = (north, east) => {
    let best = first;
    for (const rings of polygons) {
      for (const vertex of rings[0]) {
        if ((vertex[0] - best[0]) * east + (vertex[1] - best[1]) * north > 0) best = vertex;
      }
    }
    return { lat: best[1], lon: best[0] };
  };
  return {
    NE: furthestToward(scale.lat, scale.lon),
    NW: furthestToward(scale.lat, -scale.lon),
    SE: furthestToward(-scale.lat, scale.lon),
    SW: furthestToward(-scale.lat, -scale.lon),
  };
}
