import fc from 'fast-check';
import { distanceMetres, landFields, legalWording, makeTract, polygonsOf, within } from '#plss';
import { lookupOver } from '../../../server/__tests__/support/plat.js';
import { intersect, weld } from '../../src/geometry/clip.js';
import { acresOf } from '../../src/geometry/measure.js';
import { Division } from '../../src/land/division.js';
import { ADDRESS, anyAliquot, anyLand, draw } from './plats.js';

const SECTION_14 = makeTract({ ...ADDRESS, section: 14 });
const RUNS = { seed: 10, numRuns: 300 };

let lookup;
let division;
beforeAll(async () => {
  lookup = await lookupOver([]);
  const polygons = polygonsOf(lookup.locateText('6 12S 5W 14').polygon);
  const section = { tract: SECTION_14, polygons, states: ['KS'] };
  division = new Division(section, { subdivisionsOf: () => [] });
});

const readBack = (land, fields) =>
  lookup.locateAll(legalWording({ ...SECTION_14, ...landFields(land), ...fields })).tracts;

test('legal wording reads back to the same outline', () => {
  const anyInexact = anyAliquot.map((land) => within(land, 'lying north of the creek'));
  fc.assert(
    fc.property(
      fc.oneof({ arbitrary: anyLand, weight: 9 }, { arbitrary: anyInexact, weight: 1 }),
      (land) => {
        const { polygons, isExact } = draw(division, land);
        const tracts = readBack(land);
        const found = weld(tracts.map(({ polygon }) => polygonsOf(polygon)));
        expect(acresOf(found)).toBeCloseTo(acresOf(polygons), 1);
        expect(acresOf(intersect(found, polygons))).toBeCloseTo(acresOf(polygons), 1);
        expect(tracts.every(({ extent }) => extent === 'exact')).toBe(isExact);
      },
    ),
    RUNS,
  );
});

test('and to the same point', () => {
  const anyCorner = fc.constantFrom('NE', 'NW', 'SE', 'SW', 'C');
  const anyFeet = fc.integer({ min: 1, max: 600 });
  const anyCall = (...sides) => fc.record({ feet: anyFeet, from: fc.constantFrom(...sides) });
  const anyPoint = fc.oneof(
    fc.record({ corner: anyCorner, of: anyAliquot }),
    fc.record({
      corner: fc.constant('SW'),
      of: anyAliquot,
      offset: fc.record({ east: anyFeet, north: anyFeet }),
    }),
    fc.record({ footage: fc.tuple(anyCall('N', 'S'), anyCall('E', 'W')), of: anyAliquot }),
  );
  fc.assert(
    fc.property(anyPoint, (point) => {
      const { lat, lon } = draw(division, point.of, { point }).point;
      const [{ centerLat, centerLon, point: found }] = readBack(point.of, { point });
      const destination = found ?? { lat: centerLat, lon: centerLon };
      expect(distanceMetres(destination, { lat, lon })).toBeLessThan(0.5);
    }),
    RUNS,
  );
});
