import { existsSync } from 'node:fs';
import { NO_TABLES } from '#locator';
import { cutPacks } from '../../src/packs/cutPacks.js';
import { openSurveyFile, surveyPath } from '../../src/survey/store/surveyFile.js';

/** The bytes of each of the `states`' packs, for the survey under `dataDir`. */
export function packBytesOf(dataDir, options) {
  const file = surveyPath(dataDir);
  const tables = existsSync(file) ? openSurveyFile(file) : NO_TABLES;
  const packs = [...cutPacks(tables, options)].map(({ state, bytes }) => [state, bytes]);
  tables.close();
  return Object.fromEntries(packs);
}

/** Bytes as the file that `openPack` takes. */
export const fileOf = (bytes) => ({
  name: 'test',
  size: bytes.length,
  read: (offset, length) => Uint8Array.from(bytes.subarray(offset, offset + length)),
});
