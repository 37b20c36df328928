const HOUR_MS = 3_600_000;
// Half of the promised 30 days, which leaves the other half for backups to age out.
const PURGE_AFTER_MS = 14 * 24 * HOUR_MS;

/** Purges deleted accounts and expired tokens, now and hourly. Returns an async stop function. */
export function startCleanUp({ accounts, signIns }, log) {
  async function cleanUp() {
    try {
      const purged = await accounts.purge({ requestedBefore: Date.now() - PURGE_AFTER_MS });
      if (purged > 0) log.info({ purged }, 'purged deleted accounts');
      await signIns.deleteExpired();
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
