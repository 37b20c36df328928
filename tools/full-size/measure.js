import { statSync } from 'node:fs';
import { runSurveyCommand } from '../../server/__tests__/support/surveyCommand.js';
import { formatCount, formatMegabytes } from '../../server/src/cli/progress.js';
import { openSurveyStore } from '../../server/src/survey/store/surveyStore.js';

const nodeArgs = ['--import', new URL('printPeakMemory.js', import.meta.url).href];

/** Runs a survey command to its end, and prints its time and memory and what the store then holds. */
export async function measureCommand(title, args, options) {
  const startedAt = performance.now();
  const { code, stderr } = await runSurveyCommand(args, { ...options, nodeArgs });
  const elapsedMs = performance.now() - startedAt;
  if (code !== 0) throw new Error(`survey ${args.join(' ')} failed:\n${stderr}`);

  const store = openSurveyStore(options.dataDir);
  const { file, states } = store.status();
  store.close();
  const total = (kind) => formatCount(states.reduce((sum, state) => sum + state[kind], 0));
  const peakBytes = Number(/peak bytes: (\d+)/.exec(stderr)[1]);
  console.log(
    `${title}: ${(elapsedMs / 1000).toFixed(1)} s, peak memory ${formatMegabytes(peakBytes)}; ` +
      `${total('sections')} sections and ${total('subdivisions')} forties in ${formatMegabytes(file.bytes)}`,
  );
  return { elapsedMs, file: file.path };
}

export const megabytesOf = (file) => formatMegabytes(statSync(file).size);
