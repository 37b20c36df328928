import { existsSync, watch } from 'node:fs';
import { describeProgress } from '../../src/cli/progress.js';
import { runSurveyCommand, startSurveyCommand } from '../support/surveyCommand.js';
import {
  collectionOf,
  sectionRow,
  square,
  subdivisionRow,
  surveyFolder,
} from '../support/surveyRows.js';
import { startSurveyStandIn } from '../support/surveyStandIn.js';

let folder;
beforeEach(() => (folder = surveyFolder()));
afterEach(() => folder.remove());

function townshipRows(township) {
  const townshipId = `KS06${String(township).padStart(3, '0')}0S0050W0`;
  return Array.from({ length: 36 }, (_, index) =>
    sectionRow(index + 1, [[square(index, township)]], townshipId),
  );
}

const manyTownships = (count) =>
  Array.from({ length: count }, (_, index) => townshipRows(index + 1)).flat();

const storedSections = () =>
  folder
    .open()
    .status()
    .states.reduce((sum, { sections }) => sum + sections, 0);

test('import reports what it took and skipped, and status what is there', async () => {
  const file = folder.write(
    collectionOf([sectionRow(1), sectionRow(2, null), subdivisionRow(1, 'L1')]),
  );
  const imported = await runSurveyCommand(['import', '--complete', 'KS', file], folder);
  expect(imported.stdout).toContain('skipped 1 with no geometry, such as KS060120S0050W0SN020');
  expect(imported.stdout).toContain('Imported 1 section and 1 forty or lot.');

  const { stdout } = await runSurveyCommand(['status'], {
    ...folder,
    env: { NODE_ENV: 'production' },
  });
  expect(stdout).toMatch(/^KS +1 +1 +surveyed$/m);
  expect(stdout).toMatch(/^NE +0 +0 +not installed$/m);
});

test('a data folder that is a file gets a message, not a stack', async () => {
  const file = folder.write(collectionOf([sectionRow(1)]));
  const { code, stderr } = await runSurveyCommand(['import', file], { dataDir: file });
  expect([code, stderr]).toEqual([1, expect.stringMatching(/^Cannot .*\n$/)]);
});

test('imports that run at once all arrive', async () => {
  const townships = manyTownships(120);
  const files = [0, 1, 2].map((share) =>
    folder.write(collectionOf(townships.filter((_, index) => index % 3 === share))),
  );
  const runs = await Promise.all(files.map((file) => runSurveyCommand(['import', file], folder)));
  expect(runs.map(({ code }) => code)).toEqual([0, 0, 0]);
  expect(storedSections()).toBe(120 * 36);
});

test('an import killed while writing leaves the store whole, and blocks nothing', async () => {
  await folder.importRows(townshipRows(1));
  const file = folder.write(collectionOf(manyTownships(300)));
  const { child, finished } = startSurveyCommand(['import', file], folder);
  const watcher = watch(
    folder.dataDir,
    (_, name) => name.endsWith('.next') && child.kill('SIGKILL'),
  );
  await finished;
  watcher.close();
  const wasCaughtWriting = existsSync(`${folder.surveyFile}.next`);
  expect(storedSections()).toBe(wasCaughtWriting ? 36 : 300 * 36);

  await runSurveyCommand(['import', file], folder);
  expect([storedSections(), existsSync(`${folder.surveyFile}.next`)]).toEqual([300 * 36, false]);
});

test('a download killed again and again gives the same file as an unbroken one', async () => {
  const standIn = await startSurveyStandIn({
    maxRecordCount: 10,
    sections: manyTownships(4),
    subdivisions: Array.from({ length: 50 }, (_, lot) => subdivisionRow(1, `L${lot + 1}`)),
  });
  const unbroken = surveyFolder();
  try {
    await runSurveyCommand(['download', 'KS'], { ...unbroken, standIn });
    for (const lastRequest of [9, 13, 17]) {
      const { child, finished } = startSurveyCommand(['download', 'KS'], { ...folder, standIn });
      let requests = 0;
      standIn.fault = () => (requests += 1) >= lastRequest && child.kill('SIGKILL') && 'stall';
      expect((await finished).signal).toBe('SIGKILL');
      expect([0, 144]).toContain(storedSections());
    }
    standIn.fault = undefined;
    const { stdout } = await runSurveyCommand(['download', 'KS'], { ...folder, standIn });
    expect(stdout).toContain('KS sections: saved 144.');
    expect(folder.bytes().equals(unbroken.bytes())).toBe(true);
  } finally {
    standIn.close();
    unbroken.remove();
  }
});

test('the time left comes from the rate of this run, not from resumed work', () => {
  const progress = { task: 'KS sections', done: 6000, resumed: 5000, total: 10_000, unit: 'rows' };
  expect(describeProgress(progress, 60_000)).toBe(
    'KS sections: 6,000 of 10,000 rows in all (60%), about 4 min left',
  );
});
