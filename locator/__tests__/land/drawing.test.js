import {
  aliquot,
  containsPoint,
  landFields,
  less,
  lot,
  makeTract,
  SECTION,
  strip,
  union,
  within,
} from '#plss';
import { centerOf, measure } from '../../src/geometry/measure.js';
import { sketchLand } from '../../src/land/sketchLand.js';
import { draw, feetOf, plat, SQUARE_MILE } from './plats.js';

const [NE, NW, SE, SW] = ['NE', 'NW', 'SE', 'SW'].map((quarter) => aliquot([quarter]));
const ROAD = within(SECTION, 'the road');
const SHORT = [[0, 0], [5280, 0], [5280, 4000], [0, 4000]]; // prettier-ignore
const RIVER_CUT = [[0, 0], [5280, 0], [5280, 4600], [2900, 2400], [660, 900]]; // prettier-ignore
const LOTS = { 4: [[0, 3960], [1000, 3960], [1000, 5280], [0, 5280]] }; // prettier-ignore

function expectNear(point, [east, north]) {
  const [x, y] = feetOf(point);
  expect(Math.hypot(x - east, y - north)).toBeLessThan(3);
}

function expectLand({ polygons }, acres, center) {
  expect(measure(polygons).acres / acres).toBeCloseTo(1, 2);
  if (center) expectNear(measure(polygons), center);
}

describe('land that the words fix', () => {
  test.each([
    ['acres', strip('N', { acres: 40 }, SW), 40, [1320, 2310]],
    ['feet', strip('W', { feet: 330 }, NW), 20, [165, 3960]],
    ['a share', strip('S', { share: 1 / 3 }, NE), 160 / 3, [3960, 3080]],
    ['nested strips', strip('E', { feet: 660 }, strip('S', { feet: 330 }, SE)), 5, [4950, 165]],
    ['an exception', less(SECTION, [NE]), 480, [2200, 2200]],
    ['an excepted strip', less(NE, [strip('N', { feet: 1320 }, NE)]), 80, [3960, 3300]],
    ['a strip across two parts', strip('N', { feet: 66 }, union([NW, NE])), 8, [2640, 5247]],
    ['a strip of what is left', strip('N', { acres: 40 }, less(SECTION, [NE])), 40, [1320, 4950]],
    ['parts that overlap', union([aliquot(['N2']), aliquot(['E2'])]), 480, [3080, 3080]],
  ])('%s', (_name, land, acres, center) => {
    const drawn = draw(plat(), land);
    expectLand(drawn, acres, center);
    expect(drawn).toMatchObject({ isExact: true, notices: [], polygons: { length: 1 } });
  });

  test('a strip follows a bent line, and is as wide all along it', () => {
    const bent = [[0, 0], [5280, 0], [5280, 5280], [2640, 5380], [0, 5280]]; // prettier-ignore
    expectLand(draw(plat(bent), strip('N', { feet: 33 }, SECTION)), 4, [2640, 5313.5]);
  });

  test('a thin rim has its center on the land', () => {
    const { polygons } = draw(
      plat(),
      less(SECTION, [strip('S', { feet: 5277 }, strip('E', { feet: 5277 }, SECTION))]),
    );
    const { lon, lat } = centerOf(polygons);
    expect(containsPoint(polygons, lon, lat)).toBe(true);
  });

  test("half of a lot is half of the survey's lot", () => {
    const drawn = draw(plat(SQUARE_MILE, { lots: LOTS }), strip('E', { share: 0.5 }, lot(4)));
    expectLand(drawn, 15.15, [750, 4620]);
    expect(drawn.basis).toBe('computed');
  });

  test('a part that a river has taken leaves the others', () => {
    const drawn = draw(plat(RIVER_CUT), union([NW, aliquot(['SE', 'SE'])]));
    expectLand(drawn, 40);
    expect(drawn.notices).toContain('The NW¼ is not in this fractional section');
  });
});

describe('land that they do not fix is inside the smallest outline that they do', () => {
  test.each([
    [less(NE, [ROAD]), 160, []],
    [less(NE, [ROAD, aliquot(['NE', 'NE'])]), 120, []],
    [strip('N', { feet: 330 }, within(NE, 'that part')), 160, []],
    [strip('N', { acres: 200 }, NE), 160, [/larger than the land/]],
    [strip('N', { feet: 3300 }, NE), 160, [/larger than the land/]],
    [less(NE, [SW]), 160, [/lies outside/]],
    [less(NE, [aliquot(['N2'])]), 160, [/leave nothing/]],
    [strip('N', { feet: 330 }, lot(9)), 640, [/Lot 9 is not in the survey/]],
  ])('%j', (land, acres, notices) => {
    const drawn = draw(plat(), land);
    expectLand(drawn, acres);
    expect(drawn).toMatchObject({ isExact: false, notices: notices.map(expect.stringMatching) });
  });
});

describe('lots that the survey lacks', () => {
  test.each([
    [4, 1, [4620, 4620]],
    [6, 4, [660, 4620]],
    [6, 7, [660, 660]],
    [19, 2, [660, 3300]],
  ])('in section %d, lot %d takes its usual place', (section, number, center) => {
    const drawn = draw(plat(SQUARE_MILE, { section }), lot(number));
    expectLand(drawn, 40, center);
    expect(drawn).toMatchObject({ isExact: true, notices: [expect.stringContaining('usual')] });
  });

  test('the part that the text gives needs no notice', () => {
    const drawn = draw(plat(), lot(9, ['SW', 'SW']));
    expectLand(drawn, 40, [660, 660]);
    expect(drawn.notices).toEqual([]);
  });

  test.each([
    ['an inner section', plat(), 1],
    ['a number beyond the usual ones', plat(SQUARE_MILE, { section: 4 }), 5],
    ['a short section', plat(SHORT, { section: 4 }), 1],
    ['a section cut by a river', plat(RIVER_CUT, { section: 4 }), 1],
    ['a section with other lots', plat(SQUARE_MILE, { section: 4, lots: LOTS }), 1],
  ])('no place is guessed for %s', (_name, division, number) => {
    expect(draw(division, lot(number))).toMatchObject({
      isExact: false,
      polygons: division.section.polygons,
    });
  });
});

describe("the text's own acreage", () => {
  test.each([
    [153.2, true, []],
    [80, false, ['The text says 80 acres, but the land drawn has 160']],
    [320, true, ['The text says 320 acres, but the land drawn has 160']],
  ])('%d for a quarter', (statedAcres, isExact, notices) => {
    expect(draw(plat(), NE, { statedAcres })).toMatchObject({ statedAcres, isExact, notices });
  });

  test('is no contradiction where the land is only somewhere inside', () => {
    expect(draw(plat(), within(NE, '5 acres'), { statedAcres: 5 }).notices).toEqual([]);
  });
});

describe('points', () => {
  const footage = (...calls) => calls.map(([feet, from]) => ({ feet, from }));

  test.each([
    [{ corner: 'SE', of: SECTION }, [5280, 0]],
    [{ corner: 'SW', of: aliquot(['SW', 'NW']) }, [0, 2640]],
    [{ corner: 'W', of: SECTION }, [0, 2640]],
    [{ corner: 'C', of: NE }, [3960, 3960]],
    [{ corner: 'N', of: strip('S', { feet: 330 }, SE) }, [3960, 330]],
    [{ corner: 'NW', of: SECTION, offset: { east: 300, north: -2000 } }, [300, 3280]],
    [{ footage: footage([330, 'S'], [330, 'W']), of: NE }, [2970, 2970]],
  ])('%j', (point, feet) => {
    const drawn = draw(plat(), SECTION, { point });
    expectNear(drawn.point, feet);
    expect(drawn).toMatchObject({ point: { called: true }, notices: [] });
  });

  test('an offset along a slanting line stays on it', () => {
    const slanting = plat([[0, 0], [5280, 0], [5380, 5280], [0, 5280]]); // prettier-ignore
    const point = { corner: 'SE', of: SECTION, offset: { east: 0, north: 2640 } };
    expectNear(draw(slanting, SECTION, { point }).point, [5330, 2640]);
  });

  test('a short section is measured from the line that is there', () => {
    const calls = footage([1320, 'N'], [1980, 'E']);
    const drawn = draw(plat(SHORT, { section: 2 }), SECTION, { footage: calls });
    expectNear(drawn.point, [3300, 2680]);
    expect(drawn).toMatchObject({ point: { footage: calls }, notices: [] });
  });

  test('and its shortfall is all in the north quarters', () => {
    expectLand(draw(plat(SHORT, { section: 2 }), SE), 160);
    expectLand(draw(plat(SHORT, { section: 2 }), NE), 82.42);
  });

  test('a line that a river has taken is restored, with a notice', () => {
    const drawn = draw(plat(RIVER_CUT), SECTION, { footage: footage([4620, 'N'], [660, 'E']) });
    expectNear(drawn.point, [4620, 660]);
    expect(drawn.notices).toEqual([expect.stringContaining('restored')]);
    expect(drawn.point.footage).toEqual(footage([660, 'S'], [660, 'E']));
  });

  test('a corner of land that is not fixed gives no point', () => {
    const drawn = draw(plat(), lot(9), { point: { corner: 'NE', of: lot(9) } });
    expect(drawn.point).toBeUndefined();
    expect(drawn.notices).toContainEqual(expect.stringContaining('point cannot be placed'));
  });
});

describe('a sketch', () => {
  const sketchOf = (land, fields) => sketchLand(makeTract({ ...landFields(land), ...fields }));

  test('needs no address', () => {
    const { polygons, extent, point } = sketchOf(strip('N', { acres: 40 }, SW), {
      point: { corner: 'C', of: SECTION },
    });
    expect(measure(polygons)).toMatchObject({
      lon: expect.closeTo(0.25),
      lat: expect.closeTo(0.4375),
    });
    expect([extent, point]).toEqual(['exact', [expect.closeTo(0.5), expect.closeTo(0.5)]]);
  });

  test('leaves out what it cannot place', () => {
    expect(sketchOf(lot(9)).polygons).toEqual([]);
    expect(sketchOf(union([NE, lot(9)]))).toMatchObject({
      polygons: { length: 1 },
      extent: 'within',
    });
    const footage = [{ feet: 9000, from: 'N' }, { feet: 10, from: 'W' }]; // prettier-ignore
    expect(sketchOf(SECTION, { footage })).toMatchObject({
      polygons: { length: 1 },
      point: undefined,
    });
  });
});
