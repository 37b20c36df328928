import fc from 'fast-check';
import { readSubdivisions, subdivisionAt } from '../../src/geometry/subdivisions.js';
import { fortyByMargins, marginsOf } from '../../src/survey/fortyMargins.js';

const BOUNDS = [-98, 39, -97.98, 39.016];
const LABELS =
  'SWSW SESW SWSE SESE NWSW NESW NWSE NESE SWNW SENW SWNE SENE NWNW NENW NWNE NENE'.split(' ');

/** The position that is so many forties east and north of the south-west corner. */
const positionAt = (east, north) => [-98 + east * 0.005, 39 + north * 0.004];

function squareThrough(cornerAt, west, south, size = 1) {
  const corners = [[0, 0], [size, 0], [size, size], [0, size], [0, 0]]; // prettier-ignore
  return [[corners.map(([east, north]) => cornerAt(west + east, south + north))]];
}

const fortiesThrough = (cornerAt) =>
  LABELS.map((label, cell) => ({
    type: 'A',
    label,
    polygons: squareThrough(cornerAt, cell % 4, cell >> 2),
  }));

const fortyIn = (rows, position) => fortyByMargins(marginsOf(BOUNDS, rows), 0, BOUNDS, position);

test('margins name a regular forty, except on its lines and beyond the section', () => {
  const rows = fortiesThrough(positionAt);
  expect(fortyIn(rows, positionAt(0.05, 0.05))).toEqual(['SW', 'SW']);
  expect(fortyIn(rows, positionAt(2.5, 3.9))).toEqual(['NW', 'NE']);
  expect(fortyIn(rows, positionAt(2, 3.5))).toBeNull();
  expect(fortyIn(rows, positionAt(4.5, 0.5))).toBeNull();
});

test('whatever margins name is what the forties and lots would', () => {
  const hundredths = (min, max) => fc.noBias(fc.integer({ min, max })).map((steps) => steps / 100);
  const exactly = (length, item) => fc.array(item, { minLength: length, maxLength: length });
  const anywhere = hundredths(-20, 420);
  const fault = fc.constantFrom(
    { type: 'L', label: '3' },
    { type: 'W', label: '' },
    { label: 'NENE' },
    { label: 'N2' },
    { polygons: [] },
  );
  let named = 0;
  const agree = fc.property(
    exactly(50, hundredths(-12, 12)),
    fc.array(fc.tuple(fc.nat(15), fault), { maxLength: 4 }),
    fc.array(fc.tuple(anywhere, anywhere, hundredths(5, 250)), { maxLength: 2 }),
    exactly(100, fc.tuple(anywhere, anywhere)),
    (shifts, faults, strayLots, points) => {
      const rows = fortiesThrough((east, north) =>
        positionAt(east + shifts[north * 5 + east], north + shifts[25 + north * 5 + east]),
      );
      for (const [cell, fields] of faults) Object.assign(rows[cell], fields);
      for (const place of strayLots) {
        rows.push({ type: 'L', label: '9', polygons: squareThrough(positionAt, ...place) });
      }
      const margins = marginsOf(BOUNDS, rows);
      const answers = points
        .map((point) => positionAt(...point))
        .map((position) => ({ position, parts: fortyByMargins(margins, 0, BOUNDS, position) }))
        .filter(({ parts }) => parts);
      named += answers.length;
      expect(answers.map(({ parts }) => ({ parts, lot: null }))).toEqual(
        answers.map(({ position }) => subdivisionAt(readSubdivisions(rows), ...position)),
      );
    },
  );
  fc.assert(agree, { seed: 15, numRuns: 200 });
  expect(named).toBeGreaterThan(5000);
});
