import { readdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { downloadSurvey } from '../../src/survey/download/downloadSurvey.js';
import { downloadSettings } from '../../src/settings/download.js';
import {
  rowOf,
  sectionRow,
  square,
  subdivisionRow,
  surveyFolder,
  tractOf,
} from '../support/surveyRows.js';
import { FAULT_NAMES, startSurveyStandIn } from '../support/surveyStandIn.js';

const HOLED_AND_PARTED = [[square(0, 5, 3), square(1, 6).toReversed()], [square(9, 9)]];

let folder;
let standIn;
let workDir;

beforeEach(async () => {
  folder = surveyFolder();
  workDir = path.join(folder.dataDir, 'survey-download');
  standIn = await startSurveyStandIn({
    maxRecordCount: 5,
    pageSize: 3,
    sections: [
      ...Array.from({ length: 30 }, (_, index) => sectionRow(index + 1)),
      sectionRow(31, HOLED_AND_PARTED),
      sectionRow(32, null),
      sectionRow(1, [[square(1, 20)]]),
      rowOf('KS06 bad', [[square(0, 0)]]),
      rowOf('KS050120S0050W0SN010', [[square(0, 0)]]),
      rowOf('NE060120N0050W0SN010', [[square(0, 30)]]),
      { PLSSID: null, polygons: [[square(0, 0)]] },
    ],
    subdivisions: [subdivisionRow(2, 'L1'), subdivisionRow(3, 'ANENE'), sectionRow(4)],
  });
});

afterEach(() => {
  standIn.close();
  folder.remove();
});

async function download({ states = ['KS'], retries = 1, timeoutMs = 20_000, ...options } = {}) {
  const saved = [];
  await downloadSurvey(states, {
    ...standIn.urls,
    dataDir: folder.dataDir,
    patience: { timeoutMs, retries, firstWaitMs: 1 },
    onSaved: (step) => saved.push(step),
    ...options,
  });
  return saved;
}

const kansas = () =>
  folder
    .open()
    .status()
    .states.find(({ state }) => state === 'KS');
const WHOLE_KANSAS = { state: 'KS', complete: true, sections: 31, subdivisions: 2 };

function failAfterPages(pages) {
  let served = 0;
  standIn.fault = ({ kind }) => kind === 'features' && (served += 1) > pages && 'errorIn200';
}

function recordRequestedIds() {
  const ids = new Set();
  standIn.fault = ({ layer, parameters }) => {
    if (layer === 2) parameters.objectIds?.split(',').forEach((id) => ids.add(id));
  };
  return ids;
}

const removeSection = (section) => standIn.layers[2].delete(section * 3);

test('stores sections, then forties and lots, then counties, a few requests at once', async () => {
  const saved = await download();
  expect(saved.map(({ task }) => task)).toEqual([
    'KS sections',
    'KS forties and lots',
    'County boundaries',
  ]);
  expect(Object.keys(saved[0].skipped)).toEqual(['noGeometry', 'malformedId', 'strayMeridian']);
  expect(kansas()).toEqual(WHOLE_KANSAS);
  const store = folder.open();
  expect(store.findSections(tractOf(31))[0].polygons).toEqual(HOLED_AND_PARTED);
  expect(store.findSections(tractOf(1))[0].polygons).toHaveLength(2);
  expect(store.sectionsAt(...square(7, 0)[0])).toMatchObject([{ tract: tractOf(7) }]);
  expect(store.isComplete('NE')).toBe(false);
  expect(store.counties().length).toBeGreaterThan(600);
  expect(standIn.mostAtOnce).toBeLessThanOrEqual(3);
  expect(readdirSync(workDir)).toEqual(['lock']);
});

test.each(FAULT_NAMES)('recovers from %s in each kind of request', async (fault) => {
  const failed = new Set();
  standIn.fault = ({ kind }) => !failed.has(kind) && failed.add(kind) && fault;
  await download({ retries: 8, timeoutMs: fault.startsWith('stall') ? 400 : 20_000 });
  expect(failed.size).toBe(5);
  expect(kansas()).toEqual(WHOLE_KANSAS);
});

test('a download that stops changes nothing, and resumes where it was', async () => {
  failAfterPages(9);
  await expect(download()).rejects.toThrow(/KS sections.*error 500: Error performing.*resume/);
  expect(kansas()).toMatchObject({ complete: false, sections: 0 });

  const requested = recordRequestedIds();
  const [{ skipped }] = await download();
  expect(requested.size).toBeLessThanOrEqual(25);
  expect(skipped.noGeometry.count).toBe(1);
  expect(kansas()).toEqual(WHOLE_KANSAS);
});

test.each([
  ['BLM has changed', () => removeSection(5), 34],
  [
    'it is damaged',
    () => writeFileSync(path.join(workDir, 'KS-sections.sqlite'), 'x'.repeat(999)),
    35,
  ],
])('unfinished work is started again if %s', async (_, change, rows) => {
  failAfterPages(9);
  await expect(download()).rejects.toThrow(/resume/);
  change();
  const requested = recordRequestedIds();
  await download();
  expect(requested.size).toBe(rows);
});

test.each([
  ['a listed row never arrives', () => removeSection(30), /lacks what was asked for/],
  [
    'a row is added meanwhile',
    () => standIn.layers[2].set(1, sectionRow(33)),
    /from 35 rows to 36/,
  ],
])('a state is not complete if %s', async (_, change, message) => {
  standIn.fault = ({ kind }) => void (kind === 'features' && change());
  await expect(download()).rejects.toThrow(message);
  expect(kansas().complete).toBe(false);
});

test('a later download drops what BLM removed, in that state only', async () => {
  await download({ states: ['ks,ne'] });
  removeSection(2);
  const [{ removedSections }] = await download({ sectionsOnly: true });
  expect(removedSections).toBe(1);
  expect(kansas()).toMatchObject({ sections: 30, subdivisions: 1 });
  expect(folder.open().findSections(tractOf(1, { townshipDir: 'N' }))).toHaveLength(1);
});

test.each([
  ['no rows', () => standIn.layers[2].clear(), /lists no rows/],
  [
    'no geometry',
    () => standIn.layers[2].forEach((row, id) => id > 9 && delete row.polygons),
    /unusable/,
  ],
])('a service with %s leaves the stored state alone', async (_, spoil, message) => {
  await download();
  spoil();
  await expect(download()).rejects.toThrow(message);
  expect(kansas()).toEqual(WHOLE_KANSAS);
});

test('the survey is kept when the counties fail, and is not fetched again', async () => {
  standIn.fault = ({ kind }) => kind === 'counties' && 'http503';
  await expect(download()).rejects.toThrow(/county boundaries.*HTTP 503.*survey itself is saved/);
  expect(kansas()).toEqual(WHOLE_KANSAS);
  const requested = recordRequestedIds();
  await download();
  expect([requested.size, folder.open().counties().length > 0]).toEqual([0, true]);
});

test('finished work is saved again if the store has gone since', async () => {
  standIn.fault = ({ kind }) => kind === 'counties' && 'http503';
  await expect(download()).rejects.toThrow(/county boundaries/);
  rmSync(folder.surveyFile);
  const requested = recordRequestedIds();
  await download();
  expect([requested.size, kansas()]).toEqual([0, WHOLE_KANSAS]);
});

test('a wrong address fails at once and names its setting', async () => {
  const causes = [];
  await expect(
    download({
      serviceUrl: `${standIn.urls.serviceUrl}/old`,
      onRetry: (cause) => causes.push(cause),
    }),
  ).rejects.toThrow(/HTTP 404.*BLM_SERVICE_URL/);
  expect(causes).toEqual([]);
  expect(() => downloadSettings({ BLM_SERVICE_URL: 'gis.example' })).toThrow(/BLM_SERVICE_URL/);
});

test('a second download into the same folder is refused', async () => {
  const first = download();
  await expect(download()).rejects.toThrow(/Another download/);
  await first;
  expect(kansas()).toEqual(WHOLE_KANSAS);
});
