import { commonSettings } from '../settings/common.js';
import { coverageLine, coverageOf } from '../survey/store/coverage.js';
import { describeSkips } from '../survey/import/skips.js';
import { createProgress, formatCount, formatMegabytes } from './progress.js';

const counted = (count, one, many) => count && `${formatCount(count)} ${count > 1 ? many : one}`;
const skipLines = (skipped) => describeSkips(skipped).map((phrase) => `  skipped ${phrase}`);

async function readingStore(read) {
  const { openSurveyStore } = await import('../survey/store/surveyStore.js');
  const settings = commonSettings();
  const store = openSurveyStore(settings.dataDir);
  try {
    read(store, settings);
  } finally {
    store.close();
  }
}

const printCoverage = () =>
  readingStore((store, settings) => console.log(coverageLine(store, settings)));

async function download(states, { sectionsOnly }) {
  const { downloadSurvey } = await import('../survey/download/downloadSurvey.js');
  const { downloadSettings } = await import('../settings/download.js');
  const progress = createProgress();
  await downloadSurvey(states, {
    ...downloadSettings(),
    dataDir: commonSettings().dataDir,
    sectionsOnly,
    onProgress: progress.update,
    onRetry(cause) {
      progress.clear();
      console.error(`Trying again after: ${cause}`);
    },
    onSaved({ task, count, removedSections, skipped }) {
      progress.clear();
      console.log([`${task}: saved ${formatCount(count)}.`, ...skipLines(skipped)].join('\n'));
      if (removedSections) console.log(`  removed ${formatCount(removedSections)} that BLM lacks`);
    },
  }).finally(progress.clear);
  await printCoverage();
}

async function runImport(files, { complete }) {
  const { importFiles } = await import('../survey/import/importFiles.js');
  const progress = createProgress();
  const report = await importFiles(files, {
    dataDir: commonSettings().dataDir,
    complete,
    onProgress: progress.update,
  }).finally(progress.clear);
  for (const { file, rows, skipped } of report.files) {
    console.log(
      [`${file}: took ${counted(rows, 'row', 'rows')}.`, ...skipLines(skipped)].join('\n'),
    );
  }
  const amounts = [
    counted(report.sections, 'section', 'sections'),
    counted(report.subdivisions, 'forty or lot', 'forties and lots'),
    counted(report.counties, 'county', 'counties'),
  ].filter(Boolean);
  console.log(`Imported ${new Intl.ListFormat('en-GB').format(amounts)}.`);
  if (!report.changed) console.log('The store already held all of this; nothing changed.');
  await printCoverage();
}

const statusRow = (state, sections, subdivisions, coverage) =>
  `${state.padEnd(5)}${sections.padStart(10)}${subdivisions.padStart(18)}  ${coverage}`;

function printStatus(store, settings, { json }) {
  const { file, states } = store.status();
  const counties = store.counties()?.length ?? 0;
  if (json) return console.log(JSON.stringify({ file, states, counties }));
  console.log(
    file
      ? `Survey file: ${file.path}, ${formatMegabytes(file.bytes)}, last changed ${file.changedAt}`
      : `No survey file in ${settings.dataDir}.`,
  );
  console.log(statusRow('State', 'Sections', 'Forties and lots', 'Positions'));
  for (const entry of states) {
    const counts = [entry.sections, entry.subdivisions].map(formatCount);
    console.log(statusRow(entry.state, ...counts, coverageOf(entry, settings)));
  }
  console.log(`Counties: ${counties ? `${counties} from the Census Bureau` : 'built-in, coarse'}.`);
  console.log(coverageLine(store, settings));
}

export function addSurveyCommands(program) {
  const survey = program.command('survey').description('fill and report the survey store');
  survey
    .command('download')
    .description("download BLM's survey and the Census counties; run it again to resume")
    .argument('[states...]', 'state codes, such as KS NE (default: all nine)')
    .option('--sections-only', 'leave out the forties and lots')
    .action(download);
  survey
    .command('import')
    .description("import GeoJSON with BLM's id fields, or the Census county zip")
    .argument('<files...>')
    .option(
      '--complete <states>',
      'answer these states (such as KS,NE) from the survey alone',
      (states, earlier = []) => [...earlier, states],
    )
    .action(runImport);
  survey
    .command('status')
    .description('show which states are surveyed')
    .option('--json', 'print one line of JSON')
    .action((options) => readingStore((store, settings) => printStatus(store, settings, options)));
}
