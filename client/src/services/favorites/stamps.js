import { restamp } from '@land-locator/plss';
import { serverNow, useClockStore } from '../../stores/clockStore';

export const toIso = (time) => new Date(time).toISOString();

/** A changed favorite as it waits to be sent, with the clocks of any provisional stamps. */
export const asPending = ({ syncError: _error, ...favorite }, editClocks) => ({
  ...favorite,
  ...(editClocks && { editClocks }),
  syncState: 'pending',
});

export const readClock = () => ({ phoneTime: Date.now(), serverTime: serverNow() });

/**
 * Makes a user's change to `previous`, if there is one: `change(at)` gives the new favorite, in
 * part from `source`. The phone's clock may be wrong, so `at` is provisional, and `editClocks`
 * keeps what is needed to settle it once the server's time is known.
 */
export function stamped(previous, change, { source, clock = readClock() } = {}) {
  const afterPrevious = previous
    ? (previous.editClocks?.[previous.updatedAt]?.notBefore ?? Date.parse(previous.updatedAt) + 1)
    : 0;
  const notBefore = Math.max(afterPrevious, useClockStore.getState().lastServerTime);
  const editClocks = { ...source?.editClocks, ...previous?.editClocks };
  let time = Math.max(clock.serverTime, notBefore);
  // Each edit needs a stamp of its own, under which to keep its clock.
  while (editClocks[toIso(time)]) time += 1;
  const at = toIso(time);
  return asPending(change(at), { ...editClocks, [at]: { ...clock, notBefore } });
}

function settle({ phoneTime, serverTime: byOldOffset, notBefore }) {
  const now = serverNow();
  const byNewOffset = phoneTime + useClockStore.getState().offset;
  const possible = [byOldOffset, byNewOffset].find((time) => time > notBefore && time <= now);
  return toIso(possible ?? Math.max(notBefore, Math.min(byOldOffset, now)));
}

/**
 * Fixes a favorite's stamps for good, just after hearing from the server. Were a future stamp sent,
 * the server would date each repeat of the push anew, and an old edit could beat a later one.
 */
export function withSettledStamps(favorite) {
  const { editClocks } = favorite;
  if (!editClocks) return favorite;
  const settled = (stamp) => (editClocks[stamp] ? settle(editClocks[stamp]) : stamp);
  return asPending(restamp(favorite, settled));
}
