import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

export const CLI = fileURLToPath(new URL('../../server/src/cli/main.js', import.meta.url));

/** Blank settings outrank a developer's .env, which could name a real database, mail or website. */
export const backendEnvironment = () => ({
  ...process.env,
  DATA_DIR: process.env.E2E_DATA_DIR,
  NODE_ENV: 'test',
  HOST: '127.0.0.1',
  PUBLIC_URL: '',
  DATABASE_URL: '',
  SMTP_URL: '',
  PRIVACY_URL: '',
  WEBSITE_URL: '',
  SUBSCRIPTION_SECRET: 'the-secret-of-the-test-server-only',
  RATE_LIMIT_SIGN_UP: '1000',
});

/** Runs `land-locator` on the test server's data, and resolves to what it prints. */
export async function runCli(...args) {
  const options = { env: backendEnvironment() };
  return (await promisify(execFile)(process.execPath, [CLI, ...args], options)).stdout;
}

export const showAccount = async (email) =>
  JSON.parse(await runCli('account', 'show', email, '--json'));
