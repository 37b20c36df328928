import {
  describeTract,
  formatMtrs,
  hasActiveAccess,
  legalWording,
  makeTract,
  numberFieldError,
  partBox,
  sectionAtCell,
  sectionCell,
} from '../../src/index.js';

const tractWith = (fields) =>
  makeTract({
    ...{ meridian: 6, township: 12, townshipDir: 'N', range: 5, rangeDir: 'W', section: 14 },
    ...fields,
  });

const footage = [
  { feet: 1350, from: 'N' },
  { feet: 1280, from: 'W' },
];

test.each([
  [{}, '6 12N 5W 14'],
  [{ parts: ['NW', 'NE'] }, '6 12N 5W 14 NWNE'],
  [{ lots: [2, 3] }, '6 12N 5W 14 L2,L3'],
  [{ township: 5.5 }, '6 5.5N 5W 14'],
  [{ footage }, '6 12N 5W 14 1350FNL 1280FWL'],
  [{ townshipDup: 'A', sectionDup: '1' }, '6 12N 5W 14 TDUP=A SDUP=1'],
])('%j is written %s', (fields, mtrs) => expect(formatMtrs(tractWith(fields))).toBe(mtrs));

test('a tract is spelled out briefly, and as a deed would', () => {
  const tract = tractWith({ parts: ['S2', 'NE'], lots: [1, 2], township: 5.5 });
  expect(describeTract(tract)).toBe(
    'S½ of NE¼ and Lots 1 and 2 of Section 14, Township 5½ North, Range 5 West, 6th P.M.',
  );
  expect(legalWording(tract)).toBe(
    'The South Half of the Northeast Quarter and Lots 1 and 2 of Section 14, Township 5½ North, Range 5 West, Sixth Principal Meridian',
  );
});

test('what is unknown is left out of the wording', () => {
  expect(describeTract(makeTract({ section: 6, township: 12 }))).toBe('Section 6, Township 12');
});

test('parts run smallest first', () => {
  expect(partBox(['SW', 'NE'])).toEqual({ west: 0.5, south: 0.5, east: 0.75, north: 0.75 });
  expect(partBox(['E2', 'S2'])).toEqual({ west: 0.5, south: 0, east: 1, north: 0.5 });
});

test('sections snake from the north-east corner to the south-east', () => {
  expect([1, 6, 7, 31, 36].map(sectionCell)).toEqual([
    { column: 5, row: 5 },
    { column: 0, row: 5 },
    { column: 0, row: 4 },
    { column: 0, row: 0 },
    { column: 5, row: 0 },
  ]);
  for (let section = 1; section <= 36; section += 1) {
    const { column, row } = sectionCell(section);
    expect(sectionAtCell(column, row)).toBe(section);
  }
});

test.each(['37', '0', '', '1.5', '1e1', '-3', 'x', undefined])('section %j is refused', (typed) => {
  expect(numberFieldError('section', typed)).toBe('Section must be a whole number from 1 to 36');
});

test.each([' 07 ', '36', 1])('section %j is accepted', (typed) => {
  expect(numberFieldError('section', typed)).toBeUndefined();
});

test.each([
  ['trialing', '2027-01-02', true],
  ['trialing', '2027-01-01', false],
  ['active', '2020-01-01', true],
  ['past_due', '2020-01-01', true],
  ['expired', '2030-01-01', false],
  ['none', '2030-01-01', false],
])('%s with a trial to %s has access: %s', (subscriptionStatus, trialEndsAt, expected) => {
  const now = Date.parse('2027-01-01');
  expect(hasActiveAccess({ subscriptionStatus, trialEndsAt }, now)).toBe(expected);
});
