import fc from 'fast-check';
import {
  aliquot,
  landFields,
  legalWording,
  less,
  lot,
  makeTract,
  parseDescription,
  QUARTERS,
  SECTION,
  strip,
  union,
  within,
} from '../../src/index.js';

const SETTINGS = { seed: 1862, numRuns: 1500 };
const ADDRESS = { meridian: 6, township: 12, townshipDir: 'S', range: 5, rangeDir: 'W' };

const part = fc.constantFrom(...QUARTERS, 'N2', 'S2', 'E2', 'W2');
const side = fc.constantFrom(...'NSEW');
const amount = fc.oneof(fc.integer({ min: 1, max: 40 }), fc.constantFrom(2.5, 33, 208.71, 1320));
const someAliquot = fc.array(part, { maxLength: 3 }).map(aliquot);
const someLots = fc
  .uniqueArray(fc.integer({ min: 1, max: 12 }), { minLength: 1, maxLength: 3 })
  .map((numbers) => union(numbers.map((number) => lot(number))));
const placedLot = fc
  .tuple(fc.integer({ min: 1, max: 7 }), part, part)
  .map(([number, ...parts]) => lot(number, parts));
const size = fc.oneof(
  fc.record({ feet: amount }),
  fc.record({ acres: amount }),
  fc.record({ share: fc.constantFrom(1 / 3, 2 / 3, 1 / 4, 3 / 4, 1 / 5, 3 / 8, 1 / 16) }),
);
const stripOf = (land) => fc.tuple(side, size).map((cut) => strip(...cut, land));
const stripsOf = (land) => fc.oneof(stripOf(land), stripOf(land).chain(stripOf));
const words = fc.constantFrom(
  'lying north of the creek',
  'less 5 acres in the NE corner of Sec 9, T1N R1W; thence west',
  "part of Lot 3, Block 2 (the 'Old Mill')",
);

const plainLand = fc
  .oneof(someAliquot, someLots, placedLot)
  .chain((land) => fc.oneof(fc.constant(land), stripsOf(land)));

function cutOf(land) {
  const cuts = [stripsOf(land), words.map((each) => within(land, each))];
  if (land.type === 'aliquot' || land === SECTION) {
    const inner = part.map((each) => aliquot([each, ...(land.parts ?? [])]));
    cuts.push(
      inner,
      inner.chain(stripOf),
      fc.tuple(inner, words).map((pair) => within(...pair)),
    );
  }
  return fc.oneof(...cuts);
}

const anyLand = plainLand.chain((land) =>
  fc.oneof(
    fc.constant(land),
    words.map((each) => within(land, each)),
    fc.array(cutOf(land), { minLength: 1, maxLength: 3 }).map((cuts) => less(land, cuts)),
  ),
);

const tractOf = (land, more) =>
  makeTract({ ...ADDRESS, section: 14, ...landFields(land), ...more });

function expectReadBack(tract) {
  const [read, other] = parseDescription(legalWording(tract)).tracts;
  const { notices: _notices, ...fields } = read;
  expect(fields).toEqual(tract);
  expect(other).toBeUndefined();
}

test('legal wording reads back to the same land', () => {
  fc.assert(
    fc.property(anyLand, (land) => expectReadBack(tractOf(land))),
    SETTINGS,
  );
});

test('legal wording reads back to the same corner', () => {
  const corner = fc.constantFrom(...QUARTERS, ...'NSEW');
  fc.assert(
    fc.property(fc.oneof(someAliquot, someLots), corner, (of, name) =>
      expectReadBack(tractOf(of, { point: { corner: name, of } })),
    ),
    SETTINGS,
  );
});

const COURSES =
  'beginning at the NE corner of the NE/4; thence S 330 feet; thence W 660 feet; thence N 330 feet; thence E 660 feet to beginning';

test.each([
  `A tract in the NE/4 of 14-12S-5W, ${COURSES}, containing 5 acres`,
  `NE/4 of 14-12S-5W, less 5 acres ${COURSES}, and less the south 33 feet`,
  `The west half of the following described tract: part of the NE/4 of 14-12S-5W, ${COURSES}`,
  `Lot 2, Block 1, in the NE/4 of 14-12S-5W, ${COURSES}, except the east 33 feet`,
])('the legal wording of %j reads back to the same land', (text) => {
  const [{ notices: _notices, ...tract }] = parseDescription(text).tracts;
  expect(JSON.stringify(tract.land)).toContain('traverse');
  expectReadBack(tract);
});

test.each([
  [
    'N 40 AC OF SW4 14-12S-5W 6th PM',
    'The north 40 acres of the Southwest Quarter of Section 14, Township 12 South, Range 5 West, Sixth Principal Meridian',
  ],
  [
    'NE 14-12S-5W less the west 33 ft and less the road, 150 ac',
    'The Northeast Quarter of Section 14, Township 12 South, Range 5 West, except the west 33 feet thereof; except that part thereof described in the words “less the road”, containing 150 acres',
  ],
  [
    'Lot 4 (NWNW) Sec 6 T12S R5W lying north of the creek',
    'That part of Lot 4 (NW¼ of NW¼) of Section 6, Township 12 South, Range 5 West, described in the words “lying north of the creek”',
  ],
])('%s is worded for a deed', (text, wording) => {
  expect(legalWording(parseDescription(text).tracts[0])).toBe(wording);
});
