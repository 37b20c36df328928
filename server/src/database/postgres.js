import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';

const MIGRATION_LOCK = 5_401_236;

// A lost connection also fails its query, which is where it is reported. Unheard, the event
// would end the process.
const ignoreLostConnection = () => {};

export function connect({ databaseUrl }) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    keepAlive: true,
    // Together under the app's 10 s, so that a silent database shows as a 503.
    connectionTimeoutMillis: 3000,
    query_timeout: 6000,
    // A server that vanishes mid-write must not hold an account's lock for long.
    idle_in_transaction_session_timeout: 30_000,
  });
  pool.on('error', ignoreLostConnection);
  pool.on('connect', (client) => client.on('error', ignoreLostConnection));
  let statementCount = 0;

  return {
    db: new Kysely({ dialect: new PostgresDialect({ pool }) }),
    type: 'postgres',
    name: 'the PostgreSQL database of DATABASE_URL',
    columnTypes: { time: 'timestamptz', flag: 'boolean', json: 'jsonb' },

    async check() {
      const [{ server_encoding: encoding }] = (await pool.query('show server_encoding')).rows;
      if (encoding !== 'UTF8') throw new Error(`expected the UTF8 encoding but found ${encoding}`);
    },

    lockForMigration: (trx) => sql`select pg_advisory_xact_lock(${MIGRATION_LOCK})`.execute(trx),

    prepareSearch(query, column) {
      const name = `search${++statementCount}`;
      const text = query.where(column, '=', sql`any($1)`).compile().sql;
      return async (keys) => (await pool.query({ name, text, values: [keys] })).rows;
    },

    close: () => pool.end(),
  };
}
