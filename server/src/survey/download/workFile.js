import { rmSync } from 'node:fs';
import path from 'node:path';
import { openStaging } from '../store/staging.js';

/** BLM can move a corner without changing an id, so old unfinished work is not resumed. */
const MAX_AGE_MS = 7 * 24 * 3600_000;

const workPath = (workDir, { state, table }) => path.join(workDir, `${state}-${table}.sqlite`);

export function removeWorkFile(workDir, job) {
  for (const suffix of ['-journal', '']) rmSync(workPath(workDir, job) + suffix, { force: true });
}

function resumeWork(file, plan) {
  let staging;
  try {
    staging = openStaging(file);
    const [start, ...notes] = staging.notes();
    const batches = notes.filter((note) => 'batch' in note);
    if (start?.plan === plan && Date.now() - start.startedAt < MAX_AGE_MS) {
      if (staging.isSound()) return { staging, batches, saved: notes.at(-1)?.saved };
    }
  } catch (error) {
    if (!/^SQLITE_(CORRUPT|NOTADB)/.test(error.code)) throw error;
  }
  staging?.close();
  return null;
}

/**
 * The staging file of one state and layer, with the notes of the batches already in it, and the
 * outcome if it was `saved`. Work that is damaged, or was done for another `plan`, is started again.
 */
export function openWorkFile(workDir, job, plan) {
  const file = workPath(workDir, job);
  const resumed = resumeWork(file, plan);
  if (resumed) return resumed;
  removeWorkFile(workDir, job);
  const staging = openStaging(file);
  staging.add([], { plan, startedAt: Date.now() });
  return { staging, batches: [] };
}
