import { bundleSize, decodeBundle, decodeShape, EXTRAS, readStates, stateOfKey } from '#locator';
import { boundsOf, STATE_CODES } from '#plss';
import { OperatorError } from '../../operatorError.js';
import { encodeBundle, encodeShape } from './encodeShapes.js';
import { fortyMarginsBuilder } from './fortyMargins.js';
import { spatialIndexBuilder } from './spatialIndex.js';

/** Walks two key-ordered sequences together, as `[key, stored, staged]`. */
function* pairByKey(storedRecords, stagedRecords) {
  const staged = stagedRecords[Symbol.iterator]();
  try {
    let next = staged.next();
    for (const [key, stored] of storedRecords) {
      for (; !next.done && next.value[0] < key; next = staged.next()) {
        yield [next.value[0], undefined, next.value[1]];
      }
      const isPaired = !next.done && next.value[0] === key;
      yield [key, stored, isPaired ? next.value[1] : undefined];
      if (isPaired) next = staged.next();
    }
    for (; !next.done; next = staged.next()) yield [next.value[0], undefined, next.value[1]];
  } finally {
    staged.return?.();
  }
}

const isSame = (stored, record) => stored === record || Boolean(record && stored?.equals(record));

const encodeCounties = (counties) =>
  encodeBundle(
    new Map(counties.map(({ state, name, polygons }) => [state + name, encodeShape(polygons)])),
  );

/**
 * Writes the stored tables, with a change applied, to the next file. The change may have:
 * `staging`, whose records replace those with the same id; `replace: {state, table}`, whose records
 * are dropped unless staged; `complete`, the states to mark so; and `counties`.
 */
export function mergeChange(stored, next, { staging, replace, complete = [], counties }) {
  const outcome = { changed: false, sections: 0, subdivisions: 0, removedSections: 0 };
  const storedStates = readStates(stored);
  const states = Object.fromEntries(
    STATE_CODES.map((state) => {
      const isComplete = complete.includes(state) || Boolean(storedStates[state]?.complete);
      return [state, { complete: isComplete, sections: 0, subdivisions: 0 }];
    }),
  );
  const pairsOf = (table) => pairByKey(stored[table].inOrder(), staging?.inOrder(table) ?? []);
  const isReplaced = (table, key) => replace?.table === table && replace.state === stateOfKey(key);
  function write(table, key, storedRecord, record) {
    outcome.changed ||= !isSame(storedRecord, record);
    if (record) next[table].add(key, record);
  }

  const storedCount = Object.values(storedStates).reduce((sum, { sections }) => sum + sections, 0);
  const stagedCount = staging?.sectionRows() ?? 0;
  const keepsIndex = stagedCount === 0 && replace?.table !== 'sections';
  const index = keepsIndex ? null : spatialIndexBuilder(storedCount + stagedCount);
  const margins = fortyMarginsBuilder(storedCount + stagedCount);
  const removed = new Set();
  for (const [key, storedShape, staged] of pairsOf('sections')) {
    const shape = staged?.get('') ?? (isReplaced('sections', key) ? undefined : storedShape);
    write('sections', key, storedShape, shape);
    if (staged) outcome.sections += 1;
    if (shape) {
      states[stateOfKey(key)].sections += 1;
      const bounds = boundsOf(decodeShape(shape));
      index?.add(key, bounds);
      margins.addSection(key, bounds);
    } else removed.add(key);
  }
  outcome.removedSections = removed.size;

  const empty = complete.filter((state) => states[state].sections === 0);
  if (empty.length > 0) {
    throw new OperatorError(
      `Cannot mark ${empty.join(', ')} complete: the store would hold no sections there. Nothing was changed.`,
    );
  }

  for (const [key, storedBundle, staged] of pairsOf('subdivisions')) {
    let bundle = isReplaced('subdivisions', key) || removed.has(key) ? undefined : storedBundle;
    if (staged) {
      bundle = encodeBundle(bundle ? new Map([...decodeBundle(bundle), ...staged]) : staged);
      outcome.subdivisions += staged.size;
    }
    write('subdivisions', key, storedBundle, bundle);
    if (!bundle) continue;
    states[stateOfKey(key)].subdivisions += bundleSize(bundle);
    margins.addBundle(key, bundle);
  }

  const extras = {
    states: Buffer.from(JSON.stringify(states)),
    ...(counties && { counties: encodeCounties(counties) }),
    ...index?.finish(),
    fortyMargins: margins.finish(),
  };
  for (const [name, key] of Object.entries(EXTRAS)) {
    const storedRecord = stored.extras.get(key);
    write('extras', key, storedRecord, extras[name] ?? storedRecord);
  }
  return outcome;
}
