import fc from 'fast-check';
import {
  bearingDegrees,
  compassPoint,
  containsPoint,
  distanceMetres,
  metresPerDegree,
} from '../../src/index.js';

const point = fc.record({
  lat: fc.double({ min: 33.5, max: 49.1, noNaN: true }),
  lon: fc.double({ min: -116.1, max: -89, noNaN: true }),
});

test('a degree along a meridian is 1/360 of a circle of 6,371,008 m', () => {
  expect(distanceMetres({ lat: 39, lon: -98 }, { lat: 40, lon: -98 })).toBeCloseTo(111195.07, 1);
});

test('distance agrees with the chord through the sphere', () => {
  const vector = ({ lat, lon }) => {
    const [phi, lambda] = [lat, lon].map((degrees) => (degrees * Math.PI) / 180);
    return [Math.cos(phi) * Math.cos(lambda), Math.cos(phi) * Math.sin(lambda), Math.sin(phi)];
  };
  fc.assert(
    fc.property(point, point, (from, to) => {
      const chord = Math.hypot(...vector(from).map((value, axis) => value - vector(to)[axis]));
      expect(distanceMetres(from, to)).toBeCloseTo(2 * 6371008 * Math.asin(chord / 2), 3);
    }),
    { seed: 1 },
  );
});

test.each([
  [{ lat: 40, lon: -98 }, 0],
  [{ lat: 38, lon: -98 }, 180],
  [{ lat: 39, lon: -97 }, 89.685],
  [{ lat: 39, lon: -99 }, 270.315],
])('the bearing from 39, -98 to %j is %d', (to, bearing) => {
  expect(bearingDegrees({ lat: 39, lon: -98 }, to)).toBeCloseTo(bearing, 2);
});

test.each([
  [0, 'N'],
  [11.2, 'N'],
  [11.3, 'NNE'],
  [135, 'SE'],
  [247.5, 'WSW'],
  [348.7, 'NNW'],
  [359.9, 'N'],
])('%d degrees is %s', (bearing, label) => expect(compassPoint(bearing)).toBe(label));

test('degrees have their WGS84 lengths', () => {
  expect(metresPerDegree(45).lat).toBeCloseTo(111131.8, 0);
  expect(metresPerDegree(45).lon).toBeCloseTo(78846.8, 0);
});

test('a point on a slanted shared edge is in exactly one of the two polygons', () => {
  const [bottom, top] = [[-97.9913, 39], [-97.9871, 39.0145]]; // prettier-ignore
  const west = [[[[-98, 39], bottom, top, [-98, 39.0145], [-98, 39]]]]; // prettier-ignore
  const east = [[[bottom, [-97.9, 39], [-97.9, 39.0145], top, bottom]]]; // prettier-ignore
  fc.assert(
    fc.property(fc.double({ min: 0, max: 0.999, noNaN: true }), (share) => {
      const [lon, lat] = bottom.map((start, axis) => start + (top[axis] - start) * share);
      expect(containsPoint(west, lon, lat)).toBe(!containsPoint(east, lon, lat));
    }),
    { seed: 2 },
  );
});
