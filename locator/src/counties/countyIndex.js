import Flatbush from 'flatbush';
import { boundsOf, containsPoint, metresToEdge, padBounds } from '#plss';
import { intersect } from '../geometry/clip.js';
import { acresOf } from '../geometry/measure.js';

const SLIVER_SHARE = 0.02;

function indexBoxes(boxes) {
  const index = new Flatbush(boxes.length);
  for (const box of boxes) index.add(box[0], box[1], box[2], box[3]);
  index.finish();
  return index;
}

/** Whether the box of any edge touches the bounds. */
function hasEdgeIn(polygons, [west, south, east, north]) {
  const touches = (a, b) =>
    (a[0] >= west || b[0] >= west) &&
    (a[0] <= east || b[0] <= east) &&
    (a[1] >= south || b[1] >= south) &&
    (a[1] <= north || b[1] <= north);
  return polygons.some((rings) =>
    rings.some((ring) => ring.some((to, index) => index > 0 && touches(ring[index - 1], to))),
  );
}

/**
 * Finds counties, each `{state, name, polygons}`. Only `isFine` boundaries, the Census's, can say
 * that land straddles a line. They come with `bounds`, and most are never decoded.
 */
export function createCountyIndex(counties, { isFine }) {
  const boxes = indexBoxes(counties.map((county) => county.bounds ?? boundsOf(county.polygons)));

  const inBounds = (bounds) =>
    boxes.search(bounds[0], bounds[1], bounds[2], bounds[3]).map((found) => counties[found]);

  const at = (lon, lat) =>
    inBounds([lon, lat, lon, lat]).find(({ polygons }) => containsPoint(polygons, lon, lat));

  const metresTo = (county, { lon, lat }) =>
    containsPoint(county.polygons, lon, lat) ? 0 : metresToEdge(county.polygons, lon, lat);

  /** The counties within a distance of a point, nearest first. */
  const near = (point, metres) =>
    inBounds(padBounds([point.lon, point.lat, point.lon, point.lat], metres))
      .map((county) => ({ county, distance: metresTo(county, point) }))
      .filter(({ distance }) => distance <= metres)
      .sort((a, b) => a.distance - b.distance)
      .map(({ county }) => county);

  function sharing(polygons, center, states) {
    const bounds = boundsOf(polygons);
    const candidates = inBounds(bounds).filter(({ state }) => states.includes(state));
    if (candidates.length < 2) return candidates;
    if (!candidates.some((county) => hasEdgeIn(county.polygons, bounds))) return [];
    return candidates
      .map((county) => ({ county, acres: acresOf(intersect(polygons, county.polygons)) }))
      .filter(({ acres }) => acres >= SLIVER_SHARE * center.acres)
      .sort((a, b) => b.acres - a.acres)
      .map(({ county }) => county);
  }

  /** The counties of land that is known to lie in `states`, largest share first. */
  function of(polygons, center, states) {
    const shares = isFine ? sharing(polygons, center, states) : [];
    if (shares.length > 0) return shares;
    const county = at(center.lon, center.lat);
    if (county && states.includes(county.state)) return [county];
    // Boundaries are generalised, so land on a state line can fall just outside its own state.
    return near(center, 20_000)
      .filter(({ state }) => states.includes(state))
      .slice(0, 1);
  }

  return { isFine, inBounds, at, near, of };
}
