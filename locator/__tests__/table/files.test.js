import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import Papa from 'papaparse';
import writeWorkbook from 'write-excel-file/node';
import { openTable, TABLE_LIMITS } from '../../src/table/index.js';
import { readTable } from './readTable.js';

const CELLS = [
  ['Name', 'Legal', 'Sec', 'Twp', 'Rng', 'County'],
  ['Peña, east', 'N½NE¼', 14, '12S', '5W', 'Ottawa'],
  ['Say "B"; west', 'SW¼, NE¼SE¼', 3, '11S', '17W', 'Ellis'],
];
const READING = {
  labels: ['Peña, east', 'Say "B"; west'],
  places: ['KS 6 12S 5W 14 N2NE', 'KS 6 11S 17W 3 SW + KS 6 11S 17W 3 NESE'],
};
const TITLES = [[], [['Leases by section, township, and range']], [['Printed', '2024'], ['']]];
const ENCODINGS = {
  'UTF-8': (text) => Buffer.from(text),
  'UTF-8 with a mark': (text) => Buffer.from(`\ufeff${text}`),
  'Windows-1252': (text) => Buffer.from(text, 'latin1'),
  'UTF-16LE': (text) => Buffer.from(`\ufeff${text}`, 'utf16le'),
  'UTF-16BE': (text) => Buffer.from(`\ufeff${text}`, 'utf16le').swap16(),
};

const workbook = (sheets) => writeWorkbook(sheets).toBuffer();

test('a table reads the same however it is saved', () =>
  fc.assert(
    fc.asyncProperty(
      fc.record({
        delimiter: fc.constantFrom(',', ';', '\t', '|'),
        newline: fc.constantFrom('\n', '\r\n', '\r'),
        quotes: fc.boolean(),
      }),
      fc.constantFrom(...TITLES),
      fc.constantFrom(...Object.keys(ENCODINGS)),
      fc.constantFrom([], [['']], [['', '', '', '', '', '']], [CELLS[0]]),
      async (format, title, encoding, between) => {
        const text = Papa.unparse([...title, CELLS[0], CELLS[1], ...between, CELLS[2]], format);
        expect(await readTable(ENCODINGS[encoding](text))).toMatchObject(READING);
      },
    ),
    { seed: 15, numRuns: 200 },
  ));

test('an accent far into a Windows file is still read', async () => {
  const text = `Name,Legal\n${'Plain,6 12S 5W 14\n'.repeat(5000)}Peña,6 12S 5W 14 N½`;
  const { rows } = await openTable(ENCODINGS['Windows-1252'](text));
  expect(rows.at(-1).cells).toEqual(['Peña', '6 12S 5W 14 N½']);
});

test('of a workbook, the sheet with land in it is read, or the one named', async () => {
  const bytes = await workbook([
    { sheet: 'About', data: [['Read me'], ['Kept by the office']] },
    { sheet: 'Leases', data: [['Leases'], [], ...CELLS] },
  ]);
  const read = await readTable(bytes);
  expect(read).toMatchObject({ ...READING, table: { sheet: 'Leases' } });
  expect(read.rows[0].number).toBe(4);
  expect((await openTable(bytes, { sheet: 'about' })).sheet).toBe('About');
  await expect(openTable(bytes, { sheet: 'Wells' })).rejects.toThrow('has About, Leases');
});

test.each([
  ['nothing', '\n\n', /no rows/],
  ['only a header', 'Sec,Twp,Rng', /no rows/],
  ['an open quotation', 'Name,Legal\n"A,6 12S 5W 14\nB,6 12S 5W 15', /Row 2 opens a quotation/],
  ['an old Excel file', Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0, 0), /Save it as .xlsx/],
  ['another zip file', zipSync({ 'a.xml': strToU8('<a/>') }), /cannot be read as a workbook/],
  ['a picture', Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0, 0, 0, 0, 0, 0), /not a table/],
  ['too many rows', `Legal\n${'6 12S 5W 14\n'.repeat(TABLE_LIMITS.rows + 1)}`, /20,000 rows/],
  ['too many columns', 'a,'.repeat(TABLE_LIMITS.columns + 1), /1,000 columns/],
  ['too many bytes', new Uint8Array(TABLE_LIMITS.bytes + 1), /20 MB/],
])('%s is refused', async (_, input, message) => {
  await expect(openTable(input)).rejects.toThrow(message);
});

test('any text gives rows or a refusal', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.array(fc.oneof(fc.string(), fc.constantFrom(...CELLS.flat(), '', '-97.8448')))),
      async (cells) => {
        const read = await readTable(Papa.unparse(cells)).catch((error) => error);
        expect(read.name ?? 'read').toMatch(/^(read|LocatorError)$/);
      },
    ),
    { seed: 15, numRuns: 300 },
  ));
