import { metresPerDegree } from './geodesy.js';
import { QUARTERS } from './layout.js';

/** The vertices that lie furthest to the NE, NW, SE and SW, as `{NE: {lat, lon}, …}`. */
export function cornersOf(polygons) {
  const vertices = polygons.flatMap(([outer]) => outer);
  const scale = metresPerDegree(vertices[0][1]);
  const furthestToward = (quarter) => {
    const north = quarter[0] === 'N' ? scale.lat : -scale.lat;
    const east = quarter[1] === 'E' ? scale.lon : -scale.lon;
    const reach = (vertex) => vertex[0] * east + vertex[1] * north;
    const [lon, lat] = vertices.reduce((best, next) => (reach(next) > reach(best) ? next : best));
    return { lat, lon };
  };
  return Object.fromEntries(QUARTERS.map((quarter) => [quarter, furthestToward(quarter)]));
}
