import fc from 'fast-check';
import { makeTract, STATE_CODES, STATES } from '#plss';
import { parseSectionId, parseSubdivisionId } from '../../src/survey/import/rowIds.js';
import { keyOf, keyRangeOf, stateOfKey, tractOfKey } from '#locator';
import { TOWNSHIP_ID, tractOf } from '../support/surveyRows.js';

const sectionOf = (parsed) => parsed.tract && makeTract(parsed.tract);

describe('section ids', () => {
  test.each([
    ['SN140', undefined, tractOf(14)],
    ['SN14', '14', tractOf(14)],
    ['SN01', undefined, tractOf(1)],
    ['SN100', '10', tractOf(10)],
    ['SN101', '10', tractOf(10, { sectionDup: '1' })],
    ['SN101', '101', tractOf(101)],
    ['SN014', '014', tractOf(14)],
    ['SN1010', undefined, tractOf(101)],
    ['SN0140', undefined, tractOf(14)],
    ['SN07U', undefined, tractOf(7, { sectionDup: 'U' })],
    ['SN101A', undefined, tractOf(101, { sectionDup: 'A' })],
    ['SN370', '5', tractOf(37)],
  ])('%s with FRSTDIVNO %s', (tail, number, tract) => {
    expect(sectionOf(parseSectionId(TOWNSHIP_ID + tail, number))).toEqual(tract);
  });

  test.each([
    ['KS060122S0051W0SN140', { township: 12.5, range: 5.25 }],
    ['KS060120S0050WASN140', { townshipDup: 'A' }],
    ['KS060120S0050WSSN140', { townshipDup: 'S' }],
    ['KS060120S0050WSN140', {}],
    ['MN460120N0050E0SN140', { state: 'MN', meridian: 46, townshipDir: 'N', rangeDir: 'E' }],
  ])('the township of %s', (id, fields) => {
    expect(sectionOf(parseSectionId(id))).toEqual(tractOf(14, fields));
  });

  test.each([
    ['WY060120N0050W0SN140', 'otherState'],
    ['KS050120S0050W0SN140', 'strayMeridian'],
    ['KS060120S0050W0PB370', 'notSection'],
    ['KS060120S0050W0UP140', 'notSection'],
    ['KS060120S0050W0', 'malformedId'],
    ['KS060120S0050W0SN1', 'malformedId'],
    ['KS060120S0050W0SN000', 'malformedId'],
    ['KS060000S0050W0SN140', 'malformedId'],
    ['KS060125S0050W0SN140', 'malformedId'],
    ['KS060120S0050W0SN140ANENE', 'malformedId'],
    ['KS060120S0050W0SN1010A', 'malformedId'],
  ])('%s is skipped as %s', (id, skip) => {
    expect(parseSectionId(id)).toEqual({ skip });
  });
});

describe('forty and lot ids', () => {
  const parse = (tail, sectionTail) =>
    parseSubdivisionId(TOWNSHIP_ID + tail, sectionTail && TOWNSHIP_ID + sectionTail);

  test.each([
    ['SN140ASWSE', 'SN140', tractOf(14), 'ASWSE'],
    ['SN14ASWSE', 'SN14', tractOf(14), 'ASWSE'],
    ['SN140ASWSE', 'SN14', tractOf(14), 'ASWSE'],
    ['SN14ASWSE', undefined, tractOf(14), 'ASWSE'],
    ['SN04L2', undefined, tractOf(4), 'L2'],
    ['SN040L012', undefined, tractOf(4), 'L12'],
    ['SN04AL2', undefined, tractOf(4, { sectionDup: 'A' }), 'L2'],
    ['SN04AANENE', undefined, tractOf(4, { sectionDup: 'A' }), 'ANENE'],
    ['SN04UO', 'SN04U', tractOf(4, { sectionDup: 'U' }), 'O'],
    ['SN110BE2NENE', undefined, tractOf(11), 'BE2NENE'],
    ['SN1010V6', undefined, tractOf(101), 'V6'],
  ])('%s in %s', (tail, sectionTail, tract, name) => {
    const parsed = parse(tail, sectionTail);
    expect([sectionOf(parsed), parsed.name]).toEqual([tract, name]);
  });

  test.each([
    ['SN140', 'SN140', 'undivided'],
    ['SN140ASWSE', 'SN150', 'conflictingIds'],
    ['SN14UASWSE', 'SN140', 'conflictingIds'],
  ])('%s in %s is skipped as %s', (tail, sectionTail, skip) => {
    expect(parse(tail, sectionTail)).toEqual({ skip });
  });
});

test('every section has a safe key of its own, within the keys of its MTRS', () => {
  const line = fc.integer({ min: 1, max: 3999 }).map((quarters) => quarters / 4);
  const duplicate = fc.constantFrom(undefined, '1', '9', 'A', 'Z');
  const tracts = fc.constantFrom(...STATE_CODES).chain((state) =>
    fc.record({
      state: fc.constant(state),
      meridian: fc.constantFrom(...STATES[state].meridians),
      township: line,
      townshipDir: fc.constantFrom('N', 'S'),
      range: line,
      rangeDir: fc.constantFrom('E', 'W'),
      section: fc.integer({ min: 1, max: 999 }),
      townshipDup: duplicate,
      sectionDup: duplicate,
    }),
  );
  const property = fc.property(tracts, (tract) => {
    const key = keyOf(tract);
    const [first, last] = keyRangeOf(tract);
    expect(Number.isSafeInteger(last) && key >= first && key <= last).toBe(true);
    expect(tractOfKey(key)).toEqual(makeTract(tract));
    expect(stateOfKey(key)).toBe(tract.state);
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});
