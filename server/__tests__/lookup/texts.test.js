import { box, lookupOver, pointAt, refusalOf } from '../support/plat.js';
import { sectionRow } from '../support/surveyRows.js';

let grid;
let surveyed;
beforeAll(async () => {
  grid = await lookupOver([]);
  const rows = [sectionRow(14, box(0, 0, 80, 80)), sectionRow(13, box(80, 0, 160, 80))];
  surveyed = await lookupOver(rows, { complete: ['KS'] });
});

const inKansas = (lands, options) => surveyed.locateAll(`${lands}, T12S R5W, Kansas`, options);
const namesOf = ({ tracts }) =>
  tracts.map(({ state, mtrs, error }) => error?.code ?? `${state} ${mtrs}`);

test('the total counts an overlap once', () => {
  const { tracts, areaAcres } = inKansas('N/2 and E/2 of Section 14, and the SW/4 of Section 13');
  expect(tracts.every(({ extent }) => extent === 'exact')).toBe(true);
  expect(areaAcres).toBeCloseTo(640, 0);
});

test('a tract that fails says why, beside the others', () => {
  const answer = inKansas('Sections 14 and 15');
  expect(namesOf(answer)).toEqual(['KS 6 12S 5W 14', 'section_not_found']);
  expect(answer).toMatchObject({ areaAcres: expect.closeTo(640, 0), statedAcres: null });
  expect(answer.tracts[1].text).toContain('15');
  expect(refusalOf(() => inKansas('Sections 15 and 16')).code).toBe('section_not_found');
});

test('a lot that cannot be placed does not hide the part named with it', () => {
  expect(surveyed.locateAll('6 12S 5W 14 SE L9').tracts).toMatchObject([
    { mtrs: '6 12S 5W 14 SE', extent: 'exact', notices: [] },
    { mtrs: '6 12S 5W 14 L9', extent: 'within', notices: [expect.stringContaining('Lot 9')] },
  ]);
});

describe('the place', () => {
  test('is narrowed by every tract', () => {
    expect(refusalOf(() => grid.locateAll('Sec 14 T12N R5W')).candidates).toHaveLength(3);
    expect(namesOf(grid.locateAll('Sec 14 T12N R5W and Sec 14 T12N R50W'))).toEqual([
      'NE 6 12N 5W 14',
      'NE 6 12N 50W 14',
    ]);
  });

  test('is chosen once, and an unknown choice asks again', () => {
    const text = 'Sec 14 T12 R5 and Sec 2 T13 R5';
    const { candidates } = refusalOf(() => grid.locateAll(text));
    expect(candidates.length).toBeGreaterThan(4);
    for (const { choice, tract, centerLat } of candidates) {
      const { state, meridian, townshipDir, rangeDir } = tract;
      expect(grid.locateAll(text, { choice }).tracts).toMatchObject([
        { tract, centerLat },
        { tract: { state, meridian, townshipDir, rangeDir, township: 13 } },
      ]);
    }
    expect(refusalOf(() => grid.locateAll(text, { choice: 'elsewhere' })).code).toBe('ambiguous');
  });

  test('is picked by coordinates', () => {
    expect(namesOf(grid.locateAll('14-12-5', { point: pointAt(40, 40) }))).toEqual([
      'KS 6 12S 5W 14',
    ]);
  });
});

describe('coordinates beside a description', () => {
  test('are the point of the tract that they lie on, and nothing to the others', () => {
    const point = pointAt(100, 10);
    const [other, own] = inKansas('Sections 14 and 13', { point }).tracts;
    expect([other.point, other.notices]).toEqual([undefined, []]);
    expect(own).toMatchObject({ point: { ...point, parts: ['SE', 'SW'] }, notices: [] });
  });

  test.each([
    ['NE/4 of Section 14', /off this land, 0\.88 miles/],
    ['660 FNL 660 FEL of Section 14', /1\.06 miles from the footages/],
  ])('are a notice where they disagree with "%s"', (land, notice) => {
    const [result] = inKansas(land, { point: pointAt(10, 10) }).tracts;
    expect(result.notices).toEqual([expect.stringMatching(notice)]);
    expect(result.point?.lat).not.toBe(pointAt(10, 10).lat);
  });

  test('are one tract by themselves', () => {
    expect(namesOf(grid.locateAll('39.0091, -97.8448'))).toEqual(['KS 6 12S 5W 14']);
  });
});

test('a half township that the grid lacks says that it needs the survey', () => {
  expect(refusalOf(() => grid.locateAll('6 5.5S 44W 35'))).toEqual({
    code: 'section_not_found',
    message: expect.stringContaining('needs the official survey'),
  });
});
