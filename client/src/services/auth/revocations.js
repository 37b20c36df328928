import { revokeToken } from './oauth';
import { loadSecret, storeSecret } from './secrets';

// Some keychains refuse a value above 2 kB.
const MOST_KEPT = 10;

const loadWaiting = async () => (await loadSecret('revocations')) ?? [];

/** Never rejects: what could not be sent waits for the next connection. */
export async function sendRevocations() {
  try {
    for (const token of await loadWaiting()) {
      await revokeToken(token).catch((error) => {
        if (error.code !== 'unauthenticated') throw error;
      });
      const others = (await loadWaiting()).filter((waiting) => waiting !== token);
      await storeSecret('revocations', others);
    }
  } catch {
    // Still queued.
  }
}

/** Keeps a signed-out token until the server has revoked it, as signing out works offline. */
export async function revokeWhenOnline(refreshToken) {
  try {
    await storeSecret('revocations', [...(await loadWaiting()), refreshToken].slice(-MOST_KEPT));
    await sendRevocations();
  } catch {
    // The keystore has failed, so this is the only chance.
    await revokeToken(refreshToken).catch(() => {});
  }
}
