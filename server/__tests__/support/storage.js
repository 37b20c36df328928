import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import pg from 'pg';

const postgresUrl = process.env.TEST_DATABASE_URL;

export const onPostgres = Boolean(postgresUrl);

async function administer(statement) {
  const client = new pg.Client(postgresUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty data directory and, with TEST_DATABASE_URL, an empty database, as settings. */
export async function freshStorage() {
  const env = { DATA_DIR: fs.mkdtempSync(path.join(os.tmpdir(), 'land-locator-test-')) };
  const database = `test_${randomBytes(8).toString('hex')}`;
  if (onPostgres) {
    await administer(`create database ${database}`);
    env.DATABASE_URL = Object.assign(new URL(postgresUrl), { pathname: database }).href;
  }
  return {
    env,
    async remove() {
      fs.rmSync(env.DATA_DIR, { recursive: true, force: true });
      if (onPostgres) await administer(`drop database ${database} with (force)`);
    },
  };
}

/** Fresh storage for each test of the block. */
export function storageForEachTest() {
  const storage = {};
  beforeEach(async () => void Object.assign(storage, await freshStorage()));
  afterEach(() => storage.remove());
  return storage;
}
