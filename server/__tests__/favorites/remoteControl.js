// The real server as a child process, for the app's tests. Each message is `{id, time, command, args}`.
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { mock } from 'node:test';
import Database from 'better-sqlite3';
import { signIn, signUp } from '../support/signUp.js';
import { startTestServer } from '../support/testServer.js';

const PASSWORD = 'correct horse';

mock.timers.enable({ apis: ['Date'], now: Date.now() });
const DATA_DIR = fs.mkdtempSync(path.join(os.tmpdir(), 'land-locator-test-'));
const settings = { DATA_DIR, RATE_LIMIT_SIGN_IN: '100000', RATE_LIMIT_SIGN_UP: '100000' };
const started = startTestServer(settings);

async function copyDatabase(from, to) {
  const database = new Database(path.join(DATA_DIR, `${from}.sqlite`));
  await database.backup(path.join(DATA_DIR, `${to}.sqlite`));
  database.close();
}

const COMMANDS = {
  signIn: (url, email) =>
    signUp(url, { email, password: PASSWORD }).catch(() =>
      signIn(url, { email, password: PASSWORD }),
    ),
  backUp: (_url, name) => copyDatabase('accounts', name),
  // Under the running server, which is told nothing.
  restore: (_url, name) => copyDatabase(name, 'accounts'),
  async request(url, address, options) {
    const reply = await fetch(url + address, options);
    return { status: reply.status, data: await reply.json() };
  },
};

process.on('message', async ({ id, time, command, args }) => {
  const { url } = await started;
  mock.timers.setTime(time);
  process.send({ id, answer: await COMMANDS[command](url, ...args) });
});

process.on('disconnect', async () => {
  await (await started).close();
  fs.rmSync(DATA_DIR, { recursive: true });
});
