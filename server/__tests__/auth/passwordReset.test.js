import { PASSWORD } from '../support/apiClient.js';
import { daysLater } from '../support/clock.js';
import { runAccountCommand } from '../support/serverProcess.js';
import { obtainCode } from '../support/signUp.js';
import { serverForAllTests } from '../support/testServer.js';

const NEW_PASSWORD = 'a new password';
const server = serverForAllTests();

const reset = (link, newPassword = NEW_PASSWORD) =>
  server.form('reset-password', { token: new URL(link).hash.split('=')[1], newPassword });
const linkFor = async ({ email }) =>
  (await runAccountCommand(server.env, 'reset-link', email)).stdout.trim();

test("the operator's link changes the password once and ends every sign-in", async () => {
  const user = await server.newUser();
  const unusedCode = await obtainCode(server.url, { email: user.email, password: PASSWORD });
  const env = { ...server.env, PUBLIC_URL: server.url };
  const link = (await runAccountCommand(env, 'reset-link', user.email.toUpperCase())).stdout.trim();
  expect(await (await fetch(link)).text()).toContain('Choose a new password');

  expect((await reset(link, 'short')).body.error.code).toBe('invalid_query');
  expect((await reset(link)).status).toBe(200);
  expect((await reset(link, 'yet another one')).body.error.code).toBe('link_expired');

  expect((await user.get('/me')).status).toBe(401);
  expect((await server.refresh(user.refreshToken)).body.error).toBe('invalid_grant');
  expect((await server.oauth('token', unusedCode)).status).toBe(400);
  await expect(server.signIn(user.email)).rejects.toThrow('wrong_credentials');
  expect((await (await server.signIn(user.email, NEW_PASSWORD)).get('/me')).status).toBe(200);
});

test('a link expires, gives way to a newer one, and is not stored as it is', async () => {
  const user = await server.newUser();
  const [older, newer] = [await linkFor(user), await linkFor(user)];
  const stored = await server.services.database.db.selectFrom('verification').selectAll().execute();
  expect(JSON.stringify(stored)).not.toContain(newer.split('=')[1]);
  expect((await reset(older)).body.error.code).toBe('link_expired');
  expect((await daysLater(1.1, () => reset(newer))).body.error.code).toBe('link_expired');
});
