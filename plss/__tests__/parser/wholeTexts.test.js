import { parseCoordinates, parseDescription } from '../../src/index.js';
import { landsOf, readingOf } from './readings.js';

test('a notice, a county, an acreage and the words belong to their own tract', () => {
  const { tracts, generalNotices, statedAcres } = parseDescription(
    'NE/4 9-16N-7W less the road, 156 acres, Kingfisher County; SW/4 15-12N-5W, 160 acres, Canadian County',
  );
  expect(tracts).toMatchObject([
    { statedAcres: 156, counties: ['Kingfisher'], text: 'NE/4 9-16N-7W less the road' },
    { statedAcres: 160, counties: ['Canadian'], text: 'SW/4 15-12N-5W' },
  ]);
  expect(tracts.map(({ notices }) => notices)).toEqual([
    [expect.stringContaining('“less the road”')],
    undefined,
  ]);
  expect({ generalNotices, statedAcres }).toEqual({ generalNotices: [], statedAcres: 316 });
});

test.each([
  ['Sec 15: NE/4\nSec 23: S/2\nT12S R5W, containing 480 acres in all', 480],
  ['T12S R5W\nSec 15: NE/4\nSec 23: S/2\ncontaining 200 acres', 200],
  ['T12S R5W Sec 15: NE/4, 160 ac; Sec 23: S/2', null],
])('%j states a total of %s', (text, total) => {
  expect(parseDescription(text).statedAcres).toBe(total);
});

test.each([
  ['17 12N 5W 14; 6 12N 5W 14', '17 12N 5W 14 + 6 12N 5W 14'],
  ['Sec 14 T12N R5W Oklahoma; Sec 14 T12N R5W Nebraska', 'OK 12N 5W 14 + NE 12N 5W 14'],
])('%s are different sections', (text, reading) => {
  expect(readingOf(text)).toEqual({ reading, notices: [] });
});

const LINK = 'https://www.google.com/maps/search/?api=1&query=39.446200,-100.532200';
const ADDRESS = 'Township 7 South, Range 29 West, 6th P.M.\nSheridan County, Kansas';

test.each([
  [
    `${LINK}\nPoint: 39.446200, -100.532200\nSW¼ of NE¼ of Section 14, ${ADDRESS}\nMTRS: 6 7S 29W 14 SWNE`,
    '14 SWNE @39.4462,-100.5322',
  ],
  [
    `Section 14, ${ADDRESS}\nMTRS: 6 7S 29W 14\nSearched point: 39°30'00"N, 100°30'00"W\nCentre: 39.44, -100.53\n${LINK}`,
    '14 all @39.5,-100.5',
  ],
  [
    `The north 40 acres of the Southwest Quarter of Section 14, ${ADDRESS}\nMTRS: 6 7S 29W 14 SW\nCheck “except Sec 9”.\nCentre: 39.44, -100.53\n${LINK}`,
    '14 N40ac/SW',
  ],
])('the shared message %j is %s', (text, lands) => {
  expect(parseCoordinates(text)).toBeNull();
  expect(landsOf(text)).toBe(lands);
  expect(readingOf(text).reading).toMatch(/^KS 6 7S 29W 14.* @Sheridan$/);
});
