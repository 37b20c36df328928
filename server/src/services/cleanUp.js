import { isoNow } from '../database/times.js';
import { PURGE_AFTER_DAYS } from './accounts.js';

const HOUR_MS = 3_600_000;
const EXPIRING_TABLES = [
  'oauthRefreshToken',
  'oauthAccessToken',
  'session',
  'verification',
  'attempt',
  'erasedAccount',
];

/** Erases marked accounts and every trace of them in the data directory. Returns how many. */
export async function purge({ accounts, database, outbox }, which) {
  const ids = await accounts.erase(which);
  await outbox.removeFor(ids);
  await database.dropOldPages?.();
  return ids.length;
}

export async function deleteExpired({ database: { db } }) {
  for (const table of EXPIRING_TABLES) {
    await db.deleteFrom(table).where('expiresAt', '<', isoNow()).execute();
  }
}

/** Purges deleted accounts and expired rows, now and hourly. Returns an async stop function. */
export function startCleanUp(services, log) {
  async function cleanUp() {
    try {
      await deleteExpired(services);
      const requestedBefore = Date.now() - PURGE_AFTER_DAYS * 24 * HOUR_MS;
      const purged = await purge(services, { requestedBefore });
      if (purged > 0) log.info({ purged }, 'purged deleted accounts');
    } catch (error) {
      log.error({ error }, 'clean-up failed; it runs again in an hour');
    }
  }

  let running = cleanUp();
  const timer = setInterval(() => (running = cleanUp()), HOUR_MS);
  return () => {
    clearInterval(timer);
    return running;
  };
}
