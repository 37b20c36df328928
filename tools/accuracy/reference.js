import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'csv-parse/sync';
import { LocatorError } from '#plss';
import { createLookupService } from '../../server/src/services/lookup.js';
import { importFiles } from '../../server/src/survey/import/importFiles.js';
import { inScratchFolder } from '../scratchFolder.js';

export const readCsv = (file) => parse(readFileSync(file), { columns: true });

export const readFeatures = (file) => JSON.parse(readFileSync(file, 'utf8')).features;

export const readJsonLines = (file) =>
  readFileSync(file, 'utf8')
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));

export const centerOf = ({ centerLat, centerLon }) => ({ lat: centerLat, lon: centerLon });

export const filesIn = (folder) => readdirSync(folder).map((name) => path.join(folder, name));

export const share = (hits, total) => `${((100 * hits) / total).toFixed(2)}% (${hits} of ${total})`;

/** A lookup's result, or its error code as `{refused}`. */
export function attempt(locate) {
  try {
    return locate();
  } catch (error) {
    if (error instanceof LocatorError) return { refused: error.code };
    throw error;
  }
}

/** Runs `use` with a lookup service over a throwaway store of these files. */
export const withImported = (files, use) =>
  inScratchFolder(async (dataDir) => {
    if (files.length > 0) await importFiles(files, { dataDir });
    const lookup = createLookupService({ dataDir, allowsEstimates: true });
    await use(lookup, dataDir);
    lookup.close();
  });
