import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

export const ROOT = path.join(import.meta.dirname, '..');
export const CLIENT = path.join(ROOT, 'client');

// Expo would otherwise contact its own servers.
const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

async function exitCodeOf(cwd, command, stdio) {
  const [code] = await once(spawn(`npm ${command}`, { cwd, env, stdio, shell: true }), 'exit');
  return code;
}

/** Runs an npm command in a package, and stops this script if it fails. */
export async function npm(cwd, command) {
  const code = await exitCodeOf(cwd, command, 'inherit');
  if (code !== 0) process.exit(code ?? 1);
}

export const installMissing = () =>
  Promise.all(
    [ROOT, CLIENT].map(async (cwd) => {
      if ((await exitCodeOf(cwd, 'ls --depth=0 --include=dev', 'ignore')) === 0) return;
      console.log(`Installing the packages of ${cwd === ROOT ? 'the backend' : 'the app'}…`);
      await npm(cwd, 'ci --include=dev --no-audit --no-fund --loglevel=error');
    }),
  );
