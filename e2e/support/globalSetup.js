import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { startServer } from '../../tools/startServer.js';
import { backendEnvironment, CLI } from './cli.js';

/** Starts the real backend on an empty data folder. It serves the web build in WEB_DIR. */
export default async function startBackend() {
  process.env.E2E_DATA_DIR = await mkdtemp(path.join(tmpdir(), 'land-locator-e2e-'));
  const server = await startServer([CLI, 'serve'], {
    env: { ...backendEnvironment(), PORT: process.env.E2E_PORT ?? '0', LOG_LEVEL: 'error' },
  });
  process.env.E2E_URL = server.url;

  return async () => {
    await server.stop();
    await rm(process.env.E2E_DATA_DIR, { recursive: true });
  };
}
