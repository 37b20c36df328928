import fs from 'node:fs';
import path from 'node:path';
import { loadSecret } from '../../src/auth/secret.js';
import { ownOrigins } from '../../src/origins.js';
import { serverSettings } from '../../src/settings/server.js';
import { runAccountCommand } from '../support/serverProcess.js';
import { storageForEachTest } from '../support/storage.js';

const AUTH_SECRET = 'a-secret-'.repeat(4);
const PRODUCTION = {
  PUBLIC_URL: 'https://locator.example.com/',
  AUTH_SECRET,
  SMTP_URL: 'smtp://127.0.0.1:1',
  SUPPORT_EMAIL: 'help@example.com',
};

test('with no settings, or blank ones, the server stays on loopback and trusts no proxy', () => {
  const settings = serverSettings({ PORT: '', HOST: ' ', DATABASE_URL: '', AUTH_SECRET: '' });
  expect(settings).toMatchObject({ host: '127.0.0.1', production: false, trustProxy: undefined });
  expect(ownOrigins(settings, settings.port)).toEqual([
    'http://127.0.0.1:3000',
    'http://localhost:3000',
  ]);
});

test('the default limits let a first sync of 5,000 favourites through', () => {
  expect(serverSettings({}).rateLimits.sync).toBeGreaterThan(3 * 5000);
});

test('production has only its public origin', () => {
  expect(ownOrigins(serverSettings(PRODUCTION), 3000)).toEqual(['https://locator.example.com']);
});

test.each([
  [{ NODE_ENV: 'production' }, 'AUTH_SECRET is required in production; PUBLIC_URL is required'],
  [{ PUBLIC_URL: PRODUCTION.PUBLIC_URL }, 'AUTH_SECRET is required'],
  [
    { NODE_ENV: 'production', AUTH_SECRET, PUBLIC_URL: 'HTTP://example.com' },
    'must start with https',
  ],
  [{ ...PRODUCTION, WEBSITE_URL: 'http://example.com' }, 'WEBSITE_URL must start with https'],
  [{ ...PRODUCTION, SMTP_URL: '' }, 'SMTP_URL is required in production'],
  [{ ...PRODUCTION, SUPPORT_EMAIL: '' }, 'SUPPORT_EMAIL is required in production'],
  [{ SMTP_URL: 'mail.example.com:587' }, 'SMTP_URL must start with smtp://'],
  [{ AUTH_SECRET: 'short' }, 'AUTH_SECRET must be at least 32 characters'],
  [{ PUBLIC_URL: 'example.com' }, 'PUBLIC_URL must be an address'],
  [{ PUBLIC_URL: 'http://example.com/app' }, 'PUBLIC_URL must have no path'],
  [{ PORT: 'eighty' }, 'PORT must be a whole number from 0 to 65535'],
  [{ TRUST_PROXY: 'true' }, 'TRUST_PROXY must be the number of proxies'],
  [{ RATE_LIMIT_LOOKUPS: '0' }, 'RATE_LIMIT_LOOKUPS must be a whole number from 1'],
  [{ DATABASE_URL: 'mysql://localhost/app' }, 'DATABASE_URL must start with postgres://'],
  [{ WEBSITE_CLIENT_SECRET: AUTH_SECRET }, 'must be set together'],
])('%j is refused', (env, message) => {
  expect(() => serverSettings(env)).toThrow(message);
});

describe('.env', () => {
  const storage = storageForEachTest();

  test.each([
    ['utf8', false],
    ['utf8', true],
    ['utf-16le', true],
    ['utf-16le', false],
    ['utf-16be', true],
  ])('is read in %s (with a byte order mark: %s)', async (encoding, addBOM) => {
    const text = `${addBOM ? '\ufeff' : ''}NODE_ENV=production\r\n`;
    const bytes =
      encoding === 'utf-16be' ? Buffer.from(text, 'utf16le').swap16() : Buffer.from(text, encoding);
    fs.writeFileSync(path.join(storage.env.DATA_DIR, '.env'), bytes);
    const { stderr } = await runAccountCommand(storage.env, 'purge');
    expect(stderr).toContain('AUTH_SECRET is required in production');
  });
});

describe('the generated secret', () => {
  const storage = storageForEachTest();

  test('is kept, readable by its owner only, and never replaced when damaged', () => {
    const settings = serverSettings(storage.env);
    const file = path.join(settings.dataDir, 'auth-secret');
    expect(loadSecret(settings)).toBe(loadSecret(settings));
    expect(fs.statSync(file).mode & 0o077).toBe(0);
    fs.writeFileSync(file, 'v1:cut');
    expect(() => loadSecret(settings)).toThrow('damaged');
    expect(fs.readFileSync(file, 'utf8')).toBe('v1:cut');
  });
});
