import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { legalWording, parseDescription } from '#plss';
import { measure } from '../../src/geometry/measure.js';
import { drawTract } from '../../src/land/drawTract.js';
import { feetOf, plat, SQUARE_MILE } from './plats.js';

// Each has the `acres` and centroid (`at`) that it draws, or words of the `doubt` that it raises.
const CASES = readFileSync(new URL('./traverses.jsonl', import.meta.url), 'utf8')
  .trim()
  .split('\n')
  .map((line) => JSON.parse(line));
const RADIANS = Math.PI / 180;

function drawText(text, corners = SQUARE_MILE) {
  const division = plat(corners);
  const { tracts } = parseDescription(text);
  expect(tracts).toHaveLength(1);
  const drawn = drawTract(division, tracts[0], () => division);
  return { ...drawn, extent: drawn.isExact ? 'exact' : 'within', wording: legalWording(tracts[0]) };
}

function expectLand({ extent, notices, polygons }, acres, [east, north]) {
  expect({ extent, notices }).toEqual({ extent: 'exact', notices: [] });
  const drawn = measure(polygons);
  const [foundEast, foundNorth] = feetOf(drawn);
  expect(drawn.acres / acres).toBeCloseTo(1, 2);
  expect(Math.hypot(foundEast - east, foundNorth - north)).toBeLessThan(10);
}

test.each(CASES.filter(({ acres }) => acres))('$text', ({ text, acres, at }) => {
  const drawn = drawText(text);
  expectLand(drawn, acres, at);
  expectLand(drawText(drawn.wording), acres, at);
});

test.each(CASES.filter(({ acres }) => !acres))('is not exact: $text', ({ text, doubt }) => {
  const { extent, notices } = drawText(text);
  expect(extent).toBe('within');
  expect(notices.join()).toContain(doubt);
});

const fromSouthwest = (courses) =>
  `A tract in Section 14, beginning at the southwest corner of said section; thence ${courses.join('; thence ')} to the point of beginning`;

test('a figure that misses by over 1% of its length is not exact', () => {
  const closingAfter = (feet) =>
    drawText(
      fromSouthwest(['north 500 feet', 'east 500 feet', 'south 500 feet', `west ${feet} feet`]),
    );
  expect(closingAfter(485)).toMatchObject({
    extent: 'exact',
    traverse: { misclosureFeet: expect.closeTo(15, 0) },
  });
  expect(closingAfter(475).extent).toBe('within');
});

test('a course along a survey line shows the rotation of all the bearings', () => {
  const courses = [
    "N 05°00' E along the west line of said section 660 feet",
    "S 85°00' E 330 feet",
    "S 05°00' W 660 feet",
    "N 85°00' W 330 feet",
  ];
  expectLand(drawText(fromSouthwest(courses)), 5, [165, 330]);
});

test('compass words run with the lines of a leaning section', () => {
  const leaning = [[0, 0], [5280, 0], [5480, 5280], [200, 5280]]; // prettier-ignore
  const courses = ['north 2640 feet', 'east 330 feet', 'south 2640 feet', 'west 330 feet'];
  expectLand(drawText(fromSouthwest(courses), leaning), 19.99, [215, 1319]);
});

function bearingOf([east, north], [degrees, minutes, seconds]) {
  const all = Math.round((Math.atan2(Math.abs(east), Math.abs(north)) / RADIANS) * 3600);
  const [whole, sixtieths, rest] = [all / 3600, (all / 60) % 60, all % 60].map((part) =>
    String(Math.floor(part)).padStart(2, '0'),
  );
  return `${north < 0 ? 'S' : 'N'} ${whole}${degrees}${sixtieths}${minutes}${rest}${seconds} ${east < 0 ? 'W' : 'E'}`;
}

test('any figure, in any notation, is drawn where its courses lead', () => {
  const anySigns = fc.constantFrom(
    ['°', "'", '"'],
    [' degrees ', ' minutes ', ' seconds'],
    ['-', '-', ''],
    [' deg. ', ' min. ', ' sec.'],
    ['o', '’', '”'],
  );
  const anyUnit = fc.constantFrom([' feet', 1], ["'", 1], [' rods', 16.5], [' chains', 66]);
  const anyReaches = fc.array(fc.integer({ min: 200, max: 2000 }), { minLength: 3, maxLength: 9 });
  const property = fc.property(anyReaches, anySigns, anyUnit, (reaches, signs, [unit, scale]) => {
    const corners = reaches.map((reach, index) =>
      [Math.sin, Math.cos].map((axis) => reach * axis((2 * Math.PI * index) / reaches.length)),
    );
    const [tie, ...courses] = [...corners, corners[0]].map((to, index) => {
      const run = to.map((feet, axis) => feet - (corners[index - 1]?.[axis] ?? 0));
      return `thence ${bearingOf(run, signs)} ${(Math.hypot(...run) / scale).toFixed(3)}${unit}`;
    });
    const { extent, polygons } = drawText(
      `A tract in Section 14, commencing at the center of said section; ${tie} to the point of beginning; ${courses.join('; ')} to the point of beginning`,
    );
    expect(extent).toBe('exact');
    const drawn = polygons[0][0].map(([lon, lat]) => feetOf({ lon, lat }));
    for (const [east, north] of corners) {
      const misses = drawn.map((at) => Math.hypot(at[0] - 2640 - east, at[1] - 2640 - north));
      expect(Math.min(...misses)).toBeLessThan(2);
    }
  });
  fc.assert(property, { seed: 10, numRuns: 200 });
});

test('words that only look like "thence" start no traverse', () => {
  const text =
    'The NE/4 of Section 14 less the south 330 feet thereof, and hence the fence thereon';
  expect(drawText(text).traverse).toBeUndefined();
  expect(measure(drawText(text).polygons).acres).toBeCloseTo(140, 0);
});
