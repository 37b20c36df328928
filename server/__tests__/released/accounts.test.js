// Each accounts-3.*.sql is a dump of what release 0.1.0 stored for three invented accounts. The
// .json beside it holds its secret, its tokens and that release's replies. Neither is ever remade.
import fs from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';
import pg from 'pg';
import { DAY_MS, daysLater } from '../support/clock.js';
import { runAccountCommand } from '../support/serverProcess.js';
import { onPostgres, storageForEachTest } from '../support/storage.js';
import { startTestServer } from '../support/testServer.js';

const FIXTURE = `accounts-3.${onPostgres ? 'postgres' : 'sqlite'}`;
const read = (extension) =>
  fs.readFileSync(new URL(`${FIXTURE}.${extension}`, import.meta.url), 'utf8');

const { writtenAt, password, secretFile, accounts } = JSON.parse(read('json'));

const storage = storageForEachTest();

beforeEach(async () => {
  const { DATA_DIR, DATABASE_URL } = storage.env;
  fs.writeFileSync(path.join(DATA_DIR, 'auth-secret'), secretFile, { mode: 0o600 });
  if (onPostgres) {
    const client = new pg.Client(DATABASE_URL);
    await client.connect();
    await client.query(read('sql')).finally(() => client.end());
  } else {
    new Database(path.join(DATA_DIR, 'accounts.sqlite')).exec(read('sql')).close();
  }
});

/** Runs a task against today's server, this many days after the database was written. */
const withServer = (days, task, env) =>
  daysLater(days + (Date.parse(writtenAt) - Date.now()) / DAY_MS, async () => {
    const server = await startTestServer({ ...storage.env, ...env });
    await task(server).finally(() => server.close());
  });

describe.each(['trial', 'paying'])('the %s account', (name) => {
  const { profile, signIns, favorites, cursor, earlierCursor, changedSinceEarlier } =
    accounts[name];

  test('signs in with its password, and has its profile and every favorite', () =>
    withServer(1, async (server) => {
      const device = await server.signIn(profile.email, password);
      expect((await device.get('/me')).body).toMatchObject(profile);
      expect((await device.pull()).favorites).toMatchObject(favorites);
    }));

  test('keeps its access tokens', () =>
    withServer(0, async (server) => {
      for (const tokens of signIns) {
        expect((await server.device(tokens).get('/me')).body).toMatchObject(profile);
      }
    }));

  test('refreshes each sign-in months later', () =>
    withServer(100, async (server) => {
      for (const { refreshToken } of signIns) {
        const { body } = await server.refresh(refreshToken);
        const device = server.device({ accessToken: body.access_token });
        expect((await device.get('/me')).body).toMatchObject({ id: profile.id });
      }
    }));

  test('goes on syncing from its stored cursors', () =>
    withServer(0, async (server) => {
      const device = server.device(signIns[0]);
      const idsSince = async (since) => (await device.pull(since)).favorites.map(({ id }) => id);
      expect(await idsSince(earlierCursor)).toEqual(changedSinceEarlier);
      expect(await idsSince(cursor)).toEqual([]);

      const [{ id, label, result }] = favorites;
      await device.save(id, { label, result, note: 'New lock', updatedAt: writtenAt });
      expect((await device.pull(cursor)).favorites).toMatchObject([{ id, note: 'New lock' }]);
    }));
});

test('changes to an existing subscription apply at once, and a new one waits', () => {
  const token = 'subscription-secret-'.repeat(2);
  return withServer(
    1,
    async (server) => {
      const statusAfter = async (name, status) => {
        const body = { email: accounts[name].profile.email, status };
        return (await server.call('PUT', '/subscriptions', { token, body })).body
          .subscriptionStatus;
      };
      expect(await statusAfter('paying', 'expired')).toBe('expired');
      expect(await statusAfter('paying', 'active')).toBe('active');
      expect(await statusAfter('trial', 'active')).toBe('trialing');
    },
    { SUBSCRIPTION_SECRET: token },
  );
});

test('the account that asked to be deleted stays signed out, with its data not yet purged', async () => {
  const { profile, signIns, favorites } = accounts.leaving;
  await withServer(1, async (server) => {
    expect((await server.refresh(signIns[0].refreshToken)).body.error).toBe('invalid_grant');
    const { body } = await server.form('sign-in/email', { email: profile.email, password });
    expect(body.error.message).toMatch(/deleted/);
  });

  const { stdout } = await runAccountCommand(storage.env, 'show', profile.email, '--json');
  expect(JSON.parse(stdout)).toMatchObject({
    id: profile.id,
    deletionRequestedAt: profile.deletionRequestedAt,
    favorites: favorites.length,
  });
});
