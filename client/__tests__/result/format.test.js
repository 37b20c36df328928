import { distanceMetres, parseCoordinates, parseDescription } from '@land-locator/plss';
import fc from 'fast-check';
import {
  formatArea,
  formatBearing,
  formatCoordinates,
  formatDistance,
  formatCountyAndState,
  formatRadius,
  titleLines,
} from '../../src/utils/format';
import { KANSAS_QUARTER } from '../support/sections';

test.each([
  [0, 'mi', '0.00 mi'],
  [1609.344, 'mi', '1.00 mi'],
  [9994, 'km', '9.99 km'],
  [9996, 'km', '10.0 km'],
  [250_000, 'mi', '155.3 mi'],
])('%d m in %s is %s', (metres, units, text) => {
  expect(formatDistance(metres, units)).toBe(text);
});

test('a bearing just short of north is 0°, not 360°', () => {
  expect([359.6, 202.4].map(formatBearing)).toEqual(['0° N', '202° SSW']);
});

test('seconds carry into minutes and degrees', () => {
  expect(formatCoordinates({ lat: 38.9999999, lon: -97.5125 }, 'dms')).toBe(
    `39°00'00.00"N, 97°30'45.00"W`,
  );
});

test('copied coordinates paste back to the same place in either format', () => {
  const between = (min, max) => fc.double({ min, max, noNaN: true });
  const point = fc.record({ lat: between(34, 49), lon: between(-116, -90) });
  fc.assert(
    fc.property(point, fc.constantFrom('dec', 'dms'), (original, format) => {
      const pasted = parseCoordinates(formatCoordinates(original, format));
      expect(distanceMetres(original, pasted)).toBeLessThan(0.3);
    }),
    { seed: 14 },
  );
});

test('an error radius is rounded up', () => {
  expect([formatRadius(181, 'km'), formatRadius(400, 'mi')]).toEqual(['190 m', '1,320 ft']);
});

test('area and county leave out what does not apply', () => {
  expect(formatArea({ areaAcres: 640.8, basis: 'estimated' }, 'mi')).toBe('About 641 acres');
  expect(formatArea({ areaAcres: 640 }, 'km')).toBe('259 ha (640 acres)');
  expect(formatCountyAndState({ county: null, state: 'KS' })).toBe('Kansas');
});

test.each([
  [{ areaAcres: 160, extent: 'within' }, 'Up to 160 acres'],
  [{ areaAcres: 0.62 }, '0.62 acres'],
  [{ areaAcres: 1 }, '1 acre'],
  [{ areaAcres: 0 }, 'Under 0.01 acres'],
])('%j is %s', (result, text) => {
  expect(formatArea(result, 'mi')).toBe(text);
});

test('a title has the land over its township, or the whole description if there is no tract', () => {
  const { description } = KANSAS_QUARTER;
  const lines = ['NE¼ of Section 14', 'Township 12 South, Range 5 West, 6th P.M.'];
  expect(titleLines(KANSAS_QUARTER)).toEqual(lines);
  expect(titleLines({ description })).toEqual([description, '']);
});

test('a corner is not said to be the township’s', () => {
  const [tract] = parseDescription('NE corner of Sec 22 T154N R97W').tracts;
  expect(titleLines({ tract })).toEqual([
    'Section 22',
    'Township 154 North, Range 97 West, at the northeast corner of this land',
  ]);
});
