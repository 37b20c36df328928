import { parseCoordinateFields, parseCoordinates } from '../../src/index.js';
import { refusalOf, rows } from './readings.js';

const point = (lat, lon) => ({ lat: expect.closeTo(lat, 6), lon: expect.closeTo(lon, 6) });

test.each([
  '47.8025, -103.2875',
  '47.8025 -103.2875',
  '47.8025,-103.2875',
  '47.8025-103.2875',
  '(47.8025, −103.2875)',
  '47,8025 -103,2875',
  'N47.8025 W103.2875',
  '47.8025N 103.2875W',
  '47.8025° N, 103.2875° W',
  '103.2875 W 47.8025 N',
  '47.8025 103.2875W',
  `47°48'09"N 103°17'15"W`,
  `47°48'09"N103°17'15"W`,
  '47° 48′ 9″ N, 103° 17′ 15″ W',
  `47°48'09", -103°17'15"`,
  `N 47° 48.15' W 103° 17.25'`,
  '47 48 09 N 103 17 15 W',
  '47 48 09 -103 17 15',
  '47:48:09N 103:17:15W',
  'lat: 47.8025 long: -103.2875',
  'lon -103.2875 lat 47.8025',
  'geo:47.8025,-103.2875',
  'https://www.google.com/maps/search/?api=1&query=47.802500,-103.287500\nPoint: 47.802500, -103.287500\nAccurate to 5 m',
  'geo:0,0?q=47.8025,-103.2875(Gate)',
  'https://www.google.com/maps/place/47.8025,-103.2875/@47.79,-103.31,13z',
  'https://www.google.com/maps/place/Gate/@47.79,-103.31,13z/data=!4m4!3m3!8m2!3d47.8025!4d-103.2875',
  'https://www.google.com/maps/dir/46.8,-100.7/47.8025,-103.2875/@47.3,-102,9z',
  'https://maps.apple.com/?ll=47.8025,-103.2875&q=Dropped%20Pin',
  'https://www.openstreetmap.org/?mlat=47.8025&mlon=-103.2875#map=12/47.79/-103.31',
])('%s is one and the same point', (text) => {
  expect(parseCoordinates(text)).toEqual(point(47.8025, -103.2875));
});

test('a point outside the nine states is returned as it is', () => {
  expect(parseCoordinates('31, -100')).toEqual({ lat: 31, lon: -100 });
  expect(parseCoordinates('47.8N 103.2E')).toEqual({ lat: 47.8, lon: 103.2 });
});

test.each([
  '6 12N 5W 14',
  '154N 97W',
  '48N 103W',
  '33.5N 19W',
  '36 1N 97W',
  '14-12N-5W',
  '12-5-14',
  '12 5 14',
  '5 154 97 14',
  '12.5.14',
  '14.12N.5W',
  '14.12N 5W',
  '47.8',
  '',
  'hello',
])('%j is not a coordinate pair', (text) => {
  expect(parseCoordinates(text)).toBeNull();
});

test.each(
  rows(`
  47.8025, 103.2875 => missing its minus sign
  -103.2875, 47.8025 => swapped
  103.2875, 47.8025 => swapped
  -47.8025, -103.2875 => Remove the minus sign
  47°68'N 103°16'W => minutes over 59
  47°48'09"N 103°17'75"W => seconds over 59
  95.2, -103.2 => between -90 and 90
  47.8, -203.2 => between -180 and 180
  47.8N -103.2E => both a minus sign and E
  47.8N 103.2N => must be E or W
`),
)('%s is refused: %s', (text, words) => {
  expect(refusalOf(parseCoordinates, text)).toMatchObject({
    code: 'invalid_query',
    message: expect.stringContaining(words),
  });
});

test.each([
  ['47.8025', '-103.2875'],
  [' 47,8025 ', '−103,2875'],
  [`47°48'09"`, '103 17 15 W'],
  [47.8025, -103.2875],
])('the fields %j and %j are read', (lat, lon) => {
  expect(parseCoordinateFields(lat, lon)).toEqual(point(47.8025, -103.2875));
});

test.each([
  ['', '-103.2', 'lat', 'must be a number'],
  ['47.8', 'west', 'lon', 'must be a number'],
  ['47.8', undefined, 'lon', 'must be a number'],
  ['47.8.1', '-103.2', 'lat', 'must be a number'],
  ['47.8', '103.2', 'lon', 'minus sign'],
  ['-103.2', '47.8', 'lat', 'swapped'],
])('the fields %j and %j put an error on %s', (lat, lon, field, words) => {
  expect(refusalOf(parseCoordinateFields, lat, lon)).toMatchObject({
    details: { field },
    message: expect.stringContaining(words),
  });
});

test.each([
  'https://www.google.com/maps/@47.8025,-103.2875,15z',
  'https://maps.google.com/?ll=47.8025,-103.2875',
  'https://maps.app.goo.gl/abc123',
  'https://www.google.com/maps/search/gates/data=!3d47.8!4d-103.2!3d47.9!4d-103.3',
])('%s has no single pin', (link) => {
  expect(() => parseCoordinates(link)).toThrow('no single pin');
});
