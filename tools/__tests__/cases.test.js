import { lookupOver } from '../../server/__tests__/support/plat.js';
import { CASES, missesOf } from '../accuracy/cases.js';

let lookup;
beforeAll(async () => {
  lookup = await lookupOver([]);
});

test.each(CASES.map((row) => [row.text, row]))('%j', (_text, row) => {
  expect(missesOf(lookup, row)).toEqual([]);
});
