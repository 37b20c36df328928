import { existsSync, renameSync, writeFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { jest } from '@jest/globals';
import Database from 'better-sqlite3';
import { STATE_CODES } from '#plss';
import { coverageLine } from '../../src/survey/store/coverage.js';
import { encodeShape } from '../../src/survey/store/encodeShapes.js';
import {
  middleOf,
  rowOf,
  sectionRow,
  square,
  subdivisionRow,
  surveyFolder,
  tractOf,
} from '../support/surveyRows.js';

const PAST_NEXT_CHECK_MS = 250;

let folder;
beforeEach(() => (folder = surveyFolder()));
afterEach(() => folder.remove());

const numbersOf = (records) => records.map(({ tract }) => tract.section).sort();

test('no file is an empty store, and nothing is created', () => {
  const store = folder.open();
  expect(store.findSections(tractOf(1))).toEqual([]);
  expect(store.sectionsAt(-98, 39)).toEqual([]);
  expect(store.subdivisionsOf(tractOf(1))).toEqual([]);
  expect([store.isComplete('KS'), store.counties()]).toEqual([false, null]);
  expect(existsSync(folder.dataDir)).toBe(false);
});

test('an MTRS finds its record in every state and under every duplicate code', async () => {
  await folder.importRows([
    sectionRow(13),
    sectionRow(14),
    sectionRow(15),
    rowOf('KS060120S0050WASN14B', [[square(14, 1)]]),
    rowOf('CO060120S0050W0SN140', [[square(14, 2)]]),
    rowOf('KS060122S0050W0SN140', [[square(14, 3)]]),
  ]);
  expect(folder.open().findSections(tractOf(14))).toEqual([
    { tract: tractOf(14, { state: 'CO' }), polygons: [[square(14, 2)]] },
    { tract: tractOf(14), polygons: [[square(14, 0)]] },
    { tract: tractOf(14, { townshipDup: 'A', sectionDup: 'B' }), polygons: [[square(14, 1)]] },
  ]);
});

test.each([
  { range: 4, section: 1014 },
  { township: 11, range: 1005 },
  { township: 12.1 },
  { townshipDir: null },
  { meridian: 4 },
  { section: null },
])('%j cannot be taken for another section', async (fields) => {
  await folder.importRows([sectionRow(14), subdivisionRow(14, 'L1')]);
  expect(folder.open().findSections(tractOf(14, fields))).toEqual([]);
  expect(folder.open().subdivisionsOf(tractOf(14, fields))).toEqual([]);
});

test('a point on any line is in exactly one section, and a hole is in none', async () => {
  const rows = Array.from({ length: 60 }, (_, index) => sectionRow(index + 1));
  await folder.importRows([...rows, sectionRow(70, [[square(0, 5, 3), square(1, 6)]])]);
  const store = folder.open();
  for (let section = 1; section <= 60; section += 1) {
    expect(numbersOf(store.sectionsAt(...square(section, 0)[0]))).toEqual([section]);
  }
  expect(numbersOf(store.sectionsAt(...middleOf(0, 5)))).toEqual([70]);
  expect(store.sectionsAt(...middleOf(1, 6))).toEqual([]);
});

test('a box gives the sections that touch it, up to the limit', async () => {
  await folder.importRows([1, 2, 3, 4, 5].map((section) => sectionRow(section)));
  const store = folder.open();
  expect(numbersOf(store.sectionsIn([...middleOf(2, 0), ...middleOf(3, 0)], 9))).toEqual([2, 3]);
  expect(store.sectionsIn([-180, -90, 180, 90], 4)).toHaveLength(4);
});

test('a tier that is read often enough to be kept gives the same records', async () => {
  await folder.importRows([
    ...[1, 2, 4].map((section) => sectionRow(section)),
    rowOf('CO060120S0050W0SN020', [[square(2, 2)]]),
    rowOf('KS060130S0050W0SN020', [[square(2, 3)]]),
  ]);
  const store = folder.open();
  const readAll = () => [
    ...[1, 2, 3, 4, 5].map((section) => store.findSections(tractOf(section))),
    store.findSections(tractOf(2, { township: 14 })),
    store.sectionsIn([-180, -90, 180, 90], 9),
  ];
  const first = readAll();
  expect(first.map(({ length }) => length)).toEqual([1, 2, 0, 1, 0, 0, 5]);
  for (let round = 0; round < 30; round += 1) expect(readAll()).toEqual(first);
});

test('forties and lots are found without their section', async () => {
  await folder.importRows([subdivisionRow(4, 'L2'), subdivisionRow(4, 'ASWSE')]);
  const polygons = [[square(4, 0, 0.25)]];
  expect(folder.open().subdivisionsOf(tractOf(4))).toEqual([
    { type: 'A', label: 'SWSE', polygons },
    { type: 'L', label: '2', polygons },
  ]);
});

test("a point's forty follows each import, whichever layer comes first", async () => {
  const position = square(4.1, 0.1)[0];
  const fortyOf = (store) => store.fortyAt(store.findSections(tractOf(4))[0], position);
  await folder.importRows([subdivisionRow(4, 'ASWSW')]);
  await folder.importRows([sectionRow(4)]);
  expect(fortyOf(folder.open())).toEqual(['SW', 'SW']);
  await folder.importRows([sectionRow(1)]);
  expect(fortyOf(folder.open())).toEqual(['SW', 'SW']);
  await folder.importRows([subdivisionRow(4, 'L2')]);
  expect(fortyOf(folder.open())).toBeNull();
});

test('an open store follows imports, and outlasts a damaged replacement', async () => {
  const store = folder.open();
  await folder.importRows([sectionRow(1)]);
  await sleep(PAST_NEXT_CHECK_MS);
  expect(store.findSections(tractOf(1))).toHaveLength(1);

  await folder.importRows([sectionRow(2)], { complete: ['KS'] });
  await sleep(PAST_NEXT_CHECK_MS);
  expect(numbersOf(store.sectionsAt(...middleOf(2, 0)))).toEqual([2]);

  const warn = jest.spyOn(process, 'emitWarning').mockImplementation(() => {});
  renameSync(folder.write('not a survey'), folder.surveyFile);
  await sleep(PAST_NEXT_CHECK_MS);
  expect(store.isComplete('KS')).toBe(true);
  expect(warn).toHaveBeenCalledWith(expect.stringMatching(/damaged.*previous survey data/));
  warn.mockRestore();
});

describe('an unfit file is refused and never overwritten', () => {
  const rewrite = (change) => () => writeFileSync(folder.surveyFile, change(folder.bytes()));
  const execute = (sql) => () => new Database(folder.surveyFile).exec(sql).close();
  const flipBitInRing = (bytes) => {
    bytes[bytes.indexOf(encodeShape([[square(1, 0)]])) + 5] ^= 1;
    return bytes;
  };

  test.each([
    ['empty', rewrite(() => ''), /damaged/],
    ['text', rewrite(() => 'hello '.repeat(99)), /damaged/],
    ['cut off', rewrite((bytes) => bytes.subarray(0, -4096)), /damaged/],
    ['one bit changed', rewrite(flipBitInRing), /damaged.*checksum/],
    ['a row moved', execute('UPDATE sections SET key = key + 1'), /damaged.*checksum/],
    ['a table lost', execute('DROP TABLE subdivisions'), /damaged/],
    ['another database', execute('PRAGMA application_id = 0'), /format marker/],
    ['newer', execute('PRAGMA user_version = 2'), /format version 2.*reads version 1/],
  ])('%s', async (_, spoil, message) => {
    await folder.importRows([sectionRow(1)]);
    spoil();
    const spoilt = folder.bytes();
    const refusal = { name: 'OperatorError', message: expect.stringMatching(message) };
    let store;
    // Often enough for the record to be read from memory too.
    for (let round = 0; round < 30; round += 1) {
      const read = () => (store ??= folder.open()).findSections(tractOf(1));
      expect(read).toThrow(expect.objectContaining(refusal));
    }
    await expect(folder.importRows([sectionRow(2)])).rejects.toMatchObject(refusal);
    expect(folder.bytes().equals(spoilt)).toBe(true);
  });
});

test('the coverage line says what is surveyed, and in production estimates nothing', async () => {
  await folder.importRows([sectionRow(1), rowOf('CO060120S0050W0SN140', [[square(0, 2)]])], {
    complete: ['KS'],
  });
  expect(coverageLine(folder.open(), { allowsEstimates: true })).toBe(
    'Positions: CO partly surveyed, the rest estimated; IA, MN, MT, NE, ND, OK, SD estimated; KS surveyed. Run "land-locator survey download" to get the official survey.',
  );
  expect(coverageLine(folder.open(), { allowsEstimates: false })).not.toContain('estimated');
  const whole = {
    status: () => ({ states: STATE_CODES.map((state) => ({ state, complete: true })) }),
  };
  expect(coverageLine(whole, {})).toBe(`Positions: ${STATE_CODES.join(', ')} surveyed.`);
});
