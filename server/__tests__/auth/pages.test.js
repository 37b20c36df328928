import { once } from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import { text } from 'node:stream/consumers';
import { authorize } from '../support/signUp.js';
import { serverForAllTests } from '../support/testServer.js';

const server = serverForAllTests({ SUPPORT_EMAIL: 'help@example.com' });
const pageAt = async (address) => (await fetch(new URL(address, server.url))).text();

test.each([
  ['create', '<h1>Create account</h1>', 'sign-up/email'],
  ['login', '<h1>Sign in</h1>', 'sign-in/email'],
])('prompt=%s opens its page', async (prompt, heading, endpoint) => {
  const html = await pageAt((await authorize(server.url, { prompt })).page);
  expect(html).toContain(heading);
  expect(html).toContain(`action="/api/auth/${endpoint}"`);
});

test('a sign-in page opened by itself says how to start', async () => {
  expect(await pageAt('/account/sign-in')).toContain('start again from the app');
});

test.each([
  ['/support', '<h1>Contact support</h1>'],
  ['/privacy', 'href="/account/delete"'],
])('%s is a page of its own, with the address of support', async (address, content) => {
  const html = await pageAt(address);
  expect(html).toContain(content);
  expect(html).toContain('mailto:help@example.com');
});

describe('with PRIVACY_URL', () => {
  const other = serverForAllTests({ PRIVACY_URL: 'https://shop.example.com/privacy' });

  test('/privacy leads there', async () => {
    const { headers } = await fetch(`${other.url}/privacy`, { redirect: 'manual' });
    expect(headers.get('location')).toBe('https://shop.example.com/privacy');
  });
});

test('text in the address stays text in the page', async () => {
  // fetch would escape these characters before the server saw them.
  const path = '/account/sign-in?sig="><b>bold</b>';
  const [reply] = await once(http.get({ host: '127.0.0.1', port: server.port, path }), 'response');
  expect(await text(reply)).toContain('sig=&quot;&gt;&lt;b&gt;bold');
});

test('the web build is served at / and /auth, with a plain page until it exists', async () => {
  expect(await pageAt('/')).toContain('The backend is running');
  fs.mkdirSync(server.settings.webDir);
  fs.writeFileSync(`${server.settings.webDir}/index.html`, 'the web app');
  expect(await pageAt('/')).toBe('the web app');
  expect(await pageAt('/auth?code=1')).toBe('the web app');
  expect(await pageAt('/..%2Fauth-secret')).toContain('not_found');
});
