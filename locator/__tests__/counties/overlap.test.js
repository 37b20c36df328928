import fc from 'fast-check';
import { boundsOf } from '#plss';
import { areaOf, chainsOf, edgesFor, edgesOf, sharedArea } from '../../src/counties/overlap.js';
import { intersect } from '../../src/geometry/clip.js';
import { acresOf } from '../../src/geometry/measure.js';

/** A ring whose vertices lie at these distances around a centre, so that it may be concave. */
function star([lon, lat], radii) {
  const ring = radii.map((radius, index) => {
    const angle = (2 * Math.PI * index) / radii.length;
    return [lon + radius * Math.cos(angle), lat + radius * Math.sin(angle)];
  });
  return [...ring, ring[0]];
}

const step = (min, max) => fc.integer({ min, max }).map((steps) => steps / 1000);
const shape = fc
  .tuple(
    step(-9, 9),
    step(-9, 9),
    fc.array(step(4, 12), { minLength: 4, maxLength: 20 }),
    fc.boolean(),
  )
  .map(([east, north, radii, hasHole]) => {
    const center = [-98 + east, 39 + north];
    const holes = hasHole ? [star(center, [0.002, 0.002, 0.002, 0.002]).reverse()] : [];
    return [[star(center, radii), ...holes]];
  });

test('the shared area is that of the intersection, whichever way the county is wound', () => {
  const isSame = fc.property(shape, shape, fc.boolean(), (county, land, isReversed) => {
    const wound = isReversed ? [county[0].map((ring) => [...ring].reverse())] : county;
    const shared = sharedArea(edgesOf(wound), edgesOf(land), boundsOf(land));
    const expected = acresOf(intersect(land, county)) / acresOf(land);
    expect(shared / areaOf(edgesOf(land))).toBeCloseTo(expected, 3);
  });
  fc.assert(isSame, { seed: 14, numRuns: 300 });
});

test("a county's chains share the same area with land as all of its edges", () => {
  const county = fc.array(step(60, 100), { minLength: 30, maxLength: 200 });
  const isSame = fc.property(county, shape, step(-99, 99), step(-99, 99), (radii, land, x, y) => {
    const polygons = [[star([-98 + x, 39 + y], radii)]];
    const bounds = boundsOf(land);
    const shareBy = (edges) => sharedArea(edges, edgesOf(land), bounds) / areaOf(edgesOf(land));
    expect(shareBy(edgesFor(chainsOf(polygons), bounds))).toBeCloseTo(
      shareBy(edgesOf(polygons)),
      8,
    );
  });
  fc.assert(isSame, { seed: 15, numRuns: 500 });
});
