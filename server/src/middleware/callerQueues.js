import { tooMany } from './rateLimits.js';

const MAX_WAITING = 1000;

/** A queue for each caller that has requests under way. */
export function callerQueues(createQueue) {
  const entries = new Map();
  return {
    isIdle: (caller) => !entries.has(caller),

    /** Lends the caller's queue to `work`. */
    async use(caller, work) {
      const entry = entries.get(caller) ?? { queue: createQueue(), waiting: 0 };
      if (entry.waiting >= MAX_WAITING) tooMany({ msBeforeNext: 1000 });
      entries.set(caller, entry);
      entry.waiting += 1;
      try {
        return await work(entry.queue);
      } finally {
        entry.waiting -= 1;
        if (entry.waiting === 0) entries.delete(caller);
      }
    },
  };
}
