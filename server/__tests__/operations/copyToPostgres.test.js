import { randomUUID } from 'node:crypto';
import { SECTION_LOOKUP } from '../support/apiClient.js';
import { runAccountCommand } from '../support/serverProcess.js';
import { onPostgres, storageForEachTest } from '../support/storage.js';
import { startTestServer } from '../support/testServer.js';

const storage = storageForEachTest();
const copy = (env = storage.env) => runAccountCommand(env, 'copy-to-postgres');

async function withServer(env, task) {
  const server = await startTestServer(env);
  return task(server).finally(server.close);
}

test('it asks for DATABASE_URL', async () => {
  expect((await copy({ DATA_DIR: storage.env.DATA_DIR })).stderr).toMatch('Set DATABASE_URL');
});

if (onPostgres) {
  test('accounts, sign-ins and cursors go on working, and a second copy is refused', async () => {
    const sqlite = { DATA_DIR: storage.env.DATA_DIR };
    const before = await withServer(sqlite, async (server) => {
      const user = await server.newUser();
      const note = 'NUL \0 and ½';
      await Promise.all(Array.from({ length: 210 }, () => user.save(randomUUID(), { note })));
      await runAccountCommand(sqlite, 'subscribe', user.email, '--until', '2030-05-01');
      return { user, profile: (await user.get('/me')).body, ...(await user.pull()) };
    });
    await withServer(storage.env, async () => {});
    expect((await copy()).stdout).toMatch('Copied 1 account.');

    await withServer(storage.env, async (server) => {
      const device = server.device(before.user);
      expect((await device.get('/me')).body).toEqual(before.profile);
      expect((await device.get(SECTION_LOOKUP)).status).toBe(200);
      expect((await device.pull()).favorites).toEqual(before.favorites);
      const { body: added } = await device.save(randomUUID());
      expect((await device.pull(before.cursor)).favorites).toMatchObject([{ id: added.id }]);
      expect((await server.refresh(before.user.refreshToken)).status).toBe(200);
      expect((await (await server.signIn(before.user.email)).get('/me')).status).toBe(200);
    });
    expect(await copy()).toMatchObject({
      exitCode: 1,
      stderr: expect.stringMatching('nothing was copied'),
    });
  });
}
