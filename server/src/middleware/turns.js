import { once } from 'node:events';
import { promisify } from 'node:util';
import pLimit from 'p-limit';
import { callerQueues } from './callerQueues.js';
import { busyClock, createWorkMeter } from './workMeter.js';

// Requests whose body is being read or whose reply is being sent, so that one slow phone does not
// hold up the account's others.
const OPEN_AT_ONCE = 4;

/**
 * Shares the server between callers. Returns `turnsBy(callerOf)`, which gives a group of routes
 * its own queues as `inTurn([bodyParser], handler)`, a route's last step. There, a caller's
 * handlers run one at a time, and cost the time that they take.
 */
export function createTurns() {
  const meter = createWorkMeter();

  async function takeTurn(caller, work) {
    await meter.restOf(caller);
    const startedAt = busyClock();
    try {
      await work();
    } finally {
      meter.charge(caller, busyClock() - startedAt);
    }
  }

  return function turnsBy(callerOf) {
    const lanes = callerQueues(() => ({ open: pLimit(OPEN_AT_ONCE), running: pLimit(1) }));

    const enqueue = (caller, res, work, readBody) =>
      lanes.use(caller, ({ open, running }) =>
        open(async () => {
          if (res.destroyed) return;
          if (readBody) await readBody();
          await running(takeTurn, caller, work);
          if (!res.writableFinished && !res.destroyed) await once(res, 'close');
          // Or the next body would be parsed in the time that is meant for others.
          await meter.restOf(caller);
        }),
      );

    /** A lookup is over in microseconds, and the queues would add a tenth to it. */
    function startAtOnce(caller, res, work) {
      const startedAt = busyClock();
      let outcome;
      try {
        outcome = work();
      } finally {
        meter.charge(caller, busyClock() - startedAt);
      }
      if (res.writableFinished && !(outcome instanceof Promise)) return undefined;
      // The rest of it holds the caller's turn like any other.
      return Promise.all([outcome, enqueue(caller, res, () => outcome)]);
    }

    return function inTurn(...steps) {
      const handler = steps.pop();
      const parse = steps[0] && promisify(steps[0]);
      return (req, res) => {
        const caller = callerOf(req, res);
        const work = () => handler(req, res);
        const isFree = !parse && !res.destroyed && lanes.isIdle(caller) && !meter.restOf(caller);
        return isFree
          ? startAtOnce(caller, res, work)
          : enqueue(caller, res, work, parse && (() => parse(req, res)));
      };
    };
  };
}
