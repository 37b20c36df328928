import fc from 'fast-check';
import { containsPoint, metresToEdge, polygonsOf, sectionCell } from '#plss';
import { box, centerOf, lookupOver, pointAt, ring } from '../support/plat.js';
import { rowOf, sectionRow, subdivisionRow } from '../support/surveyRows.js';

const holds = ({ polygon, geometry = polygon }, { lon, lat }) =>
  containsPoint(polygonsOf(geometry), lon, lat);

const near = ([lat, lon], degrees) =>
  fc
    .tuple(
      fc.noBias(fc.integer({ min: -1000, max: 1000 })),
      fc.noBias(fc.integer({ min: -1000, max: 1000 })),
    )
    .map(([north, east]) => ({
      lat: lat + (north * degrees) / 1000,
      lon: lon + (east * degrees) / 1000,
    }));

const LINES = {
  'a township line': [39.045, -97.82],
  'a correction line': [39.132, -100.5],
  "Kansas's line with Oklahoma": [36.998, -97.746641],
  "Kansas's line with Colorado": [37.43, -102.04],
  'the Missouri': [41.29, -95.918],
  "Minnesota's two meridians": [46, -94.38],
};

let grid;
beforeAll(async () => {
  grid = await lookupOver([]);
});

describe('a point as a result', () => {
  test('has its footages and the lands that hold it', async () => {
    const lookup = await lookupOver([sectionRow(14, box(0, 0, 80, 80))]);
    const { point, divisions } = lookup.locatePoint({ ...pointAt(52, 65), divisions: 'true' });
    expect(point.footage).toEqual([
      { feet: 990, from: 'N' },
      { feet: 1848, from: 'E' },
    ]);
    expect(divisions).toMatchObject({
      quarter: { mtrs: '6 12S 5W 14 NE', point },
      forty: { mtrs: '6 12S 5W 14 NWNE', point },
      ten: { mtrs: '6 12S 5W 14 SENWNE', point, areaAcres: expect.closeTo(10, 1) },
    });
  });

  test('in a lot, has the lot for its forty and no ten acres', async () => {
    const lookup = await lookupOver([
      sectionRow(4, box(0, 0, 80, 83)),
      subdivisionRow(4, 'L1', box(60, 60, 80, 83)),
    ]);
    const { divisions } = lookup.locatePoint({ ...pointAt(70, 70), divisions: true });
    expect(Object.values(divisions).map(({ mtrs }) => mtrs)).toEqual([
      '6 12S 5W 4 NE',
      '6 12S 5W 4 L1',
    ]);
  });

  test('lies in each of its divisions', () => {
    fc.assert(
      fc.property(near([39, -99], 1), (point) => {
        const divisions = Object.values(grid.locatePoint({ ...point, divisions: true }).divisions);
        expect(divisions).toHaveLength(3);
        for (const { polygon } of divisions) {
          const metres = metresToEdge(polygonsOf(polygon), point.lon, point.lat);
          expect(holds({ polygon }, point) || metres < 0.5).toBe(true);
        }
      }),
      { seed: 12 },
    );
  });

  test.each([
    ['Carter Lake', 41.2906, -95.918, ['This point is near a state line and may be in Iowa']],
    ['the Red River', 33.9, -97.2, ['This point is near a state line and may lie beyond it']],
    ['a mile from a straight line', 36.986858, -97.746641, []],
  ])('an estimate at %s', (_name, lat, lon, notices) => {
    expect(grid.locatePoint({ lat, lon }).notices).toEqual(notices);
  });

  test('in a sliver of a section, says how little is there', async () => {
    const lookup = await lookupOver([
      sectionRow(14, box(0, 0, 0.05, 40)),
      sectionRow(15, box(-3, 0, 0, 40)),
    ]);
    expect(lookup.locateText('6 12S 5W 14').notices).toEqual([
      'The survey data has an acre or less of this section',
    ]);
    expect(lookup.locatePoint(pointAt(-1, 20)).notices).toEqual([
      'The survey data has only 12 acres of this section',
    ]);
  });
});

describe('neighbors', () => {
  const metresBetween = (a, b) => {
    const gaps = (from, to) =>
      polygonsOf(from.polygon)
        .flat(2)
        .map(([lon, lat]) =>
          holds(to, { lon, lat }) ? 0 : metresToEdge(polygonsOf(to.polygon), lon, lat),
        );
    return Math.min(...gaps(a, b), ...gaps(b, a));
  };
  const cellAt = (cells, column, row) =>
    cells.find((cell) => cell.column === column && cell.row === row);

  test('in open country are the township and the ring around it', () => {
    const { cells, quarterLines } = grid.neighbors({ lat: 39.0091, lon: -97.8448 });
    expect([cells.length, quarterLines.length]).toEqual([64, 2]);
    expect(cellAt(cells, 5, 5).mtrs).toBe('6 12S 5W 1');
    expect(cellAt(cells, -1, -1).mtrs).toBe('6 13S 6W 1');
  });

  test.each(Object.entries(LINES))('adjoin the section across %s', (_name, place) => {
    fc.assert(
      fc.property(near(place, 0.03), (point) => {
        const own = grid.locatePoint(point);
        const { cells } = grid.neighbors(point);
        const { column, row } = sectionCell(own.tract.section);
        expect(cellAt(cells, column, row).mtrs).toBe(own.mtrs);
        for (const [east, north] of [
          [0, 1],
          [1, 0],
          [0, -1],
          [-1, 0],
        ]) {
          // prettier-ignore
          const { mtrs, state } = cellAt(cells, column + east, row + north);
          const opened = grid.locateText(mtrs, { state });
          // Estimates from two surveys can stop short of each other.
          expect(metresBetween(own, opened)).toBeLessThan(
            opened.state === own.state ? 50 : opened.accuracyM,
          );
        }
      }),
      { seed: 12, numRuns: 10 },
    );
  });

  test('are found by where they lie, and a lake does not hide what is beyond it', async () => {
    const lookup = await lookupOver(
      [
        sectionRow(14, box(0, 0, 80, 80)),
        sectionRow(15, box(-900, 0, -820, 80)),
        rowOf('CO060120S0410W0SN130', box(-80, 10, 0, 90)),
        sectionRow(2, box(0, 160, 80, 240)),
      ],
      { complete: ['KS', 'CO'] },
    );
    const { cells } = lookup.neighbors(pointAt(40, 40));
    expect(
      cells.map(({ column, row, state, mtrs }) => `${column},${row} ${state} ${mtrs}`),
    ).toEqual(['3,3 CO 6 12S 41W 13', '4,3 KS 6 12S 5W 14', '4,5 KS 6 12S 5W 2']);
  });

  test('come with quarter lines that stop at a river', async () => {
    const lookup = await lookupOver([sectionRow(14, [[ring('0,0 80,0 80,70 44,30 0,10')]])]);
    const [[, northEnd]] = lookup.neighbors(pointAt(70, 10)).quarterLines;
    expect(northEnd[1]).toBeCloseTo(pointAt(40, 28.18).lat, 5);
  });
});

describe('the map', () => {
  const outlinesAround = (lookup, [lat, lon], options) =>
    lookup.sectionOutlines([lon - 0.05, lat - 0.05, lon + 0.05, lat + 0.05].join(), options)
      .features;

  test.each(Object.entries(LINES))(
    'draws only the section that a point opens, along %s',
    (_name, place) => {
      const features = outlinesAround(grid, place);
      fc.assert(
        fc.property(near(place, 0.03), (point) => {
          const drawn = features.filter((feature) => holds(feature, point));
          fc.pre(drawn.length > 0);
          expect(drawn.map(({ properties }) => properties.mtrs)).toEqual([
            grid.locatePoint(point).mtrs,
          ]);
        }),
        { seed: 12, numRuns: 150 },
      );
    },
  );

  test('and does so where surveys overlap each other and the grid', async () => {
    const lookup = await lookupOver([
      sectionRow(14, box(0, 0, 100, 80)),
      rowOf('KS060120S0050WASN140', box(-40, 0, 40, 80)),
    ]);
    const features = outlinesAround(lookup, [39.01, -97.85]);
    for (const point of [10, 35, 95, 110].map((east) => pointAt(east, 40))) {
      const drawn = features.filter((feature) => holds(feature, point));
      expect(drawn.map(({ properties }) => properties.mtrs)).toEqual([
        lookup.locatePoint(point).mtrs,
      ]);
    }
  });

  test('gets quarter lines only when it asks', () => {
    const [plain] = outlinesAround(grid, [39, -99]);
    expect(plain.properties).not.toHaveProperty('quarterLines');
    expect(outlinesAround(grid, [39, -99], { quarterLines: 'true' })[0].properties).toMatchObject({
      ...plain.properties,
      quarterLines: { length: 2 },
    });
  });

  test('labels each township once, inside it', () => {
    const labels = grid
      .townshipLabels('-99,38.5,-98,39.3')
      .features.map(({ properties }) => properties);
    expect(new Set(labels.map(({ township }) => township)).size).toBe(labels.length);
    expect(labels.length).toBeGreaterThan(80);
    for (const label of labels)
      expect(grid.locatePoint(centerOf(label)).mtrs).toContain(label.township);
    expect(grid.townshipLabels('-1e300,30,1e300,50')).toMatchObject({
      truncated: true,
      features: [],
    });
  });
});
