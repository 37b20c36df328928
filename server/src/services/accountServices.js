import { recordCheck } from '../database/migrate.js';
import { openDatabase } from '../database/openDatabase.js';
import { createOutbox } from '../mail/outbox.js';
import { createAccounts } from './accounts.js';
import { createAttempts } from './attempts.js';
import { createFavorites } from './favorites.js';
import { createLinks } from './links.js';
import { createPasswords } from './passwords.js';
import { createSignIns } from './signIns.js';
import { createSubscriptions } from './subscriptions.js';

/** The services that live in the accounts database, for the server and the account commands. */
export async function openAccountServices(settings, options) {
  const database = await openDatabase(settings, options);
  const links = createLinks(database);
  const signIns = createSignIns(database, links);
  return {
    database,
    links,
    signIns,
    accounts: createAccounts(database, signIns),
    attempts: createAttempts(database),
    favorites: createFavorites(database),
    outbox: createOutbox(settings),
    passwords: createPasswords(database),
    subscriptions: createSubscriptions(database),
    checkHealth: () => recordCheck(database),
    close: () => database.close(),
  };
}
