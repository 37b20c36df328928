import { sql } from 'kysely';
import { OperatorError } from '../operatorError.js';
import { FORMAT_TABLE } from './migrate.js';

// Favourites may be half a megabyte each.
const ROWS_AT_ONCE = 200;

/** In the order of their making, so that each comes after the tables that it refers to. */
const tablesOf = async (sqlite) =>
  (
    await sql`select name from sqlite_schema
      where type = 'table' and name not like 'sqlite%' and name != ${FORMAT_TABLE}
      order by rowid`.execute(sqlite)
  ).rows.map(({ name }) => name);

async function copyTable(source, target, table) {
  let count = 0;
  for (let after = 0; ;) {
    const rows = await source
      .selectFrom(table)
      .selectAll()
      .select('rowid as _rowid')
      .where('rowid', '>', after)
      .orderBy('rowid')
      .limit(ROWS_AT_ONCE)
      .execute();
    if (rows.length === 0) return count;
    // PostgreSQL reads SQLite's 0 and 1, ISO times and JSON text as its own types.
    await target
      .insertInto(table)
      .values(rows.map(({ _rowid, ...row }) => row))
      .execute();
    after = rows.at(-1)._rowid;
    count += rows.length;
  }
}

/** Copies every row from SQLite to a PostgreSQL with no accounts, or none. Returns each table's count. */
export const copyAccounts = (sqlite, postgres) =>
  sqlite.db.transaction().execute((source) =>
    postgres.db.transaction().execute(async (target) => {
      await postgres.lockForMigration(target);
      if (await target.selectFrom('user').select('id').limit(1).executeTakeFirst()) {
        throw new OperatorError(`There are accounts in ${postgres.name}, so nothing was copied.`);
      }
      const counts = {};
      for (const table of await tablesOf(source)) {
        // A server that has run on it left its OAuth clients.
        await target.deleteFrom(table).execute();
        counts[table] = await copyTable(source, target, table);
      }
      return counts;
    }),
  );
