import { existsSync, mkdirSync, renameSync, rmSync } from 'node:fs';
import path from 'node:path';
import { NO_TABLES } from '#locator';
import { OperatorError } from '../../operatorError.js';
import { openSurveyStore } from './surveyStore.js';
import { takeLock } from './lock.js';
import { mergeChange } from './merge.js';
import { createSurveyFile, openSurveyFile, surveyPath } from './surveyFile.js';

const LOCK_WAIT_MS = 30 * 60_000;

/** Runs work that writes under `dataDir`, once the store there is known to be fit to change. */
export async function changingStore(dataDir, work) {
  openSurveyStore(dataDir).close();
  try {
    mkdirSync(dataDir, { recursive: true });
    return await work();
  } catch (error) {
    if (!error.syscall && !/^SQLITE_(FULL|IOERR|CANTOPEN|READONLY)/.test(error.code)) throw error;
    throw new OperatorError(
      `Cannot write the survey data: ${error.message}. Check the space and permissions of ${dataDir} and of the temporary folder (SQLITE_TMPDIR).`,
    );
  }
}

function writeNextFile(file, nextFile, change) {
  const stored = existsSync(file) ? openSurveyFile(file) : NO_TABLES;
  let next;
  try {
    next = createSurveyFile(nextFile);
    const outcome = mergeChange(stored, next, change);
    next.finish();
    return outcome;
  } finally {
    next?.close();
    stored.close();
  }
}

/**
 * Applies a change (see `mergeChange`) by writing a whole new file and renaming it into place, so
 * that readers, and a crash, only ever meet the old data or the new.
 */
export function updateStore(dataDir, change) {
  const file = surveyPath(dataDir);
  const nextFile = `${file}.next`;
  const unlock = takeLock(path.join(dataDir, 'survey.lock'), { waitMs: LOCK_WAIT_MS });
  if (!unlock) throw new OperatorError(`Another import is still writing ${file}. Try again later.`);
  try {
    rmSync(nextFile, { force: true });
    const outcome = writeNextFile(file, nextFile, change);
    if (outcome.changed) renameSync(nextFile, file);
    return outcome;
  } finally {
    rmSync(nextFile, { force: true });
    unlock();
  }
}
