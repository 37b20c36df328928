import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';

const MAIN = fileURLToPath(new URL('../../src/cli/main.js', import.meta.url));

/** Starts `land-locator survey …`. A download needs `standIn`, so that none can reach BLM. */
export function startSurveyCommand(args, { dataDir, standIn, env, nodeArgs = [] }) {
  if (args[0] === 'download' && !standIn) throw new Error('A download needs a stand-in.');
  const child = spawn(process.execPath, [...nodeArgs, MAIN, 'survey', ...args], {
    env: {
      ...process.env,
      NODE_ENV: '',
      PUBLIC_URL: '',
      DATA_DIR: dataDir,
      ...standIn?.env,
      ...env,
    },
  });
  const finished = Promise.all([text(child.stdout), text(child.stderr), once(child, 'close')]).then(
    ([stdout, stderr, [code, signal]]) => ({ stdout, stderr, code, signal }),
  );
  return { child, finished };
}

export const runSurveyCommand = (args, options) => startSurveyCommand(args, options).finished;
