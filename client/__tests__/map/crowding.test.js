import { boundsOverlap } from '@land-locator/plss';
import fc from 'fast-check';
import { squareBox, thoseWithRoom } from '../../src/utils/mapRoom';
import { clusterPlaces } from '../../src/utils/placeClusters';

const SEEDED = { seed: 15, numRuns: 40 };
const WIDTH = 360;

const share = fc.integer({ min: 0, max: 1000 }).map((thousandths) => thousandths / 1000);
const span = fc.constantFrom(0.002, 0.05, 1, 12);

const sceneOf = (degrees) => ({ view: [-100, 40, -100 + degrees, 40 + degrees], width: WIDTH });
const pointIn = (degrees, [east, north]) => ({
  lon: -100 + east * degrees,
  lat: 40 + north * degrees,
});
const shares = fc.array(fc.tuple(share, share), { minLength: 1, maxLength: 300, size: 'max' });

test('every place in view is shown once, alone or in a cluster', () => {
  fc.assert(
    fc.property(span, shares, (degrees, spots) => {
      const places = spots.map((spot, id) => ({ id, ...pointIn(degrees, spot) }));
      const { marksIn, placesOf } = clusterPlaces(places);
      const { alone, clusters } = marksIn(sceneOf(degrees));
      const shown = [...alone, ...clusters.flatMap(placesOf)];
      expect(shown.sort((first, second) => first.id - second.id)).toEqual(places);
    }),
    SEEDED,
  );
});

test('20,000 places never make more marks than a phone draws smoothly', () => {
  const spots = fc.sample(fc.tuple(share, share), { ...SEEDED, numRuns: 20_000, unbiased: true });
  const { marksIn } = clusterPlaces(spots.map((spot) => pointIn(1, spot)));
  for (let degrees = 4; degrees > 0.01; degrees *= 0.8) {
    const { alone, clusters } = marksIn(sceneOf(degrees));
    expect(alone.length + clusters.length).toBeLessThan(100);
  }
});

test('labels that are given room do not cover each other', () => {
  const side = 40;
  fc.assert(
    fc.property(span, shares, (degrees, spots) => {
      const points = spots.map((spot) => pointIn(degrees, spot));
      const kept = thoseWithRoom(points, sceneOf(degrees), () => squareBox(side));
      const lon = ((side - 1) / WIDTH) * degrees;
      const lat = lon * Math.cos(((40 + degrees / 2) * Math.PI) / 180);
      const boxes = kept.map((point) => [point.lon, point.lat, point.lon + lon, point.lat + lat]);
      expect(kept[0]).toBe(points[0]);
      expect(
        boxes.filter((box) => boxes.some((other) => other !== box && boundsOverlap(box, other))),
      ).toEqual([]);
    }),
    SEEDED,
  );
});

test('a label gives way to another place’s mark, but not to its own', () => {
  const [west, east] = [0.5, 0.55].map((across) => pointIn(1, [across, 0.5]));
  const dot = (point) => ({ point, box: squareBox(10) });
  const labelled = (...obstacles) =>
    thoseWithRoom([west], sceneOf(1), () => squareBox(60), obstacles);
  expect(labelled(dot(west))).toEqual([west]);
  expect(labelled(dot(west), dot(east))).toEqual([]);
});
