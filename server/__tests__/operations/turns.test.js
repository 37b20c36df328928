import { EventEmitter } from 'node:events';
import { setImmediate } from 'node:timers/promises';
import { createTurns } from '../../src/middleware/turns.js';

const reply = (fields) => Object.assign(new EventEmitter(), { writableFinished: true, ...fields });
const newTurns = () => createTurns()((req) => req.caller);

function busyFor(milliseconds) {
  for (const end = performance.now() + milliseconds; performance.now() < end;);
}

test("a caller's handlers run one at a time, in order, even after one fails", async () => {
  const events = [];
  const route = newTurns()(async ({ number }) => {
    events.push(`start ${number}`);
    await setImmediate();
    events.push(`end ${number}`);
    if (number === 1) throw new Error('refused');
  });
  const outcomes = await Promise.allSettled(
    [1, 2].map((number) => route({ caller: 'a', number }, reply())),
  );
  expect(events).toEqual(['start 1', 'end 1', 'start 2', 'end 2']);
  expect(outcomes.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});

test("a request of many steps does not wait behind another caller's costly ones", async () => {
  const inTurn = newTurns();
  let finished = 0;
  const costly = inTurn(() => {
    busyFor(30);
    finished += 1;
  });
  const manySteps = inTurn(async () => {
    for (let step = 0; step < 20; step++) await setImmediate();
  });
  await manySteps({ caller: 'b' }, reply());
  const flood = Promise.all(Array.from({ length: 12 }, () => costly({ caller: 'a' }, reply())));
  await manySteps({ caller: 'b' }, reply());
  expect(finished).toBeLessThan(6);
  await flood;
});

test('bodies are read four at a time, and a caller that has left is skipped', async () => {
  const reading = [];
  let handled = 0;
  const route = newTurns()(
    (_req, _res, next) => reading.push(next),
    () => (handled += 1),
  );
  const replies = Array.from({ length: 6 }, () => reply());
  const requests = replies.map((res) => route({ caller: 'a' }, res));
  await setImmediate();
  expect(reading).toHaveLength(4);

  for (const res of replies.slice(4)) res.destroyed = true;
  reading.forEach((next) => next());
  await Promise.all(requests);
  expect(handled).toBe(4);
});

test('past 1,000 waiting, only that caller is refused', async () => {
  const route = newTurns()(async () => {});
  const callers = [...Array(1001).fill('a'), 'b'];
  const outcomes = await Promise.allSettled(callers.map((caller) => route({ caller }, reply())));
  expect(outcomes.map(({ reason }) => reason?.code).slice(999)).toEqual([
    undefined,
    'rate_limited',
    undefined,
  ]);
});
