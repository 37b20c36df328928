import { onSignOut } from '../../stores/sessionStore';
import { useSyncStatusStore } from '../../stores/syncStatusStore';
import { currentSession } from '../auth/session';
import { failureOf } from './inSession';
import { checkPositions } from './positions';
import { runSyncPass } from './syncPass';

const FIRST_RETRY_MS = 5_000;
const LONGEST_RETRY_MS = 300_000;

let running = null;
let retryTimer;
let retryDelay = FIRST_RETRY_MS;

// A weak signal can come back without the phone ever reporting a lost connection.
function scheduleRetry() {
  retryTimer = setTimeout(() => syncFavorites({ retryFailed: true }), retryDelay);
  retryDelay = Math.min(retryDelay * 2, LONGEST_RETRY_MS);
}

function stopRetrying() {
  clearTimeout(retryTimer);
  retryDelay = FIRST_RETRY_MS;
}

async function runWhileWanted(run) {
  let failure = null;
  try {
    while (run.wanted && run.session === currentSession()) {
      const { retryFailed } = run;
      Object.assign(run, { wanted: false, retryFailed: false });
      failure = await failureOf(runSyncPass(run.session, { retryFailed }));
    }
  } finally {
    if (running === run) running = null;
  }
  if (run.session !== currentSession()) return;
  useSyncStatusStore.setState({ failure });
  if (failure) scheduleRetry();
  else stopRetrying();
}

/**
 * Syncs now, or once more after the pass under way. Favourites that the server refused are sent
 * again only with `retryFailed`.
 */
export async function syncFavorites({ retryFailed = false } = {}) {
  const session = currentSession();
  if (!session) return;
  clearTimeout(retryTimer);
  if (running?.session !== session) running = { session };
  const run = running;
  run.wanted = true;
  run.retryFailed ||= retryFailed;
  run.finished ??= runWhileWanted(run);
  await run.finished;
}

/** Syncs, and then takes any better positions. It does not wait for those. */
export async function catchUpFavorites(options) {
  await syncFavorites(options);
  if (!useSyncStatusStore.getState().failure) checkPositions(syncFavorites);
}

onSignOut(() => {
  stopRetrying();
  useSyncStatusStore.setState({ failure: null });
});
