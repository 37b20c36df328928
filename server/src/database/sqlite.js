import fs from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { CompiledQuery, Kysely, sql, SqliteDialect, SqliteDriver } from 'kysely';
import pRetry from 'p-retry';
import { OperatorError } from '../operatorError.js';

/** A plain BEGIN fails without waiting if another process writes between its read and its write. */
class WriteLockingDriver extends SqliteDriver {
  async beginTransaction(connection) {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

function openPrivateFile(file) {
  try {
    fs.mkdirSync(path.dirname(file), { recursive: true, mode: 0o700 });
    // Only when it is missing: closing any handle to it would drop this process's SQLite locks.
    if (!fs.existsSync(file)) fs.appendFileSync(file, '', { mode: 0o600 });
    return new Sqlite(file);
  } catch (error) {
    throw new OperatorError(`Cannot open ${file} (${error.code}). Check DATA_DIR.`);
  }
}

export function connect({ dataDir, mayCreate }) {
  const file = path.join(dataDir, 'accounts.sqlite');
  if (!mayCreate && !fs.existsSync(file)) {
    throw new OperatorError(
      `There is no accounts database at ${file}. Run this with the server's DATA_DIR or DATABASE_URL.`,
    );
  }
  const database = openPrivateFile(file);
  const dialect = new SqliteDialect({ database });
  dialect.createDriver = () => new WriteLockingDriver({ database });
  const db = new Kysely({ dialect });

  return {
    db,
    type: 'sqlite',
    name: file,
    columnTypes: { time: 'date', flag: 'integer', json: 'text' },

    check() {
      try {
        const verdict = database.pragma('quick_check(1)', { simple: true });
        if (verdict !== 'ok') throw new Error(verdict.split('\n').at(-1));
      } catch (error) {
        if (error.code === 'SQLITE_BUSY') throw error;
        throw new Error(`the file is damaged (${error.message}); restore it from a backup`);
      }
    },

    // These write to the file, so they wait until it is known to be ours.
    async tune() {
      // SQLite does not wait for its turn here, and another server may be starting.
      await pRetry(() => database.pragma('journal_mode = WAL'), { minTimeout: 20, retries: 7 });
      // In WAL mode the default lets a power cut take writes that were already acknowledged.
      database.pragma('synchronous = FULL');
      database.pragma('secure_delete = ON');
    },

    // Through Kysely, so that it waits for a transaction under way on this connection.
    dropOldPages: () => sql`pragma wal_checkpoint(truncate)`.execute(db),

    prepareSearch(query, column) {
      const matching = query.where(column, 'in', sql`(select value from json_each(?))`);
      const statement = database.prepare(matching.compile().sql);
      return async (keys) => statement.all(JSON.stringify(keys));
    },

    close: () => database.close(),
  };
}
