import { readFileSync } from 'node:fs';
import path from 'node:path';
import { startSurveyCommand } from '../../server/__tests__/support/surveyCommand.js';
import { startSurveyStandIn } from '../../server/__tests__/support/surveyStandIn.js';
import { surveyPath } from '../../server/src/survey/store/surveyFile.js';
import { fullSizeSections } from '../full-size/generate.js';
import { inScratchFolder } from '../scratchFolder.js';
import { measureCommand } from '../full-size/measure.js';

const DOWNLOAD = ['download', '--sections-only'];
const KILLS = 8;

/** Runs a download until it finishes, killing the first runs at random. Gives those moments. */
async function downloadWithKills(options, unbrokenMs) {
  const moments = [];
  for (;;) {
    const afterMs = Math.random() * unbrokenMs * 0.25;
    const { child, finished } = startSurveyCommand(DOWNLOAD, options);
    const timer = setTimeout(() => moments.length < KILLS && child.kill('SIGKILL'), afterMs);
    const { code, stderr } = await finished;
    clearTimeout(timer);
    if (code === 0) return moments;
    if (!child.killed) throw new Error(`A resumed download failed:\n${stderr}`);
    moments.push((afterMs / 1000).toFixed(1));
  }
}

export async function report() {
  console.log('\nFull size: sections made from the grid, served by a stand-in for BLM');
  const standIn = await startSurveyStandIn({ sections: fullSizeSections() });
  try {
    await inScratchFolder(async (folder) => {
      const into = (name) => ({ dataDir: path.join(folder, name), standIn });
      const unbroken = await measureCommand('Unbroken download', DOWNLOAD, into('unbroken'));
      const moments = await downloadWithKills(into('killed'), unbroken.elapsedMs);
      console.log(
        `Killed ${moments.length} runs of another download, after ${moments.join(', ')} s`,
      );
      const resumedFile = surveyPath(into('killed').dataDir);
      const isSame = readFileSync(unbroken.file).equals(readFileSync(resumedFile));
      console.log(`The two survey files are ${isSame ? 'the same, byte for byte' : 'DIFFERENT'}`);
      if (!isSame) process.exitCode = 1;
    });
  } finally {
    standIn.close();
  }
}
