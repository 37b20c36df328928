import { OperatorError } from '../operatorError.js';
import { migrate } from './migrate.js';

/**
 * Opens the accounts database and brings its format up to date. The result has:
 * - `db`, a Kysely instance, and `type`, its dialect's name;
 * - `prepareSearch(query, column)`, which compiles a Kysely query without parameters once, into a
 *   function from a list of keys to the rows whose column is one of them;
 * - `dropOldPages()`, where deleted rows would otherwise stay readable in a file of ours;
 * - `close()`.
 */
export async function openDatabase({ databaseUrl, dataDir }, { mayCreate = true } = {}) {
  const { connect } = await (databaseUrl ? import('./postgres.js') : import('./sqlite.js'));
  const connection = connect({ databaseUrl, dataDir, mayCreate });
  try {
    await connection.check();
    await migrate(connection, mayCreate);
    await connection.tune?.();
  } catch (error) {
    await connection.close();
    throw new OperatorError(
      `Cannot use ${connection.name}: ${error.message || error.code}. It has not been changed.`,
      { cause: error },
    );
  }
  return connection;
}
