import { once } from 'node:events';
import { setImmediate, setTimeout } from 'node:timers/promises';
import { promisify } from 'node:util';
import pLimit from 'p-limit';
import { tooMany } from './rateLimits.js';

const MAX_WAITING = 1000;
// Requests whose body is being read or whose reply is being sent, so that one slow phone does not
// hold up the account's others.
const OPEN_AT_ONCE = 4;
const SLICE_MS = 10;
const LONGEST_REST_MS = 500;
const COMPANY_MS = 5000;

// Waiting for the database or the network costs other callers nothing.
const busyClock = () => performance.now() - performance.nodeTiming.idleTime;

/** A queue for each caller that has requests under way. `use(caller, work)` lends it out. */
export function callerQueues(createQueue) {
  const queues = new Map();
  return async function use(caller, work) {
    const entry = queues.get(caller) ?? { queue: createQueue(), waiting: 0 };
    if (entry.waiting >= MAX_WAITING) tooMany({ msBeforeNext: 1000 });
    queues.set(caller, entry);
    entry.waiting += 1;
    try {
      return await work(entry.queue);
    } finally {
      entry.waiting -= 1;
      if (entry.waiting === 0) queues.delete(caller);
    }
  };
}

/** Notes who is being served. The function that it returns says whether anyone else lately was. */
function watchCompany() {
  let latest = {};
  let otherSeenAt = -Infinity;
  return (caller, now) => {
    if (latest.caller !== caller) otherSeenAt = latest.at ?? -Infinity;
    latest = { caller, at: now };
    return now - otherSeenAt < COMPANY_MS;
  };
}

/**
 * Shares the server's one thread between callers. A caller's handlers run one at a time, and their
 * cost is the time that they take: after a slice of it, the caller waits as long again if anyone
 * else is about.
 */
export function createTurns() {
  const hasCompany = watchCompany();

  async function takeTurn(lane, caller, work) {
    if (lane.rest) {
      await lane.rest;
      lane.rest = null;
    }
    const startedAt = busyClock();
    try {
      await work();
    } finally {
      const isShared = hasCompany(caller, performance.now());
      lane.spentMs += busyClock() - startedAt;
      if (lane.spentMs > SLICE_MS) {
        lane.rest = isShared ? setTimeout(Math.min(lane.spentMs, LONGEST_REST_MS)) : setImmediate();
        lane.spentMs = 0;
      }
    }
  }

  /** Gives `inTurn([bodyParser], handler)`, a route's last step, with queues of its own. */
  return function turnsBy(callerOf) {
    const useLane = callerQueues(() => ({
      open: pLimit(OPEN_AT_ONCE),
      running: pLimit(1),
      spentMs: 0,
      rest: null,
    }));

    return function inTurn(...steps) {
      const handler = steps.pop();
      const readBody = steps[0] && promisify(steps[0]);

      async function serve(lane, caller, req, res) {
        if (res.destroyed) return;
        if (readBody) await readBody(req, res);
        await lane.running(takeTurn, lane, caller, () => handler(req, res));
        if (!res.writableFinished && !res.destroyed) await once(res, 'close');
        await lane.rest;
      }

      return (req, res) => {
        const caller = callerOf(req, res);
        return useLane(caller, (lane) => lane.open(serve, lane, caller, req, res));
      };
    };
  };
}
