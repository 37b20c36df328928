import { randomUUID } from 'node:crypto';
import { createLog } from '../../src/log.js';
import { PASSWORD, SECTION_LOOKUP } from '../support/apiClient.js';
import { signUp } from '../support/signUp.js';
import { serverForAllTests } from '../support/testServer.js';

describe('by default', () => {
  const server = serverForAllTests({ APP_ORIGINS: 'http://localhost:8081' });

  test('pages cannot be framed or run outside scripts, and a popup keeps its opener', async () => {
    const { headers } = await fetch(`${server.url}/website`);
    expect(headers.get('content-security-policy')).toMatch(/frame-ancestors 'none'/);
    expect(headers.get('content-security-policy')).toMatch(/script-src 'self';/);
    expect(headers.get('cross-origin-opener-policy')).toBeNull();
    expect(headers.get('x-powered-by')).toBeNull();
  });

  test('replies are never cached or sniffed', async () => {
    const user = await server.newUser();
    const replies = [
      await user.get(SECTION_LOOKUP),
      await user.get('/favorites'),
      await server.refresh(user.refreshToken),
    ];
    for (const { headers } of replies) {
      expect(headers.get('cache-control')).toBe('no-store');
      expect(headers.get('x-content-type-options')).toBe('nosniff');
    }
  });

  test('CORS admits our own origins only', async () => {
    const headersFor = async (Origin) =>
      (await server.call('GET', '/me', { headers: { Origin } })).headers;
    const ours = await headersFor('http://localhost:8081');
    expect(ours.get('access-control-allow-origin')).toBe('http://localhost:8081');
    expect(ours.get('access-control-expose-headers')).toContain('Date');
    for (const origin of ['https://example.com', 'http://localhost:8082', 'null']) {
      expect((await headersFor(origin)).get('access-control-allow-origin')).toBeNull();
    }
  });

  test('sign-in bodies are limited to 16 kB', async () => {
    const padding = 'x'.repeat(17_000);
    expect((await server.form('sign-in/email', { padding })).status).toBe(413);
    expect((await server.oauth('token', { padding })).status).toBe(413);
  });

  test.each([
    [20_000, 401, 'Sign in'],
    [300_000, 400, 'longer than 64 kB'],
  ])('a query of %i characters gets the JSON error', async (length, status, words) => {
    const reply = await server.call('GET', `/lookup/mtrs?q=${'x'.repeat(length)}`);
    expect(reply).toMatchObject({
      status,
      body: { error: { message: expect.stringContaining(words) } },
    });
  });

  test('the log is JSON and holds no token, email, search, coordinate or note', async () => {
    const user = await server.newUser();
    await user.get('/lookup/mtrs?q=Miller+homestead');
    await user.get('/lookup/point?lat=39.012345&lon=-97.854321');
    await user.save(randomUUID(), { note: 'gate code' });
    await server.form('sign-up/email', { email: user.email, password: PASSWORD });
    await server.refresh(user.refreshToken);
    await fetch(`${server.url}/Miller/${user.accessToken}`);
    await user.get('/health');

    const entries = server.logLines.map((line) => JSON.parse(line));
    expect(entries).toContainEqual(
      expect.objectContaining({ route: '/lookup/point', status: 200 }),
    );
    const secrets = [user.accessToken, user.refreshToken, user.email, PASSWORD];
    for (const secret of [...secrets, 'Miller', '39.01', '97.85', 'gate code']) {
      expect(server.logLines.join()).not.toContain(secret);
    }
  });
});

test("an unexpected error is logged by its place, without its message's text", () => {
  const lines = [];
  const log = createLog('info', { write: (line) => lines.push(line) });
  log.error({ error: new TypeError('cannot read Miller homestead') }, 'a request failed');
  expect(lines[0]).toMatch(/TypeError.*privacy\.test\.js/);
  expect(lines[0]).not.toContain('Miller');
});

describe('in production', () => {
  const PUBLIC_URL = 'https://locator.example.com';
  const server = serverForAllTests({
    PUBLIC_URL,
    AUTH_SECRET: 'Production-Secret-0123456789-abcd',
    SMTP_URL: 'smtp://127.0.0.1:1',
    SUPPORT_EMAIL: 'help@example.com',
  });

  test('HTTPS is demanded and only the public origin may post the forms', async () => {
    const { headers } = await server.call('GET', '/health');
    expect(headers.get('strict-transport-security')).toMatch(/^max-age=/);
    const credentials = { email: 'one@example.com', password: PASSWORD };
    await expect(signUp(server.url, credentials)).rejects.toThrow('wrong_origin');
    expect((await server.form('sign-up/email', credentials, { Origin: PUBLIC_URL })).status).toBe(
      200,
    );
  });
});
