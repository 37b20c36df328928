import fc from 'fast-check';
import { nextVersion } from '../../src/favoriteVersions.js';

const NOW = 1000;
const SETTINGS = { seed: 20, numRuns: 500 };
const write = (updatedAt) => ({ updatedAt, content: `edit at ${updatedAt}` });
const applyAll = (writes, stored) =>
  writes.reduce((held, incoming) => nextVersion(held, incoming, NOW, String) ?? held, stored);
const stamps = (max) => fc.array(fc.integer({ min: 0, max }), { minLength: 1 });

test('the latest write wins, in whatever order writes arrive or repeat', () => {
  fc.assert(
    fc.property(stamps(NOW), (times) => {
      expect(applyAll(times.map(write))).toMatchObject(write(Math.max(...times)));
    }),
    SETTINGS,
  );
});

test('whatever the clocks, an edit stamped after the stored version replaces it', () => {
  fc.assert(
    fc.property(stamps(5 * NOW), fc.integer({ min: 1, max: 1e9 }), (times, lead) => {
      const stored = applyAll(times.map(write));
      const edit = { updatedAt: stored.updatedAt + lead, content: 'the edit' };
      const next = nextVersion(stored, edit, NOW, String);
      expect(next.content).toBe('the edit');
      expect(next.updatedAt).toBeGreaterThan(stored.updatedAt);
      expect(next.updatedAt).toBeLessThanOrEqual(NOW + times.length);
      expect(next.createdAt).toBeLessThanOrEqual(next.updatedAt);
    }),
    SETTINGS,
  );
});

test('a repeated write from the future does not undo a later edit', () => {
  const future = write(9 * NOW);
  expect(applyAll([future, write(NOW + 1), future])).toMatchObject(write(NOW + 1));
});
