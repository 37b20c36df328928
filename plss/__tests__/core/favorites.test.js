import fc from 'fast-check';
import {
  acceptFavorite,
  acceptWholeVersion,
  idOfKey,
  markDeleted,
  mergeFavorites,
  offersOf,
  relocate,
  startFavorite,
  typeInFavorite,
} from '../../src/favoriteVersions.js';

const SETTINGS = { seed: 20, numRuns: 500 };
const NOW = 1000;
const RESULT = { description: 'Section 14', mtrs: '6 12S 5W 14', basis: 'estimated' };

const iso = (time) => new Date(time).toISOString();
const START = startFavorite({ id: 'one', result: RESULT, at: iso(0) });
const type = (favorite, texts, time) =>
  typeInFavorite(favorite, texts, { at: iso(time), newId: () => `edit-${time}` });
const offered = (favorite) => offersOf(favorite).map(({ text }) => text);

describe('whole versions', () => {
  const write = (time, fields) => ({
    id: 'one',
    label: '',
    note: `edit at ${time}`,
    result: RESULT,
    updatedAt: iso(time),
    ...fields,
  });
  const applyAll = (writes, stored) =>
    writes.reduce((held, incoming) => {
      const next = acceptWholeVersion(held, incoming, iso(NOW), String);
      return { futureWrite: held?.futureWrite, ...next };
    }, stored);
  const writes = (max) =>
    fc
      .array(fc.integer({ min: 0, max }), { minLength: 1 })
      .map((times) => times.map((time) => write(time)));

  test('the latest wins, in whatever order they arrive or repeat, and nothing is offered', () => {
    fc.assert(
      fc.property(writes(NOW), (all) => {
        const latest = Math.max(...all.map(({ updatedAt }) => Date.parse(updatedAt)));
        expect(applyAll(all)).toMatchObject(write(latest));
        expect(offered(applyAll(all))).toEqual([]);
      }),
      SETTINGS,
    );
  });

  test('whatever the clocks, an edit stamped after the stored version replaces it', () => {
    fc.assert(
      fc.property(writes(5 * NOW), fc.integer({ min: 1, max: 1e9 }), (all, lead) => {
        const stored = applyAll(all);
        const next = applyAll(
          [write(Date.parse(stored.updatedAt) + lead, { note: 'new' })],
          stored,
        );
        expect(next.note).toBe('new');
        expect(Date.parse(next.updatedAt)).toBeGreaterThan(Date.parse(stored.updatedAt));
        expect(Date.parse(next.updatedAt)).toBeLessThanOrEqual(NOW + all.length);
        expect(next.createdAt <= next.updatedAt).toBe(true);
      }),
      SETTINGS,
    );
  });

  test('a repeated write from the future does not undo a later edit', () => {
    const future = write(9 * NOW);
    expect(applyAll([future, write(NOW + 1), future])).toMatchObject(write(NOW + 1));
  });

  test('a text can be changed and changed back', () => {
    const notes = ['a', 'b', 'a', 'b', 'a'];
    expect(applyAll(notes.map((note, time) => write(time, { note }))).note).toBe('a');
  });

  test("the app's text is offered back, unless the new text holds it", () => {
    const typed = type(START, { note: 'Gate' }, 1);
    expect(offered(applyAll([write(2, { note: null })], typed))).toEqual(['Gate']);
    expect(offered(applyAll([write(2, { note: 'Gate, east' })], typed))).toEqual([]);
  });

  test('a list and a better position outlast a sender that knows of neither', () => {
    const surveyed = { ...RESULT, basis: 'surveyed' };
    const stored = relocate(type(START, { list: 'Farm' }, 1), { result: surveyed, at: iso(2) });
    expect(applyAll([write(3)], stored)).toMatchObject({ list: 'Farm', result: surveyed });
  });
});

describe('merging', () => {
  const change = fc.constantFrom('label', 'note', 'list', 'delete');
  const branch = (number) =>
    fc.array(change, { maxLength: 4 }).map((changes) =>
      changes.reduce(
        (favorite, field, index) => {
          const time = 10 * index + number;
          if (favorite.deleted) return favorite;
          return field === 'delete'
            ? markDeleted(favorite, iso(time))
            : type(favorite, { [field]: `text ${time}` }, time);
        },
        type(START, { note: 'first' }, 1),
      ),
    );
  const asShown = ({ history: _history, ...fields }) => fields;

  test('gives the same in either order, and a repeat adds nothing', () => {
    fc.assert(
      fc.property(branch(2), branch(3), (first, second) => {
        const [merged, reversed] = [mergeFavorites(first, second), mergeFavorites(second, first)];
        expect([asShown(merged), offered(merged)]).toEqual([asShown(reversed), offered(reversed)]);
        for (const again of [first, second]) expect(mergeFavorites(merged, again)).toBe(merged);
      }),
      SETTINGS,
    );
  });

  test('the server brings an edit from the future back to its own time', () => {
    const stored = acceptFavorite(START, type(START, { note: 'fast' }, 9 * NOW), iso(NOW));
    const next = acceptFavorite(stored, type(START, { note: 'true' }, NOW + 5), iso(NOW + 5));
    expect([next.note, offered(next)]).toEqual(['true', ['fast']]);
  });

  test('a history stays small however often the text is changed', () => {
    let favorite = START;
    for (let time = 1; time <= 1000; time += 1)
      favorite = type(favorite, { note: `${time}` }, time);
    expect(JSON.stringify(favorite).length).toBeLessThan(2000);
  });
});

// Phones of every release must agree on these.
test('a key has one fixed UUID, and others have others', () => {
  expect(idOfKey('KS|6 12S 5W 14|')).toBe('a57b7aeb-906e-832e-86b3-f2e837efa449');
  const ids = Array.from({ length: 20_000 }, (_, index) =>
    idOfKey(`KS|6 12S 5W 14||Well ${index}`),
  );
  expect(new Set(ids).size).toBe(ids.length);
});
