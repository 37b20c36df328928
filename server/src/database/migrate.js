import { createAccountTables } from './migrations/001-accounts.js';
import { createOAuthTables } from './migrations/002-oauth.js';
import { createFavoriteTable } from './migrations/003-favorites.js';
import { addFavoriteHistory } from './migrations/004-favoriteHistory.js';
import { addOwnership } from './migrations/005-ownership.js';
import { isoNow } from './times.js';

// Append only: a database's format version is the number of these that it has had.
const MIGRATIONS = [
  createAccountTables,
  createOAuthTables,
  createFavoriteTable,
  addFavoriteHistory,
  addOwnership,
];

export const FORMAT_TABLE = 'landLocatorFormat';
export const FORMAT_VERSION = MIGRATIONS.length;

async function storedVersion(trx, type, mayCreate) {
  const tables = (await trx.introspection.getTables()).map((table) => table.name);
  if (tables.includes(FORMAT_TABLE)) {
    return (await trx.selectFrom(FORMAT_TABLE).select('version').executeTakeFirstOrThrow()).version;
  }
  if (!mayCreate) throw new Error('it holds no accounts database');
  // A PostgreSQL database may hold the tables of extensions; a file is ours alone.
  if (type === 'sqlite' && tables.length > 0) {
    throw new Error(`expected an accounts database but found no ${FORMAT_TABLE} table in it`);
  }
  await trx.schema.createTable(FORMAT_TABLE).addColumn('version', 'integer').execute();
  await trx.insertInto(FORMAT_TABLE).values({ version: 0 }).execute();
  return 0;
}

/**
 * One locked transaction, so that a crash leaves nothing half done and servers that start
 * together take turns. Kysely's own migrator gives neither on SQLite.
 */
export function migrate({ db, type, columnTypes, lockForMigration }, mayCreate) {
  return db.transaction().execute(async (trx) => {
    await lockForMigration?.(trx);
    const version = await storedVersion(trx, type, mayCreate);
    if (version > FORMAT_VERSION) {
      throw new Error(
        `its format is version ${version}, newer than this release's ${FORMAT_VERSION}; upgrade land-locator`,
      );
    }
    if (version === FORMAT_VERSION) return;
    for (const migration of MIGRATIONS.slice(version)) await migration(trx, columnTypes);
    await trx.updateTable(FORMAT_TABLE).set({ version: FORMAT_VERSION }).execute();
  });
}

/** A real write, which fails on a database that is read-only, locked or out of room. */
export const recordCheck = ({ db }) =>
  db.updateTable(FORMAT_TABLE).set({ checkedAt: isoNow() }).execute();
