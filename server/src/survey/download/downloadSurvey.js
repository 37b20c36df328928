import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { STATE_CODES } from '#plss';
import { OperatorError } from '../../operatorError.js';
import { readCensusCounties } from '../import/censusCounties.js';
import { readStateCodes } from '../import/stateCodes.js';
import { takeLock } from '../store/lock.js';
import { changingStore, updateStore } from '../store/update.js';
import { blmLayer, LAYERS } from './blmLayer.js';
import { downloadLayer } from './layerDownload.js';
import { createRequester } from './request.js';
import { removeWorkFile } from './workFile.js';

const taskOf = ({ state, table }) => `${state} ${LAYERS[table].noun}`;

/** Adds to a failure which step it ended, and how to go on. */
const explaining = (task, advice) => (error) => {
  if (!(error instanceof OperatorError)) throw error;
  throw new OperatorError(`Could not download ${task}. ${error.message} ${advice}`);
};

async function downloadLayers(
  jobs,
  { request, serviceUrl, dataDir, workDir, onProgress, onSaved },
) {
  const stopped = (job) =>
    explaining(
      taskOf(job),
      'Run the same command again to resume; if it keeps failing, check BLM_SERVICE_URL.',
    );
  const layers = jobs.map((job) => blmLayer({ request, serviceUrl, ...job }));
  let total = 0;
  onProgress?.({ task: "Counting BLM's rows" });
  for (const [index, job] of jobs.entries())
    total += await layers[index].count().catch(stopped(job));

  let done = 0;
  let allResumed = 0;
  for (const [index, job] of jobs.entries()) {
    const task = taskOf(job);
    const onRows = ({ fetched = 0, resumed = 0 }) => {
      done += fetched + resumed;
      allResumed += resumed;
      onProgress?.({ task, done, resumed: allResumed, total, unit: 'rows' });
    };
    const outcome = await downloadLayer({
      layer: layers[index],
      job,
      dataDir,
      workDir,
      onRows,
    }).catch(stopped(job));
    onSaved?.({ task, count: outcome[job.table], ...outcome });
  }
}

async function downloadCounties({ request, countiesUrl, dataDir, onProgress, onSaved }) {
  const task = 'County boundaries';
  onProgress?.({ task: 'Fetching county boundaries' });
  const counties = await request(countiesUrl, {
    read: async (response) =>
      readCensusCounties(new Uint8Array(await response.arrayBuffer()), 'the reply'),
  });
  onSaved?.({ task, count: counties.length, skipped: {}, ...updateStore(dataDir, { counties }) });
}

/**
 * Downloads the sections of each state (all nine if none is named), then their forties and lots,
 * then the counties. Each is saved as it finishes, and an interrupted run resumes from its work files.
 */
export async function downloadSurvey(typedStates, options) {
  const { dataDir, sectionsOnly, patience, onRetry } = options;
  const states = typedStates.length > 0 ? readStateCodes(typedStates) : STATE_CODES;
  const tables = sectionsOnly ? ['sections'] : ['sections', 'subdivisions'];
  const jobs = tables.flatMap((table) => states.map((state) => ({ state, table })));
  const workDir = path.join(dataDir, 'survey-download');

  await changingStore(dataDir, async () => {
    mkdirSync(workDir, { recursive: true });
    const unlock = takeLock(path.join(workDir, 'lock'), { waitMs: 0 });
    if (!unlock) throw new OperatorError(`Another download into ${dataDir} is running.`);
    const ending = new AbortController();
    try {
      const request = createRequester({ patience, onRetry, signal: ending.signal });
      await downloadLayers(jobs, { ...options, request, workDir });
      await downloadCounties({ ...options, request }).catch(
        explaining(
          'the county boundaries',
          'The survey itself is saved and in use. Check CENSUS_COUNTIES_URL and run the command again, or give the zip to "survey import".',
        ),
      );
      for (const job of jobs) removeWorkFile(workDir, job);
    } finally {
      ending.abort();
      unlock();
    }
  });
}
