import { execFile, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs';
import net from 'node:net';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import pRetry from 'p-retry';

const run = promisify(execFile);
const DEBIAN_VERSIONS = '/usr/lib/postgresql';

/** POSTGRES_BIN, or else Debian's newest version, which it keeps off the PATH, or else the PATH. */
function program(name) {
  const versions = fs.existsSync(DEBIAN_VERSIONS) ? fs.readdirSync(DEBIAN_VERSIONS) : [];
  const debian = versions.length > 0 ? `${DEBIAN_VERSIONS}/${Math.max(...versions)}/bin` : '';
  return path.join(process.env.POSTGRES_BIN ?? debian, name);
}

/** PostgreSQL refuses to run as root. */
async function unprivilegedUser() {
  if (process.getuid() !== 0) return {};
  const idOf = async (flag) => Number((await run('id', [flag, 'nobody'])).stdout);
  return { uid: await idOf('-u'), gid: await idOf('-g') };
}

async function freePort() {
  const probe = net.createServer();
  await once(probe.listen(0, '127.0.0.1'), 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

async function createCluster(folder, user) {
  const password = randomBytes(16).toString('hex');
  fs.writeFileSync(path.join(folder, 'password'), password);
  for (const owned of user.uid ? [folder, path.join(folder, 'password')] : []) {
    fs.chownSync(owned, user.uid, user.gid);
  }
  const options = '-D data -U postgres --pwfile password -A scram-sha-256 -E UTF8 --no-locale -N';
  await run(program('initdb'), options.split(' '), { cwd: folder, ...user });
  return password;
}

/**
 * Starts a throwaway PostgreSQL on loopback, with `settings` by their names in postgresql.conf.
 * `stop()` ends it and deletes its files.
 */
export async function startPostgres(settings = {}) {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'land-locator-postgres-'));
  let server;
  async function stop() {
    if (server?.kill('SIGINT')) await once(server, 'exit');
    fs.rmSync(folder, { recursive: true, force: true });
  }

  try {
    const user = await unprivilegedUser();
    const password = await createCluster(folder, user);
    const port = String(await freePort());
    const address = ['-h', '127.0.0.1', '-p', port];
    const chosen = Object.entries(settings).map(([name, value]) => `--${name}=${value}`);
    const options = ['-D', 'data', '-k', '', '-N', '300', ...address, ...chosen];
    server = spawn(program('postgres'), options, {
      cwd: folder,
      stdio: 'ignore',
      ...user,
    });
    await pRetry(() => run(program('pg_isready'), address), {
      retries: 300,
      factor: 1,
      minTimeout: 100,
    });
    return { url: `postgres://postgres:${password}@127.0.0.1:${port}/postgres`, stop };
  } catch (error) {
    await stop();
    throw new Error(`Cannot start PostgreSQL; install it or set POSTGRES_BIN: ${error.message}`, {
      cause: error,
    });
  }
}
