import { jest } from '@jest/globals';

export const DAY_MS = 86_400_000;

const TIMERS = ['Immediate', 'Interval', 'Timeout'].flatMap((kind) => [
  `set${kind}`,
  `clear${kind}`,
]);

/** Runs a task with the date moved on, for a server in this process. Timers stay real. */
export async function daysLater(days, task) {
  jest.useFakeTimers({
    now: Date.now() + days * DAY_MS,
    doNotFake: [...TIMERS, 'hrtime', 'nextTick', 'performance', 'queueMicrotask'],
  });
  try {
    return await task();
  } finally {
    jest.useRealTimers();
  }
}
