import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { apiClient } from './apiClient.js';

const MAIN = fileURLToPath(new URL('../../src/cli/main.js', import.meta.url));

// Run from the data directory, so that a developer's own .env is not read.
const optionsFor = (env) => ({ cwd: env.DATA_DIR, env: { PORT: '0', ...env } });

export const runAccountCommand = (env, ...words) =>
  new Promise((resolve) => {
    const command = [MAIN, 'account', ...words];
    execFile(process.execPath, command, optionsFor(env), (error, stdout, stderr) =>
      resolve({ exitCode: error?.code ?? 0, stdout, stderr }),
    );
  });

/** `land-locator serve` as its own process. `stop(signal)` resolves with its exit code. */
export async function spawnServer(env) {
  const child = spawn(process.execPath, [MAIN, 'serve'], optionsFor(env));
  const exited = once(child, 'close');
  let errors = '';
  child.stderr.on('data', (text) => (errors += text));

  async function stop(signal = 'SIGTERM') {
    child.kill(signal);
    return (await exited)[0];
  }

  for await (const line of createInterface({ input: child.stdout })) {
    const url = /running at (\S+)/.exec(line)?.[1];
    if (url) return { ...apiClient(url), stop, errors: () => errors };
  }
  child.stdout.resume();
  throw new Error(`serve ended with code ${(await exited)[0]}: ${errors}`);
}
