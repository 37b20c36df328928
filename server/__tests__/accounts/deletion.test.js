import { randomUUID } from 'node:crypto';
import { startCleanUp } from '../../src/services/cleanUp.js';
import { PASSWORD } from '../support/apiClient.js';
import { daysLater } from '../support/clock.js';
import { runAccountCommand } from '../support/serverProcess.js';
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
  expect((await tablesHolding(staying)).sort()).toEqual([
    'account',
    'favorite',
    'favoriteLedger',
    'oauthRefreshToken',
    'user',
  ]);
});

test('a failed clean-up is logged and does not end the server', async () => {
  const errors = [];
  const accounts = { purge: () => Promise.reject(new Error('outage')) };
  await startCleanUp({ accounts }, { error: (entry) => errors.push(entry) })();
  expect(errors).toHaveLength(1);
});
