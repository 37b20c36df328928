import { useEffect } from 'react';
import { AppState } from 'react-native';
import { checkAccessQuietly } from '../services/accessService';
import { sendRevocations } from '../services/auth/revocations';
import { catchUpFavorites } from '../services/favorites/sync';
import { settleFormerAccounts } from '../services/formerAccounts';
import { onReconnect } from '../services/network';
import { catchUpPacks } from '../services/packs/downloads';
import { useAccessStatus } from '../stores/accessStore';
import { retryFailedWrites } from '../stores/storageHealthStore';

const RECHECK_MS = 30_000;

/** Catches up with the server on launch, on sign-in, on foreground and on reconnection. */
export function useBackgroundChecks(signedIn) {
  useEffect(() => {
    function catchUp() {
      retryFailedWrites();
      sendRevocations();
      if (!signedIn) {
        settleFormerAccounts();
        return;
      }
      // After the check, which may find that the email has been confirmed.
      checkAccessQuietly().then(settleFormerAccounts);
      catchUpFavorites({ retryFailed: true });
      catchUpPacks();
    }
    catchUp();
    const foreground = AppState.addEventListener(
      'change',
      (state) => state === 'active' && catchUp(),
    );
    const stopWatchingNetwork = onReconnect(catchUp);
    return () => {
      foreground.remove();
      stopWatchingNetwork();
    };
  }, [signedIn]);

  // A weak signal can come back without any event, and must still lift the 72-hour lock.
  const locked = useAccessStatus() === 'unverified' && signedIn;
  useEffect(() => {
    if (!locked) return undefined;
    const timer = setInterval(checkAccessQuietly, RECHECK_MS);
    return () => clearInterval(timer);
  }, [locked]);
}
