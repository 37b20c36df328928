import { metresPerDegree } from './geodesy.js';

/** The vertices that lie furthest to the NE, NW, SE and SW, as `{NE: [lon, lat], …}`. */
export function cornerPositions(polygons) {
  const first = polygons[0][0][0];
  const scale = metresPerDegree(first[1]);
  const aspect = scale.lon / scale.lat;
  let NE = first;
  let NW = first;
  let SE = first;
  let SW = first;
  for (const rings of polygons) {
    for (const vertex of rings[0]) {
      const lon = vertex[0];
      const lat = vertex[1];
      if (lat - NE[1] > (NE[0] - lon) * aspect) NE = vertex;
      if (lat - NW[1] > (lon - NW[0]) * aspect) NW = vertex;
      if (SE[1] - lat > (SE[0] - lon) * aspect) SE = vertex;
      if (SW[1] - lat > (lon - SW[0]) * aspect) SW = vertex;
    }
  }
  return { NE, NW, SE, SW };
}

/** The same corners as `{NE: {lat, lon}, …}`. */
export const cornersOf = (polygons) =>
  Object.fromEntries(
    Object.entries(cornerPositions(polygons)).map(([name, [lon, lat]]) => [name, { lat, lon }]),
  );
