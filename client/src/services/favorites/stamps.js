import { serverNow, useClockStore } from '../../stores/clockStore';

const toIso = (time) => new Date(time).toISOString();

/**
 * Stamps an edit of `previous`. The phone's clock may be wrong, so the stamp is provisional, and
 * `editClock` keeps what is needed to settle it once the server's time is known.
 */
export function provisionalStamp(previous) {
  const afterPrevious = previous
    ? (previous.editClock?.notBefore ?? Date.parse(previous.updatedAt) + 1)
    : 0;
  const notBefore = Math.max(afterPrevious, useClockStore.getState().lastServerTime);
  return {
    updatedAt: toIso(Math.max(serverNow(), notBefore)),
    editClock: { phoneTime: Date.now(), notBefore },
  };
}

/**
 * Fixes an edit's stamp for good, just after hearing from the server. Were a future stamp sent,
 * the server would date each repeat of the push anew, and an old edit could beat a later one.
 */
export function withSettledStamp({ editClock, ...favorite }) {
  const { phoneTime, notBefore } = editClock;
  const now = serverNow();
  const byOldOffset = Date.parse(favorite.updatedAt);
  const byNewOffset = phoneTime + useClockStore.getState().offset;
  // A stamp equal to `notBefore` was raised to it, so the clock then was not to be trusted.
  const possible = [byOldOffset, byNewOffset].find((time) => time > notBefore && time <= now);
  const time = possible ?? Math.max(notBefore, Math.min(byOldOffset, now));
  const createdTime = Math.min(Date.parse(favorite.createdAt), time);
  return { ...favorite, createdAt: toIso(createdTime), updatedAt: toIso(time) };
}
