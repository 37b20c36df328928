import fc from 'fast-check';
import { readPolygons } from '../../src/survey/import/rings.js';
import { decodeShape } from '#locator';
import { encodeShape } from '../../src/survey/store/encodeShapes.js';
import { square } from '../support/surveyRows.js';
import { toWebMercator } from '../support/surveyStandIn.js';

const polygon = (...coordinates) => ({ type: 'Polygon', coordinates });
const plain = square(0, 0);

test.each([
  ['reversed', polygon(plain.toReversed())],
  ['unclosed', polygon(plain.slice(0, -1))],
  ['three-dimensional', polygon(plain.map((position) => [...position, 412.5]))],
  ['with each vertex twice', polygon(plain.flatMap((position) => [position, position]))],
  ['finer than the store', polygon(plain.map(([lon, lat]) => [lon + 1e-8, lat - 1e-8]))],
  ['given twice', { rings: [plain, plain] }],
  ['beside an empty ring', { rings: [[], plain] }],
  ['in a collection', { geometries: [{ type: 'Point', coordinates: plain[0] }, polygon(plain)] }],
])('a ring %s is read as the plain ring', (_, geometry) => {
  expect(readPolygons(geometry)).toEqual({ polygons: [[plain]] });
});

test('holes, islands and pieces are told apart in any order and winding', () => {
  const [outer, neighbour, hole, island] = [
    square(0, 0, 9),
    square(9, 0, 7),
    square(0, 2, 5),
    square(2, 3),
  ];
  const orders = fc.shuffledSubarray([outer, neighbour, hole, island], { minLength: 4 });
  const property = fc.property(orders, fc.nat(15), (ordered, flips) => {
    const rings = ordered.map((ring, index) => ((flips >> index) & 1 ? ring.toReversed() : ring));
    expect(readPolygons({ rings }).polygons).toEqual([
      [outer, hole.toReversed()],
      [neighbour],
      [island],
    ]);
  });
  fc.assert(property, { seed: 2 });
});

test.each([
  ['noGeometry', null],
  ['notPolygon', { type: 'LineString', coordinates: plain }],
  ['notNumbers', { type: 'Polygon', coordinates: plain }],
  ['notPolygon', { type: 'MultiPolygon', coordinates: null }],
  ['notNumbers', polygon([...plain, [null, 39]])],
  ['noArea', polygon([plain[0], plain[1], plain[0]])],
  ['noArea', { rings: [] }],
  ['projected', polygon(plain.map(toWebMercator))],
  ['swappedAxes', polygon(plain.map(([lon, lat]) => [lat, lon]))],
  ['farAway', polygon(plain.map(([lon, lat]) => [-lon, lat]))],
  ['farAway', polygon([...plain, [0, 0]])],
])('%s: %j', (skip, geometry) => {
  expect(readPolygons(geometry)).toEqual({ skip });
});

test('any geometry is read or skipped, and never throws', () => {
  const geometries = fc.record({
    type: fc.constantFrom('Polygon', 'MultiPolygon', 'GeometryCollection'),
    coordinates: fc.jsonValue(),
    geometries: fc.jsonValue(),
  });
  const property = fc.property(geometries, (geometry) => {
    expect(readPolygons(geometry)).toHaveProperty('skip');
  });
  fc.assert(property, { seed: 3, numRuns: 500 });
});

test('six-decimal coordinates are stored exactly, every vertex kept', () => {
  const degrees = (min, max) => fc.integer({ min: min * 1e6, max: max * 1e6 }).map((n) => n / 1e6);
  const rings = fc
    .array(fc.tuple(degrees(-116, -89), degrees(34, 49)), { minLength: 3, maxLength: 60 })
    .map((ring) => [...ring, ring[0]]);
  const some = (items) => fc.array(items, { minLength: 1, maxLength: 3 });
  const property = fc.property(some(some(rings)), (polygons) => {
    expect(decodeShape(encodeShape(polygons))).toEqual(polygons);
  });
  fc.assert(property, { seed: 4 });
});
