import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { SECTION_LOOKUP } from '../support/apiClient.js';
import { DAY_MS, daysLater } from '../support/clock.js';
import { runAccountCommand } from '../support/serverProcess.js';
import { freshStorage } from '../support/storage.js';
import { serverForAllTests } from '../support/testServer.js';

const server = serverForAllTests({ SUPPORT_EMAIL: 'help@example.com' });
const account = (...words) => runAccountCommand(server.env, ...words);

async function laterDevice(user) {
  const { body } = await server.refresh(user.refreshToken);
  return server.device({ accessToken: body.access_token });
}

test('a new account has a trial of exactly 7 days', async () => {
  const user = await server.newUser();
  const { body: me } = await user.get('/me');
  expect(me).toMatchObject({
    email: user.email,
    subscriptionStatus: 'trialing',
    currentPeriodEnd: null,
    deletionRequestedAt: null,
    supportEmail: 'help@example.com',
  });
  expect(Date.parse(me.trialEndsAt) - Date.parse(me.createdAt)).toBe(7 * DAY_MS);
});

test('when the trial ends, searches lock and favourites do not', async () => {
  const user = await server.newUser();
  await daysLater(6.9, async () => {
    expect((await (await laterDevice(user)).get(SECTION_LOOKUP)).status).toBe(200);
  });
  await daysLater(7.01, async () => {
    const lapsed = await laterDevice(user);
    for (const path of ['section', 'quarter', 'mtrs', 'point']) {
      expect((await lapsed.get(`/lookup/${path}`)).body.error.code).toBe('subscription_required');
    }
    expect((await lapsed.get('/sections?bbox=-98,39,-97.9,39.1')).status).toBe(402);
    expect((await lapsed.get('/counties?bbox=-98,39,-97.9,39.1')).status).toBe(200);
    expect((await lapsed.save(randomUUID())).status).toBe(200);
    expect((await lapsed.pull()).favorites).toHaveLength(1);
  });
});

describe('the account commands', () => {
  test('subscribe changes what a running server allows, and show reports it', async () => {
    const user = await server.newUser();
    await user.save(randomUUID());
    await account('subscribe', user.email, '--status', 'trialing', '--until', '2020-01-01');
    expect((await user.get(SECTION_LOOKUP)).status).toBe(402);
    await account('subscribe', user.email, '--until', '2030-05-01');
    expect((await user.get(SECTION_LOOKUP)).status).toBe(200);
    expect(JSON.parse((await account('show', user.email, '--json')).stdout)).toMatchObject({
      subscriptionStatus: 'active',
      trialEndsAt: '2020-01-01T12:00:00.000Z',
      currentPeriodEnd: '2030-05-01T12:00:00.000Z',
      canSearch: true,
      favorites: 1,
    });
  });

  test('where there is no database, they say so and create none', async () => {
    const { env, remove } = await freshStorage();
    const replies = [await runAccountCommand(env, 'purge'), await runAccountCommand(env, 'purge')];
    const files = fs.readdirSync(env.DATA_DIR);
    await remove();
    for (const { stderr } of replies) expect(stderr).toMatch('no accounts database');
    expect(files).toEqual([]);
  });

  test.each([
    [['show', 'nobody@example.com'], 'No account has that email.\n'],
    [
      ['subscribe', 'nobody@example.com', '--until', 'soon'],
      '--until must be a date such as 2030-05-01, or an ISO time.\n',
    ],
  ])('%j fails with its cause', async (words, stderr) => {
    expect(await account(...words)).toEqual({ exitCode: 1, stdout: '', stderr });
  });
});
