import { batched } from '../../src/database/batched.js';

test('calls made together share one query, and each gets its own answer', async () => {
  const queries = [];
  const double = batched(async (keys) => {
    queries.push(keys);
    return keys.map((key) => key * 2);
  });
  expect(await Promise.all([1, 2, 1].map(double))).toEqual([2, 4, 2]);
  expect(await double(1)).toBe(2);
  expect(queries).toEqual([[1, 2, 1], [1]]);
});

test('a call made while a query is under way waits for a new one', async () => {
  let queryCount = 0;
  let lateCall;
  const whichQuery = batched(async () => {
    lateCall ??= whichQuery('key');
    return [++queryCount];
  });
  expect([await whichQuery('key'), await lateCall]).toEqual([1, 2]);
});

test('a failed query fails every call in it', async () => {
  const find = batched(() => Promise.reject(new Error('outage')));
  const outcomes = await Promise.allSettled([find(1), find(2)]);
  expect(outcomes.map(({ reason }) => reason.message)).toEqual(['outage', 'outage']);
});
