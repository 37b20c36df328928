import { access, constants, readFile, stat } from 'node:fs/promises';
import { OperatorError } from '../../operatorError.js';
import { openStaging } from '../store/staging.js';
import { changingStore, updateStore } from '../store/update.js';
import { readCensusCounties } from './censusCounties.js';
import { streamFeatures } from './featureStream.js';
import { readRows } from './rows.js';
import { addSkips, describeSkips } from './skips.js';
import { readStateCodes } from './stateCodes.js';

/** After this many projected or swapped rows and no good one, the rest is not worth reading. */
const HOPELESS_ROWS = 1000;
const MAX_ZIP_BYTES = 200e6;

const isZip = (file) => /\.zip$/i.test(file);

async function sizeOf(file) {
  await access(file, constants.R_OK).catch(({ code }) => {
    throw new OperatorError(`Cannot read ${file}: ${code === 'ENOENT' ? 'no such file' : code}.`);
  });
  const found = await stat(file);
  if (found.isDirectory() || (isZip(file) && found.size > MAX_ZIP_BYTES)) {
    throw new OperatorError(
      `${file} is neither a GeoJSON file nor the county zip. Convert a geodatabase with ogr2ogr first.`,
    );
  }
  return found.size;
}

const isHopeless = ({ projected, swappedAxes }) =>
  (projected?.count ?? 0) + (swappedAxes?.count ?? 0) >= HOPELESS_ROWS;

async function stageFile(file, staging, onBytes) {
  const summary = { file, rows: 0, skipped: {} };
  for await (const { features, bytes } of streamFeatures(file)) {
    const { rows, skipped } = readRows(features);
    staging.add(rows);
    summary.rows += rows.length;
    addSkips(summary.skipped, skipped);
    onBytes(bytes);
    if (summary.rows === 0 && isHopeless(summary.skipped)) break;
  }
  if (summary.rows === 0) {
    const found = describeSkips(summary.skipped).join('; ') || 'none';
    throw new OperatorError(`${file} has no usable sections, forties or lots. Its rows: ${found}.`);
  }
  return summary;
}

/**
 * Imports GeoJSON files, and the county zip, as one change: all of it, or none. Gives
 * `{changed, sections, subdivisions, counties, complete, files: [{file, rows, skipped}]}`.
 */
export async function importFiles(files, { dataDir, complete: typedStates = [], onProgress }) {
  const complete = readStateCodes(typedStates);
  const sizes = await Promise.all(files.map(sizeOf));
  const total = sizes.reduce((sum, size) => sum + size, 0);
  let done = 0;
  function onBytes(bytes) {
    done += bytes;
    onProgress?.({ task: 'Reading', done, total, unit: 'bytes' });
  }

  return changingStore(dataDir, async () => {
    const staging = openStaging();
    try {
      const summaries = [];
      let counties;
      for (const file of files) {
        if (isZip(file)) counties = await readCensusCounties(await readFile(file), file);
        else summaries.push(await stageFile(file, staging, onBytes));
      }
      onProgress?.({ task: 'Writing the survey file' });
      const outcome = updateStore(dataDir, { staging, complete, counties });
      return { ...outcome, counties: counties?.length ?? 0, complete, files: summaries };
    } finally {
      staging.close();
    }
  });
}
