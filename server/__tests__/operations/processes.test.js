import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import { json } from 'node:stream/consumers';
import pRetry from 'p-retry';
import { favoriteBody, newEmail, PASSWORD, SECTION_LOOKUP } from '../support/apiClient.js';
import { runAccountCommand, spawnServer } from '../support/serverProcess.js';
import { obtainCode } from '../support/signUp.js';
import { storageForEachTest } from '../support/storage.js';

const running = [];
afterEach(() => Promise.all(running.splice(0).map((server) => server.stop('SIGKILL'))));
const storage = storageForEachTest();

async function serve(env) {
  const server = await spawnServer({ ...storage.env, ...env });
  running.push(server);
  return server;
}

test('two servers that start together on an empty database act as one', async () => {
  const [first, second] = await Promise.all([serve(), serve()]);
  const email = newEmail();
  const exchange = await obtainCode(first.url, { email, password: PASSWORD }, { create: true });
  const { body: tokens } = await second.oauth('token', exchange);
  const devices = [first, second].map((server) =>
    server.device({ accessToken: tokens.access_token }),
  );
  const statuses = (path) =>
    Promise.all(devices.map(async (device) => (await device.get(path)).status));
  expect(await statuses(SECTION_LOOKUP)).toEqual([200, 200]);

  await Promise.all(Array.from({ length: 40 }, (_, turn) => devices[turn % 2].save(randomUUID())));
  for (const device of devices) expect((await device.pull()).favorites).toHaveLength(40);

  await runAccountCommand(storage.env, 'subscribe', email, '--status', 'expired');
  expect(await statuses(SECTION_LOOKUP)).toEqual([402, 402]);

  await first.refresh(tokens.refresh_token);
  expect((await second.refresh(tokens.refresh_token)).status).toBe(200);
  await first.revoke(tokens.refresh_token);
  expect(await statuses('/me')).toEqual([401, 401]);
});

test('two servers share the limits on wrong passwords and sign-ups', async () => {
  const env = { RATE_LIMIT_WRONG_PASSWORD: '3', RATE_LIMIT_SIGN_UP: '3' };
  const servers = await Promise.all([serve(env), serve(env)]);
  const refusedOf = async (endpoint, fields) => {
    const sent = Array.from({ length: 8 }, (_, turn) => servers[turn % 2].form(endpoint, fields()));
    return (await Promise.all(sent)).filter(({ status }) => status === 429).length;
  };
  const email = newEmail();
  expect(await refusedOf('sign-in/email', () => ({ email, password: PASSWORD }))).toBe(5);
  expect(await refusedOf('sign-up/email', () => ({ email: newEmail(), password: PASSWORD }))).toBe(
    5,
  );
});

test('killing the server during writes loses no acknowledged favourite', async () => {
  const server = await serve();
  const user = await server.newUser();
  const acknowledged = [];
  async function keepWriting() {
    for (;;) {
      acknowledged.push((await user.save(randomUUID())).body.id);
      if (acknowledged.length === 60) server.stop('SIGKILL');
    }
  }
  await Promise.allSettled(Array.from({ length: 8 }, keepWriting));

  const { favorites } = await (await serve()).device(user).pull();
  expect(acknowledged.length).toBeGreaterThanOrEqual(60);
  expect(favorites.map(({ id }) => id)).toEqual(expect.arrayContaining(acknowledged));
});

test('shutdown refuses new connections, finishes a request under way and logs it', async () => {
  const server = await serve();
  const user = await server.newUser();
  const request = http.request(`${server.url}/favorites/${randomUUID()}`, {
    method: 'PUT',
    headers: {
      Authorization: `Bearer ${user.accessToken}`,
      'Content-Type': 'application/json',
      Expect: '100-continue',
    },
  });
  await once(request, 'continue');

  const exitCode = server.stop();
  await pRetry(() => expect(fetch(`${server.url}/health`)).rejects.toThrow(), { minTimeout: 10 });
  const [reply] = await once(request.end(JSON.stringify(favoriteBody())), 'response');
  expect(await json(reply)).toMatchObject(favoriteBody());
  expect(await exitCode).toBe(0);
  expect(server.errors()).toContain('"route":"/favorites/:id","status":200');
});

test('a port in use, or production without its secret, ends with a plain message', async () => {
  const { port } = new URL((await serve()).url);
  await expect(serve({ PORT: port })).rejects.toThrow(
    `code 1: Cannot listen on 127.0.0.1 port ${port}: it is in use. Set PORT or HOST.`,
  );
  await expect(serve({ NODE_ENV: 'production' })).rejects.toThrow(
    'code 1: Check the settings: AUTH_SECRET is required',
  );
});
