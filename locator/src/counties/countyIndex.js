import Flatbush from 'flatbush';
import { boundsOf, containsPoint, metresToEdge, padBounds } from '#plss';
import { areaOf, chainsOf, edgesFor, edgesOf, sharedArea } from './overlap.js';

const SLIVER_SHARE = 0.02;

function indexBoxes(boxes) {
  const index = new Flatbush(boxes.length);
  for (const box of boxes) index.add(box[0], box[1], box[2], box[3]);
  index.finish();
  return index;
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

  const chainsByCounty = new Map();
  function edgesNear(county, bounds) {
    if (!chainsByCounty.has(county)) chainsByCounty.set(county, chainsOf(county.polygons));
    return edgesFor(chainsByCounty.get(county), bounds);
  }

  function sharing(candidates, polygons, bounds) {
    const edges = edgesOf(polygons);
    const whole = areaOf(edges);
    const shares = [];
    for (const county of candidates) {
      const share = sharedArea(edgesNear(county, bounds), edges, bounds) / whole;
      if (share > 1 - SLIVER_SHARE) return [county];
      if (share >= SLIVER_SHARE) shares.push({ county, share });
    }
    return shares.sort((a, b) => b.share - a.share).map(({ county }) => county);
  }

  /** The counties of land that is known to lie in `states`, largest share first. */
  function of(polygons, center, states) {
    const { lon, lat } = center;
    const bounds = isFine ? boundsOf(polygons) : [lon, lat, lon, lat];
    const candidates = inBounds(bounds).filter(({ state }) => states.includes(state));
    if (candidates.length === 1) return candidates;
    const shares = isFine ? sharing(candidates, polygons, bounds) : [];
    if (shares.length > 0) return shares;
    const holder = candidates.find((county) => containsPoint(county.polygons, lon, lat));
    if (holder) return [holder];
    // Boundaries are generalised, so land on a state line can fall just outside its own state.
    return near(center, 20_000)
      .filter(({ state }) => states.includes(state))
      .slice(0, 1);
  }

  return { isFine, inBounds, at, near, of };
}
