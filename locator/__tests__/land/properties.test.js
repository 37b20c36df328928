import fc from 'fast-check';
import { containsPoint, distanceMetres, less, metresToEdge, SECTION, strip } from '#plss';
import { intersect, weld } from '../../src/geometry/clip.js';
import { acresOf, centerOf } from '../../src/geometry/measure.js';
import {
  anyAliquot,
  anyLand,
  anyOutline,
  anySide,
  anySize,
  draw,
  plat,
  polygonsThrough,
} from './plats.js';

const holds = (...property) => fc.assert(fc.property(...property), { seed: 10, numRuns: 300 });

function expectToMakeWhole(pieces, whole) {
  expect(acresOf(intersect(...pieces))).toBeLessThan(0.02);
  expect(Math.abs(acresOf(pieces[0]) + acresOf(pieces[1]) - acresOf(whole))).toBeLessThan(0.05);
  expect(weld(pieces)).toHaveLength(1);
}

test('a strip and its remainder make the whole', () => {
  expect.hasAssertions();
  holds(anyOutline, anySide, anySize, anyAliquot, (outline, side, size, land) => {
    const cut = strip(side, size, land);
    const [whole, ...pieces] = [land, cut, less(land, [cut])].map(
      (each) => draw(plat(outline), each).polygons,
    );
    expectToMakeWhole(pieces, whole);
    if (size.acres) expect(acresOf(pieces[0])).toBeCloseTo(size.acres, 1);
  });
});

test('so do shares from opposite sides', () => {
  holds(anyOutline, fc.constantFrom('NS', 'EW'), anyAliquot, (outline, [one, other], land) => {
    const [whole, ...pieces] = [
      land,
      strip(one, { share: 1 / 3 }, land),
      strip(other, { share: 2 / 3 }, land),
    ].map((each) => draw(plat(outline), each).polygons);
    expect(acresOf(intersect(...pieces))).toBeLessThan(0.05);
    expect(acresOf(pieces[0]) + acresOf(pieces[1])).toBeCloseTo(acresOf(whole), 1);
  });
});

test('a destination lies on its land or its edge', () => {
  const anyMark = fc.constantFrom('NE', 'NW', 'SE', 'SW', 'N', 'S', 'E', 'W', 'C');
  holds(anyOutline, anyLand, anyMark, (outline, land, corner) => {
    const { polygons, point, isExact } = draw(plat(outline), land, { point: { corner, of: land } });
    expect(isExact).toBe(true);
    for (const { lon, lat } of [point, centerOf(polygons)]) {
      expect(containsPoint(polygons, lon, lat) ? 0 : metresToEdge(polygons, lon, lat)).toBeLessThan(
        1,
      );
    }
  });
});

test("a point's footages lead back to it, in whole and short sections", () => {
  const anyShare = fc.integer({ min: 5, max: 95 }).map((percent) => percent / 100);
  const anyHeight = fc.constantFrom(1, 0.8, 0.5);
  holds(anyOutline, anyHeight, anyShare, anyShare, (outline, height, x, y) => {
    const division = plat(
      outline.map(([east, north]) => [east, north * height]),
      { section: 2 },
    );
    const [lon, lat] = polygonsThrough([[x * 5280, y * height * 5280]])[0][0][0];
    const { footage } = division.pointAt(lon, lat);
    expect(distanceMetres(draw(division, SECTION, { footage }).point, { lon, lat })).toBeLessThan(
      0.5,
    );
  });
});
