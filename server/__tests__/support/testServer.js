import { createLog } from '../../src/log.js';
import { startServer } from '../../src/server.js';
import { serverSettings } from '../../src/settings/server.js';
import { openAccountServices } from '../../src/services/accountServices.js';
import { apiClient } from './apiClient.js';
import { freshStorage } from './storage.js';

/** The real server in this process, on a free port. `env` must name its storage. */
export async function startTestServer(env) {
  const settings = serverSettings({ PORT: '0', WEB_DIR: `${env.DATA_DIR}/web`, ...env });
  const logLines = [];
  const log = createLog('info', { write: (line) => logLines.push(line) });
  const { port, close } = await startServer(settings, log);
  return { ...apiClient(`http://127.0.0.1:${port}`), port, settings, logLines, close };
}

/** One server on fresh storage for the block, with `services` for looking behind it. */
export function serverForAllTests(env) {
  const server = {};
  let storage;
  beforeAll(async () => {
    storage = await freshStorage();
    server.env = { ...storage.env, ...env };
    Object.assign(server, await startTestServer(server.env));
    server.services = await openAccountServices(server.settings);
  });
  afterAll(async () => {
    await server.services?.close();
    await server.close?.();
    await storage.remove();
  });
  return server;
}
