import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Runs `work` with a temporary folder, which is removed afterwards. */
export async function inScratchFolder(work) {
  const folder = mkdtempSync(path.join(tmpdir(), 'land-locator-'));
  try {
    return await work(folder);
  } finally {
    rmSync(folder, { recursive: true });
  }
}
