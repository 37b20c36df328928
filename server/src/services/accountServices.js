import { sql } from 'kysely';
import { openDatabase } from '../database/openDatabase.js';
import { createAccounts } from './accounts.js';
import { createFavorites } from './favorites.js';
import { createSignIns } from './signIns.js';

/** The services that live in the accounts database, for the server and the account commands. */
export async function openAccountServices(settings) {
  const database = await openDatabase(settings);
  const signIns = createSignIns(database);
  return {
    database,
    signIns,
    accounts: createAccounts(database, signIns),
    favorites: createFavorites(database),
    checkHealth: () => sql`select 1`.execute(database.db),
    close: () => database.close(),
  };
}
