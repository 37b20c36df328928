import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { parse } from 'csv-parse/sync';
import { surveyFolder } from '../support/surveyRows.js';

const BINARY = fileURLToPath(new URL('../../src/cli/main.js', import.meta.url));
const folder = surveyFolder();
const place = { cwd: folder.root, env: { DATA_DIR: folder.dataDir } };
afterAll(folder.remove);

const run = (words, input = '') =>
  spawnSync(process.execPath, [BINARY, ...words], { ...place, input, encoding: 'utf8' });
const locateTable = (text, ...options) => run(['locate', '--table', '-', ...options], text);
const jsonLines = ({ stdout }) => stdout.trimEnd().split('\n').map(JSON.parse);

const WELLS = [
  'Wells to visit',
  'Name;Sec;Twp;Rng;Qtr;Depth;Id',
  '=SUM(A1);14;12S;5W;NE;-80;007',
  '',
  'Peña;99;12S;5W;SW;;008',
].join('\r\n');

test("the CSV keeps the table's columns and order, with text as text", () => {
  writeFileSync(path.join(folder.root, 'wells.csv'), WELLS, 'latin1');
  const { stdout, stderr, status } = run(['locate', '--table', 'wells.csv', '--state', 'ks']);
  const [found, failed] = parse(stdout, { columns: true, bom: true });
  expect(Object.entries(found).slice(0, 7)).toEqual(
    Object.entries({
      Name: "'=SUM(A1)",
      Sec: '14',
      Twp: '12S',
      Rng: '5W',
      Qtr: 'NE',
      Depth: '-80',
      Id: '007',
    }),
  );
  expect(found).toMatchObject({ located_mtrs: '6 12S 5W 14 NE', located_basis: 'estimated' });
  expect(Number(found.located_longitude)).toBeCloseTo(-97.84, 1);
  expect(failed).toMatchObject({ Name: 'Peña', located_error: 'Section not found in survey data' });
  expect(stderr).toMatch(/Name=label, Sec=section, Twp=township[^]*Located 1 of 2 rows/);
  expect(status).toBe(1);
});

test('--json gives one line a data row, in the shape of --all', () => {
  const [found, failed] = jsonLines(locateTable(WELLS, '--json', '--state', 'KS'));
  expect(Object.keys(found)).toEqual(['tracts', 'areaAcres', 'statedAcres', 'notices']);
  expect([found.tracts[0].mtrs, failed.error.code]).toEqual([
    '6 12S 5W 14 NE',
    'section_not_found',
  ]);
});

test('options say what the table does not', () => {
  const table = 'x1,x2,x3,x4,Q1,Q2\n6,2,9,2,NE,SW';
  expect(locateTable(table).stderr).toMatch(/Found no description.*--column/);
  const columns = ['x1=section', 'B=township', '3=range', 'x4=range-dir'];
  const options = ['--json', '--state', 'NE', ...columns.flatMap((each) => ['--column', each])];
  expect(locateTable(table, ...options).stderr).toMatch(/--code "x4:2=W"[^]*--quarter-order/);
  const told = locateTable(
    table,
    ...options,
    '--code',
    'x4:2=W',
    '--quarter-order',
    'largest-first',
  );
  expect([jsonLines(told)[0].tracts[0].mtrs, told.status]).toEqual(['6 2N 9W 6 SWNE', 0]);
});

test.each([
  [['--table', 'missing.csv'], /^Cannot read missing.csv/],
  [['--table', '-', '--column', 'Town=township'], /^There is no column “Town”. The table has Name/],
  [['--table', '-', '--column', 'Sec=size'], /^--column takes COLUMN=ROLE/],
  [['--table', '-', '--state', 'TX'], /^state must be one of/],
])('%j is refused in a sentence', (options, message) => {
  expect(run(['locate', ...options], WELLS)).toMatchObject({
    stdout: '',
    stderr: expect.stringMatching(message),
    status: 1,
  });
});

describe('standard input', () => {
  const TEXT = 'Sec 8, T. 33½ N., R. 18 W.\r\n\r\nN½ 9-16N-7W\r\n';

  test.each([
    ['UTF-8', Buffer.from(`\ufeff${TEXT}`)],
    ['Windows-1252', Buffer.from(TEXT, 'latin1')],
    ['UTF-16', Buffer.from(`\ufeff${TEXT}`, 'utf16le')],
  ])('may be %s', (_, bytes) => {
    expect(jsonLines(run(['parse', '--json'], bytes))).toMatchObject([
      { tracts: [{ township: 33.5 }] },
      { error: {} },
      { tracts: [{ parts: ['N2'] }] },
    ]);
  });

  test('with a line that never ends is refused', async () => {
    const child = spawn(process.execPath, [BINARY, 'parse'], place);
    let stderr = '';
    child.stderr.on('data', (text) => (stderr += text));
    child.stdin.on('error', () => {}).write('x'.repeat(2_000_000));
    const [status] = await once(child, 'close');
    expect([status, stderr]).toEqual([1, expect.stringMatching(/over a million characters/)]);
  });
});
