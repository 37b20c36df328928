import { boundsOf, makeTract } from '@land-locator/plss';
import { sketchOfResult } from '../../src/utils/sectionSketch';
import { KANSAS_QUARTER, KANSAS_SECTION } from '../support/sections';

const closeTo = (numbers) => numbers.map((number) => expect.closeTo(number));

test('a point is dotted where it lies in its quarter', () => {
  const point = { lat: KANSAS_QUARTER.centerLat, lon: KANSAS_QUARTER.centerLon };
  expect(sketchOfResult({ ...KANSAS_QUARTER, point }).point).toEqual(closeTo([0.75, 0.75]));
});

test('an odd lot is shaded where its outline lies, and nowhere without its section’s', () => {
  const lot = { ...KANSAS_QUARTER, tract: makeTract({ section: 14, lots: [9] }) };
  expect(sketchOfResult(lot).polygons).toEqual([]);

  const { polygons } = sketchOfResult(lot, [KANSAS_SECTION.polygon.coordinates]);
  expect(boundsOf(polygons)).toEqual(closeTo([0.5, 0.5, 1, 1]));
});
