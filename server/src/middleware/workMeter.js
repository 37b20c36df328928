import { setImmediate, setTimeout } from 'node:timers/promises';

const SLICE_MS = { shared: 10, alone: 50 };
const LONGEST_REST_MS = 500;
const WINDOW_MS = 100;
const COMPANY_MS = 5000;

/** Milliseconds in which the thread was not idle: waiting for the database costs others nothing. */
export const busyClock = () => performance.now() - performance.nodeTiming.idleTime;

/**
 * Counts the time that each caller takes of the server's one thread. After a slice of it within
 * one window, the caller has to rest as long again if anyone else has lately been served.
 */
export function createWorkMeter() {
  const spent = new Map();
  const rests = new Map();
  let windowEnd = 0;
  let lastCaller;
  let lastChargeAt = -Infinity;
  let otherChargeAt = -Infinity;

  function hasCompany(caller, now) {
    if (caller !== lastCaller) otherChargeAt = lastChargeAt;
    lastCaller = caller;
    lastChargeAt = now;
    return now - otherChargeAt < COMPANY_MS;
  }

  function startRest(caller, pause) {
    spent.delete(caller);
    rests.set(
      caller,
      pause.then(() => rests.delete(caller)),
    );
  }

  return {
    /** A promise, while the caller is resting. */
    restOf: (caller) => rests.get(caller),

    charge(caller, milliseconds) {
      const now = performance.now();
      if (now > windowEnd) {
        spent.clear();
        windowEnd = now + WINDOW_MS;
      }
      const total = (spent.get(caller) ?? 0) + milliseconds;
      const isShared = hasCompany(caller, now);
      if (total <= SLICE_MS[isShared ? 'shared' : 'alone']) spent.set(caller, total);
      else
        startRest(caller, isShared ? setTimeout(Math.min(total, LONGEST_REST_MS)) : setImmediate());
    },
  };
}
