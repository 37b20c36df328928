import fs from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { openDatabase } from '../../src/database/openDatabase.js';
import { FORMAT_VERSION } from '../../src/database/migrate.js';
import { serverSettings } from '../../src/settings/server.js';
import { storageForEachTest } from '../support/storage.js';

const storage = storageForEachTest();

async function withDatabase(settings, task) {
  const database = await openDatabase(settings);
  try {
    return await task(database.db);
  } finally {
    await database.close();
  }
}

const readVersions = (db) => db.selectFrom('landLocatorFormat').select('version').execute();

// released/accounts.test.js brings an older format up to date.
test('a database notes its format, and a newer one is refused', async () => {
  const settings = serverSettings(storage.env);
  await withDatabase(settings, async (db) => {
    expect(await readVersions(db)).toEqual([{ version: FORMAT_VERSION }]);
    await db.updateTable('landLocatorFormat').set({ version: 99 }).execute();
  });
  await expect(openDatabase(settings)).rejects.toThrow('its format is version 99, newer than');
});

describe('the SQLite file', () => {
  const settings = () => ({ dataDir: storage.env.DATA_DIR });
  const file = () => path.join(storage.env.DATA_DIR, 'accounts.sqlite');
  const execute = (statement) => new Sqlite(file()).exec(statement).close();

  test('is private, and each commit is flushed to the disk', async () => {
    const { rows } = await withDatabase(settings(), (db) => sql`pragma synchronous`.execute(db));
    expect(rows).toEqual([{ synchronous: 2 }]);
    expect(fs.statSync(file()).mode & 0o077).toBe(0);
  });

  test.each([
    ['not a database', 'damaged', () => fs.writeFileSync(file(), 'text '.repeat(500))],
    ['cut short', 'damaged', () => fs.truncateSync(file(), 30_000)],
    [
      'overwritten in the middle',
      'damaged',
      () => fs.writeFileSync(file(), fs.readFileSync(file()).fill(7, 40_960, 61_440)),
    ],
    ['of a newer release', 'newer', () => execute('update landLocatorFormat set version = 99')],
    ['of another program', 'expected an accounts', () => execute('drop table landLocatorFormat')],
  ])('that is %s is refused and left as it is', async (_case, message, spoil) => {
    await withDatabase(settings(), readVersions);
    spoil();
    const before = fs.readFileSync(file());
    await expect(openDatabase(settings())).rejects.toThrow(message);
    expect(fs.readFileSync(file()).equals(before)).toBe(true);
  });
});
