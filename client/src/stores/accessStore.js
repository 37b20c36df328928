import { hasActiveAccess } from '@land-locator/plss';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { useSyncExternalStore } from 'react';
import { serverNow } from './clockStore';
import { createPersistedStore, noOlderVersion } from './createPersistedStore';

const OFFLINE_TRUST_HOURS = 72;
const CLOCK_SLACK = 5 * millisecondsInMinute;

/**
 * `lastCheck` is `{profile, checkedAt}`: the last reply of /me, and the phone's time then.
 * `refused` is set by a 402, and `cutOff` when the server ends the sign-in. The next check clears both.
 */
export const useAccessStore = createPersistedStore({
  name: 'access',
  scope: 'account',
  version: 1,
  migrate: noOlderVersion,
  isValid: (value, key) =>
    key === 'lastCheck'
      ? typeof value.profile.email === 'string' && Number.isFinite(value.checkedAt)
      : typeof value === 'boolean',
  defaults: { lastCheck: null, refused: false, cutOff: false },
});

/** 'active', 'ended', or 'unverified' when the last check is too old to trust. */
export function accessStatus() {
  const { lastCheck, refused } = useAccessStore.getState();
  if (refused) return 'ended';
  if (!lastCheck) return 'unverified';
  if (!hasActiveAccess(lastCheck.profile, serverNow())) return 'ended';
  const age = Date.now() - lastCheck.checkedAt;
  // Turning the phone's clock back must not stretch the allowance.
  const trusted = age > -CLOCK_SLACK && age <= OFFLINE_TRUST_HOURS * millisecondsInHour;
  return trusted ? 'active' : 'unverified';
}

// The status also changes with time alone.
function watchStatus(onChange) {
  const timer = setInterval(onChange, millisecondsInMinute);
  const unsubscribe = useAccessStore.subscribe(onChange);
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}

export const useAccessStatus = () => useSyncExternalStore(watchStatus, accessStatus);

export const useProfile = () => useAccessStore((state) => state.lastCheck?.profile);

const LOCK_REASONS = {
  ended: 'A subscription is required to search.',
  unverified: `Your subscription has not been checked in the last ${OFFLINE_TRUST_HOURS} hours. Go online to search again.`,
};

export function useSearchAccess() {
  const status = useAccessStatus();
  return { canSearch: status === 'active', reason: LOCK_REASONS[status] ?? null };
}
