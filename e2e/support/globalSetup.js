import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { backendEnvironment, CLI } from './cli.js';

const printedAddress = (server) =>
  new Promise((resolve, reject) => {
    server.stdout.on('data', (text) => {
      const address = /http:\/\/[\w.]+:\d+/.exec(text);
      if (address) resolve(address[0]);
    });
    server.on('exit', (code) => reject(new Error(`The server stopped with code ${code}`)));
  });

/** Starts the real backend on an empty data folder. It serves the web build in WEB_DIR. */
export default async function startBackend() {
  process.env.E2E_DATA_DIR = await mkdtemp(path.join(tmpdir(), 'land-locator-e2e-'));
  const server = spawn(process.execPath, [CLI, 'serve'], {
    env: { ...backendEnvironment(), PORT: process.env.E2E_PORT ?? '0', LOG_LEVEL: 'error' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const stopped = once(server, 'exit');
  process.env.E2E_URL = await printedAddress(server);

  return async () => {
    server.kill();
    await stopped;
    await rm(process.env.E2E_DATA_DIR, { recursive: true });
  };
}
