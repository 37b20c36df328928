import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { surveyFolder } from '../support/surveyRows.js';

const BINARY = fileURLToPath(new URL('../../src/cli/main.js', import.meta.url));
const folder = surveyFolder();
afterAll(folder.remove);

const run = (words, input = '') =>
  spawnSync(process.execPath, [BINARY, ...words], {
    input,
    encoding: 'utf8',
    cwd: folder.root,
    env: { DATA_DIR: folder.dataDir },
  });

const jsonLines = ({ stdout }) => stdout.trimEnd().split('\n').map(JSON.parse);

test('locate describes the land, marks the estimate and stores nothing', () => {
  const { stdout, status } = run(['locate', '6-12n-5w-14', 'ne']);
  expect(stdout).toMatch(/^NE¼ of Section 14, Township 12 North, Range 5 West, 6th P\.M\./);
  expect(stdout).toMatch(/Nebraska[^]*41\.01\d{4}, -97\.8\d{5}[^]*estimate/);
  expect(status).toBe(0);
  expect(existsSync(folder.dataDir)).toBe(false);
});

test.each([[['39.0091, -97.8448']], [['39.0091', '-97.8448']]])(
  'locate takes the point %j',
  (words) => {
    expect(jsonLines(run(['locate', ...words, '--json']))[0].mtrs).toBe('6 12S 5W 14');
  },
);

test('--json prints one line for each input, in order, whatever the line ends', () => {
  const input = '\uFEFF14-12S-5W\r\n\r\nnonsense\r\n35.2, -101.83\n6 12S 5W 15';
  const output = run(['locate', '--json', '--state', 'ks'], input);
  expect(jsonLines(output).map((line) => line.mtrs ?? line.error.code)).toEqual([
    '6 12S 5W 14',
    'invalid_query',
    'invalid_query',
    'outside_coverage',
    '6 12S 5W 15',
  ]);
  expect(output.status).toBe(1);
});

test('--all lists every tract with the total, and fails if one of them does', () => {
  const listed = run(['locate', '--all', 'NE/4 of Sections 14 and 15, T12S R5W, Kansas']);
  expect(listed.stdout).toMatch(
    /^1\. NE¼ of Section 14[^]*\n2\. NE¼ of Section 15[^]*Total acres: 3[12]\d/,
  );
  expect(listed.status).toBe(0);

  const input = 'Sec 14 T12S R5W and Sec 1 T199S R5W, Kansas\n39.0091, -97.8448';
  const output = run(['locate', '--all', '--json'], input);
  expect(jsonLines(output)).toMatchObject([
    { tracts: [{ mtrs: '6 12S 5W 14' }, { error: { code: 'section_not_found' } }] },
    { tracts: [{ point: { lat: 39.0091 } }] },
  ]);
  expect(output.status).toBe(1);
});

test('a refusal goes to standard error, with the choices', () => {
  const { stdout, stderr, status } = run(['locate', '14-12N-5W']);
  expect(stderr).toContain('17 12N 5W 14  (Canadian County, OK)');
  expect([stdout, status]).toEqual(['', 1]);
});

test('parse shows the reading', () => {
  expect(jsonLines(run(['parse', '--json', 'NE/4 Sec 14 T12N R5W']))[0]).toMatchObject({
    tracts: [{ meridian: null, township: 12, section: 14, parts: ['NE'], lots: [] }],
    notices: [],
  });
  expect(run(['parse', 'Section 14']).stdout).toBe('Section 14 (no township and range)\n');
});
