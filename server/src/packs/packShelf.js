import { execFile } from 'node:child_process';
import { hash } from 'node:crypto';
import { mkdir, mkdtemp, readdir, readFile, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { PACK_FORMAT } from '#locator';
import { BOUNDARIES_FILE, GRID_FILE } from '../builtIn/builtIn.js';
import { surveyPath } from '../survey/store/surveyFile.js';
import { fileVersionOf } from '../survey/store/surveyStore.js';

export const LIST_FILE = 'packs.json';
export const packFileName = (state) => `${state}.pack`;

const BUILDER = fileURLToPath(new URL('./buildPacks.js', import.meta.url));
// Left to itself, V8 would take twice the memory before collecting any.
const HEAP_LIMIT = '--max-old-space-size=384';
const UNFINISHED = 'unfinished-';
/** Until then, an unfinished folder may be the work of another server on the same disk. */
const ABANDONED_AFTER_MS = 3_600_000;
/** A build that failed, as on a full disk, is not run again for every phone that asks. */
const RETRY_AFTER_MS = 30_000;

/**
 * The packs for the data now under `dataDir`. They are built when first asked for, in another
 * process, and kept on disk until the data changes.
 */
export function openPackShelf({ dataDir, allowsEstimates }) {
  const shelf = path.join(dataDir, 'packs');
  const stopping = new AbortController();
  const builds = new Map();
  let lastBuild = Promise.resolve();

  // The builder is among the sources, so that installing a release makes its own packs.
  function currentFolder() {
    const sources = [surveyPath(dataDir), GRID_FILE, BOUNDARIES_FILE, BUILDER].map(fileVersionOf);
    const mark = hash('sha256', JSON.stringify([PACK_FORMAT, allowsEstimates, sources]));
    return path.join(shelf, mark.slice(0, 16));
  }

  async function removeOthers(folder) {
    for (const name of await readdir(shelf)) {
      const other = path.join(shelf, name);
      const changedAt = (await stat(other).catch(() => null))?.mtimeMs;
      const isInUse = name.startsWith(UNFINISHED) && Date.now() - changedAt < ABANDONED_AFTER_MS;
      if (other !== folder && !isInUse) await rm(other, { recursive: true, force: true });
    }
  }

  async function build(folder) {
    await mkdir(shelf, { recursive: true });
    await removeOthers(folder);
    const work = await mkdtemp(path.join(shelf, UNFINISHED));
    try {
      const job = JSON.stringify({ dataDir, folder: work, allowsEstimates });
      await promisify(execFile)(process.execPath, [HEAP_LIMIT, BUILDER, job], {
        signal: stopping.signal,
      });
      await rename(work, folder).catch((error) => {
        // Another server finished the same packs first.
        if (error.code !== 'ENOTEMPTY') throw error;
      });
    } finally {
      await rm(work, { recursive: true, force: true });
    }
  }

  /** One build at a time, shared by all who wait for it. */
  function built(folder) {
    if (!builds.has(folder)) {
      const forget = () => builds.delete(folder);
      const building = lastBuild.then(() => build(folder));
      lastBuild = building.then(forget, () => void setTimeout(forget, RETRY_AFTER_MS).unref());
      builds.set(folder, building);
    }
    return builds.get(folder);
  }

  return {
    /** `[{state, version, bytes, file}]`. */
    async list() {
      const folder = currentFolder();
      const readList = () => readFile(path.join(folder, LIST_FILE));
      const text = await readList().catch(() => built(folder).then(readList));
      return JSON.parse(text).map((pack) => ({
        ...pack,
        file: path.join(folder, packFileName(pack.state)),
      }));
    },
    close() {
      stopping.abort();
      return lastBuild;
    },
  };
}
