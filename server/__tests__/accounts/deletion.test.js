import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { startCleanUp } from '../../src/services/cleanUp.js';
import { newEmail, PASSWORD } from '../support/apiClient.js';
import { daysLater } from '../support/clock.js';
import { runAccountCommand } from '../support/serverProcess.js';
import { APP_CLIENT } from '../support/signUp.js';
import { serverForAllTests, startTestServer } from '../support/testServer.js';

const server = serverForAllTests();

async function userWithFavorite() {
  const user = await server.newUser();
  return { ...user, id: (await user.save(randomUUID())).body.userId };
}

async function tablesHolding({ id }) {
  const { db } = server.services.database;
  const holding = [];
  for (const { name } of await db.introspection.getTables()) {
    const rows = await db.selectFrom(name).selectAll().execute();
    if (JSON.stringify(rows).includes(id)) holding.push(name);
  }
  return holding;
}

test('a request marks the account, signs out every device and bars signing in', async () => {
  const phone = await server.newUser();
  const tablet = await server.signIn(phone.email);
  const { body } = await phone.post('/me/deletion');
  expect(body.deletionRequestedAt).not.toBeNull();
  const stored = await server.services.accounts.byEmail(phone.email);
  expect(stored.deletionRequestedAt).toBe(body.deletionRequestedAt);

  for (const device of [phone, tablet]) {
    expect((await device.get('/favorites')).status).toBe(401);
    expect((await server.refresh(device.refreshToken)).body.error).toBe('invalid_grant');
  }
  const tryPassword = async (password) =>
    (await server.form('sign-in/email', { email: phone.email, password })).body.error;
  expect((await tryPassword(PASSWORD)).message).toMatch(/asked for this account to be deleted/);
  expect((await tryPassword('a wrong guess')).code).toBe('wrong_credentials');
});

test('signing up with its email says that it is being deleted', async () => {
  const { email, post } = await server.newUser();
  await post('/me/deletion');
  const { body } = await server.form('sign-up/email', { email, password: PASSWORD });
  expect(body.error.message).toMatch(/is being deleted.*within 14 days/);
});

test('the web page deletes an account, given its password', async () => {
  const user = await server.newUser();
  const ask = (email, password) => server.form('delete-account', { email, password });
  const [wrong, unknown] = [
    await ask(user.email, 'a wrong guess'),
    await ask(newEmail(), PASSWORD),
  ];
  expect([wrong.status, wrong.body]).toEqual([401, unknown.body]);
  expect((await user.get('/me')).status).toBe(200);

  expect((await ask(user.email, PASSWORD)).status).toBe(200);
  expect((await user.get('/me')).status).toBe(401);
  expect((await server.services.accounts.byEmail(user.email)).deletionRequestedAt).not.toBeNull();
});

test('a refused phone learns that its account was deleted, before and after the purge', async () => {
  const [leaving, signedOut] = [await userWithFavorite(), await userWithFavorite()];
  const isTold = async ({ id, refreshToken }) => {
    const fields = { grant_type: 'refresh_token', client_id: APP_CLIENT.id };
    const { body } = await server.oauth('token', {
      ...fields,
      refresh_token: refreshToken,
      account_id: id,
    });
    expect(body.error).toBe('invalid_grant');
    return body.account_deleted === true;
  };
  await server.revoke(signedOut.refreshToken);
  await leaving.post('/me/deletion');
  expect(await isTold(leaving)).toBe(true);
  await runAccountCommand(server.env, 'purge', leaving.email);
  expect(await isTold(leaving)).toBe(true);
  expect(await isTold(signedOut)).toBe(false);
  expect(await isTold({ id: 'lost-in-a-restore\0', refreshToken: 'unknown' })).toBe(false);
});

test('after a purge, no file of the running server holds the email or a note', async () => {
  const user = await server.newUser();
  const note = randomUUID();
  await user.save(randomUUID(), { note });
  await user.post('/me/deletion');
  const filesHolding = () =>
    fs
      .readdirSync(server.env.DATA_DIR, { recursive: true, withFileTypes: true })
      .filter((entry) => entry.isFile())
      .map((entry) => path.join(entry.parentPath, entry.name))
      // Closing a file in this process would drop the server's locks on it.
      .filter((file) =>
        [note, user.email].some((text) =>
          execFileSync('cat', [file], { maxBuffer: 1e8 }).includes(text),
        ),
      );
  expect(filesHolding()).not.toEqual([]);
  await runAccountCommand(server.env, 'purge', user.email);
  expect(filesHolding()).toEqual([]);
});

test('account purge erases at once all that a marked account owns, and no other', async () => {
  const [leaving, staying] = [await userWithFavorite(), await userWithFavorite()];
  await leaving.post('/me/deletion');
  const purge = (email) => runAccountCommand(server.env, 'purge', email);
  expect((await purge(staying.email)).stderr).toMatch(/has not asked to be deleted/);
  expect((await purge(leaving.email)).stdout).toBe('Purged 1 account.\n');
  expect(await tablesHolding(leaving)).toEqual([]);
  expect((await staying.pull()).favorites).toHaveLength(1);
  expect((await (await server.newUser(leaving.email)).pull()).favorites).toEqual([]);
});

test('a server purges marked accounts by itself after 14 days', async () => {
  const [leaving, staying] = [await userWithFavorite(), await userWithFavorite()];
  await leaving.post('/me/deletion');
  const runServer = async () => (await startTestServer(server.env)).close();

  await daysLater(13, runServer);
  expect(await tablesHolding(leaving)).toContain('favorite');
  await daysLater(15, runServer);
  expect(await tablesHolding(leaving)).toEqual([]);
  expect(await tablesHolding(staying)).toEqual(
    expect.arrayContaining(['account', 'favorite', 'oauthRefreshToken', 'user']),
  );
});

test('a failed clean-up is logged and does not end the server', async () => {
  const errors = [];
  const accounts = { erase: () => Promise.reject(new Error('outage')) };
  await startCleanUp({ ...server.services, accounts }, { error: (entry) => errors.push(entry) })();
  expect(errors).toHaveLength(1);
});
