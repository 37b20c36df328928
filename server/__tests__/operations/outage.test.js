import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import net from 'node:net';
import path from 'node:path';
import { pipeline } from 'node:stream';
import Sqlite from 'better-sqlite3';
import pRetry from 'p-retry';
import pg from 'pg';
import { PASSWORD, SECTION_LOOKUP } from '../support/apiClient.js';
import { onPostgres, storageForEachTest } from '../support/storage.js';
import { startTestServer } from '../support/testServer.js';

const cleanUps = [];
afterEach(async () => {
  while (cleanUps.length > 0) await cleanUps.pop()();
});
const storage = storageForEachTest();

/** Relays to the test database, until it is cut. */
async function startRelay(databaseUrl) {
  const target = new URL(databaseUrl);
  const sockets = new Set();
  const relay = net.createServer((socket) => {
    sockets.add(socket);
    pipeline(socket, net.connect(target.port || 5432, target.hostname), socket, () => {});
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  const { port } = relay.address();
  return {
    url: Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${port}` }).href,
    cut() {
      relay.close();
      sockets.forEach((socket) => socket.destroy());
    },
    mend: () => once(relay.listen(port, '127.0.0.1'), 'listening'),
  };
}

async function serve(env) {
  const server = await startTestServer({ ...storage.env, ...env });
  cleanUps.push(server.close);
  return { server, user: await server.newUser() };
}

if (onPostgres) {
  test('an outage gives 503 everywhere, signs nobody out, and ends by itself', async () => {
    const relay = await startRelay(storage.env.DATABASE_URL);
    cleanUps.push(relay.cut);
    const { server, user } = await serve({ DATABASE_URL: relay.url });
    const requests = [
      () => user.get('/health'),
      () => user.get(SECTION_LOOKUP),
      () => user.save(randomUUID()),
      () => server.refresh(user.refreshToken),
      () => server.form('sign-in/email', { email: user.email, password: PASSWORD }),
    ];
    const statuses = () => Promise.all(requests.map(async (send) => (await send()).status));

    const underWay = Array.from({ length: 20 }, () => user.save(randomUUID()));
    await Promise.race(underWay);
    relay.cut();
    for (const { status } of await Promise.all(underWay)) expect([200, 503]).toContain(status);
    // More rounds than the wrong passwords that one address may try.
    for (let round = 0; round < 12; round++) expect(await statuses()).toEqual(Array(5).fill(503));
    await relay.mend();
    expect(await statuses()).toEqual(Array(5).fill(200));
  });

  test('a read-only database is unhealthy', async () => {
    const relay = await startRelay(storage.env.DATABASE_URL);
    cleanUps.push(relay.cut);
    const { user } = await serve({ DATABASE_URL: relay.url });
    const owner = new pg.Client(storage.env.DATABASE_URL);
    await owner.connect();
    await owner
      .query(`alter database ${owner.database} set default_transaction_read_only = on`)
      .finally(() => owner.end());
    relay.cut();
    await relay.mend();
    await pRetry(async () => expect((await user.get('/me')).status).toBe(200), { minTimeout: 20 });
    expect((await user.get('/health')).status).toBe(503);
  });
} else {
  test('a file that another program has locked gives 503 on writes, and recovers', async () => {
    const { user } = await serve();
    const other = new Sqlite(path.join(storage.env.DATA_DIR, 'accounts.sqlite'));
    other.exec('begin immediate');
    expect((await user.get(SECTION_LOOKUP)).status).toBe(200);
    expect((await user.save(randomUUID())).body.error.code).toBe('unavailable');
    expect((await user.get('/health')).status).toBe(503);
    other.close();
    expect((await user.get('/health')).status).toBe(200);
    expect((await user.save(randomUUID())).status).toBe(200);
  });
}
