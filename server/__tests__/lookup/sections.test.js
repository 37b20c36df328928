import { loadBoundaries } from '../../src/builtIn/builtIn.js';
import { box, centerOf, expectAt, lookupOver, pointAt, refusalOf, ring } from '../support/plat.js';
import { rowOf, sectionRow } from '../support/surveyRows.js';

const SECTION_14 = sectionRow(14, box(0, 0, 80, 80));
const codeOf = (locate) => refusalOf(locate).code;

describe('oddities of the real survey', () => {
  test.each([
    ['CO060052S0440W0SN350', '6 5.5S 44W 35'],
    ['CO230320N0012W0SN190', '23 32N 1.5W 19'],
    ['KS060120S0050W0SN400', '6 12S 5W 40'],
    ['KS060120S0050W0SN14', '6 12S 5W 14'],
    ['KS060120S0050WASN140', '6 12S 5W 14 TDUP=A'],
    ['KS060120S0050W0SN14U', '6 12S 5W 14 SDUP=U'],
  ])('%s comes back as %s, which leads to it', async (id, mtrs) => {
    const lookup = await lookupOver([rowOf(id, box(0, 0, 80, 80))]);
    expect(lookup.locatePoint(pointAt(30, 30)).mtrs).toBe(mtrs);
    expectAt(centerOf(lookup.locateText(mtrs)), 40, 40);
  });

  test('a section with a duplicate says so, and two duplicates are a choice', async () => {
    const twin = (code, east) => rowOf(`KS060120S0050W0SN14${code}`, box(east, 0, east + 80, 80));
    const plainAndTwin = await lookupOver([SECTION_14, twin('A', 200)]);
    expect(plainAndTwin.locateText('6 12S 5W 14').notices).toEqual([
      'Another section has these numbers: 6 12S 5W 14 SDUP=A',
    ]);
    const twinsOnly = await lookupOver([twin('A', 0), twin('B', 200)]);
    expect(refusalOf(() => twinsOnly.locateText('6 12S 5W 14')).candidates).toHaveLength(2);
  });

  test('a section cut by a state line is one result, whichever state is asked', async () => {
    const lookup = await lookupOver([
      rowOf('KS060120S0050W0SN140', box(30, 0, 80, 80)),
      rowOf('CO060120S0050W0SN140', box(0, 0, 30, 80)),
    ]);
    for (const result of [
      lookup.locateText('6 12S 5W 14'),
      lookup.locateText('6 12S 5W 14', { state: 'CO' }),
      lookup.locatePoint(pointAt(10, 10)),
    ]) {
      expectAt(centerOf(result), 40, 40);
      expect(result).toMatchObject({ state: 'KS', polygon: { type: 'Polygon' } });
    }
  });

  test('two whole sections of one name in two states are a choice', async () => {
    const lookup = await lookupOver([
      SECTION_14,
      rowOf('CO060120S0050W0SN140', box(-80, 0, 0, 80)),
    ]);
    expect(codeOf(() => lookup.locateText('6 12S 5W 14'))).toBe('ambiguous');
    expectAt(centerOf(lookup.locateText('6 12S 5W 14', { state: 'KS' })), 40, 40);
  });

  test('a lake in the middle moves the centre and is not found', async () => {
    const withLake = [[...box(0, 0, 80, 80)[0], ring('20,20 20,60 60,60 60,20')]];
    const lookup = await lookupOver([sectionRow(14, withLake)], { complete: ['KS'] });
    const result = lookup.locateText('6 12S 5W 14');
    expect(result.areaAcres).toBeCloseTo(480, 0);
    expect(lookup.locatePoint(centerOf(result)).mtrs).toBe('6 12S 5W 14');
    expect(codeOf(() => lookup.locatePoint(pointAt(40, 40)))).toBe('section_not_found');
  });

  test('a point on a line gets one section, even on the edge of the survey', async () => {
    const lookup = await lookupOver([SECTION_14, sectionRow(13, box(80, 0, 160, 80))], {
      complete: ['KS'],
    });
    expect(lookup.locatePoint(pointAt(80, 40))).toMatchObject({ mtrs: '6 12S 5W 13', notices: [] });
    expect(lookup.locatePoint(pointAt(160, 80)).mtrs).toBe('6 12S 5W 13');
  });
});

describe('the store and the grid', () => {
  const bases = (lookup) =>
    new Set(
      lookup.sectionOutlines('-97.9,38.98,-97.8,39.04').features.map((f) => f.properties.basis),
    );

  test('the grid fills in around imported sections, and never overrules one', async () => {
    const lookup = await lookupOver([sectionRow(14, box(0, 0, 80, 40))]);
    expect(lookup.locateText('6 12S 5W 14').basis).toBe('surveyed');
    expect(lookup.locateText('6 12S 5W 15').basis).toBe('estimated');
    expect(codeOf(() => lookup.locatePoint(pointAt(40, 42)))).toBe('section_not_found');
    expect(bases(lookup)).toEqual(new Set(['surveyed', 'estimated']));
  });

  test('a complete state is answered from the store alone', async () => {
    const lookup = await lookupOver([SECTION_14], { complete: ['KS'] });
    expect(refusalOf(() => lookup.locateText('6 12S 5W 15'))).toEqual({
      code: 'section_not_found',
      message: 'Section not found in survey data',
    });
    expect(lookup.locateText('6 12N 5W 14').basis).toBe('estimated');
    expect(bases(lookup)).toEqual(new Set(['surveyed']));
  });

  test('production never estimates, nor picks the one installed place of several', async () => {
    const lookup = await lookupOver([SECTION_14], { complete: ['KS'], allowsEstimates: false });
    expect(lookup.locateText('6 12S 5W 14').basis).toBe('surveyed');
    expect(codeOf(() => lookup.locateText('6 12S 5W 15'))).toBe('section_not_found');
    expect(codeOf(() => lookup.locateText('6 12N 5W 14'))).toBe('survey_not_installed');
    expect(codeOf(() => lookup.locateText('6 5.5S 44W 35'))).toBe('survey_not_installed');
    expect(codeOf(() => lookup.locatePoint({ lat: 41, lon: -98 }))).toBe('survey_not_installed');
    expect(codeOf(() => lookup.locatePoint({ lat: 35.2, lon: -101.8 }))).toBe('outside_coverage');
    expect(codeOf(() => lookup.locateText('Sec 14 T12 R5W'))).toBe('ambiguous');
    expect(lookup.sectionOutlines('-98,41,-97.9,41.1').features).toEqual([]);
  });
});

describe('counties from the Census boundaries', () => {
  const clockwise = (polygons) => polygons.map(([outer]) => [[...outer].reverse()]);
  const farAway = clockwise(box(-2000, -2000, -1900, -1900));
  const countiesSplitAt = (east) => [
    { state: 'KS', name: 'West', polygons: clockwise(box(-900, -900, east, 900)) },
    { state: 'KS', name: 'East', polygons: clockwise(box(east, -900, 900, 900)) },
    ...loadBoundaries().counties.map((county) => ({ ...county, polygons: farAway })),
  ];

  test.each([
    [30, '14', ['East', 'West']],
    [50, '14', ['West', 'East']],
    [1, '14', ['East']],
    [30, '14 NE', ['East']],
  ])('with the line at %d chains, %s lies in %j', async (east, land, counties) => {
    const lookup = await lookupOver([SECTION_14], { counties: countiesSplitAt(east) });
    expect(lookup.locateText(`6 12S 5W ${land}`)).toMatchObject({ county: counties[0], counties });
  });
});
