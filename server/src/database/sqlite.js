import fs from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { CompiledQuery, Kysely, SqliteDialect, SqliteDriver } from 'kysely';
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
    fs.writeFileSync(file, '', { flag: 'wx', mode: 0o600 });
  } catch (error) {
    if (error.code !== 'EEXIST' || error.syscall !== 'open') {
      throw new OperatorError(`Cannot create ${file} (${error.code}). Check DATA_DIR.`);
    }
  }
  return new Sqlite(file);
}

export function connect({ dataDir }) {
  const file = path.join(dataDir, 'accounts.sqlite');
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

    prepare(query) {
      const statement = database.prepare(query.compile().sql);
      return (parameter) => statement.get(parameter);
    },

    close: () => database.close(),
  };
}
