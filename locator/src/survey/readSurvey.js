import { boundsOf, containsPoint } from '#plss';
import { fortyByMargins, MARGIN_BYTES } from './fortyMargins.js';
import { firstKeyOfMtrs, keyOf, keyRangeFrom, keyRangeOf, tractOfKey } from './keys.js';
import { decodeBundle, decodeShape, decodeSubdivisions } from './shapes.js';
import { loadSpatialIndex } from './spatialIndex.js';

export { MARGIN_BYTES, marginsOf } from './fortyMargins.js';

// Tables are `{sections, subdivisions, extras}`, and `damaged(cause)`, which makes their error. Each
// has `get(key)` for a record's bytes, and `between(first, last)` for `[key, bytes]` pairs in order.

/** The keys of the `extras` table. */
export const EXTRAS = { states: 1, counties: 2, indexTree: 3, indexKeys: 4, fortyMargins: 5 };

const NO_RECORDS = { get: () => undefined, between: () => [], inOrder: () => [] };
export const NO_TABLES = {
  sections: NO_RECORDS,
  subdivisions: NO_RECORDS,
  extras: NO_RECORDS,
  close() {},
};

function required(tables, table, key) {
  const record = tables[table].get(key);
  if (!record) throw tables.damaged('a record is missing');
  return record;
}

export const readText = (tables, table, key) =>
  new TextDecoder().decode(required(tables, table, key));

export const readJson = (tables, table, key) => JSON.parse(readText(tables, table, key));

/** Each state's `{complete, sections, subdivisions}`. */
export const readStates = (tables) =>
  tables === NO_TABLES ? {} : readJson(tables, 'extras', EXTRAS.states);

/** `keysIn` and `fortyAt`, as `surveyOver` takes them. */
function indexesOf(tables, states) {
  if (!Object.values(states).some(({ sections }) => sections > 0)) return { keysIn: () => [] };
  const { keysIn, placeOf } = loadSpatialIndex({
    tree: required(tables, 'extras', EXTRAS.indexTree),
    keys: required(tables, 'extras', EXTRAS.indexKeys),
  });
  const margins = tables.extras.get(EXTRAS.fortyMargins);
  if (!margins?.length) return { keysIn };

  function fortyAt({ tract, polygons }, position) {
    if (!states[tract.state].subdivisions) return null;
    const start = placeOf(keyOf(tract)) * MARGIN_BYTES;
    return fortyByMargins(margins, start, boundsOf(polygons), position);
  }
  return { keysIn, fortyAt };
}

/** A county's `{state, name, bounds}`, with `polygons` that are decoded on first use. */
export function fineCounty({ state, name, bounds }, readShape) {
  let polygons;
  return {
    state,
    name,
    bounds,
    get polygons() {
      return (polygons ??= decodeShape(readShape()));
    },
  };
}

/** Counties are a bundle whose names are the state's code and then the county's name. */
function countiesOf(tables) {
  const bundle = tables.extras.get(EXTRAS.counties);
  if (!bundle) return null;
  return [...decodeBundle(bundle)].map(([name, shape]) => {
    const bounds = boundsOf(decodeShape(shape));
    return fineCounty({ state: name.slice(0, 2), name: name.slice(2), bounds }, () => shape);
  });
}

const ascending = (a, b) => a - b;

/**
 * The locator's queries on tables of sections and subdivisions. `keysIn(bounds, limit)` is their
 * spatial index, whose order does not matter. `fortyAt(record, position)` names a section's
 * surveyed forty where that is known without reading its subdivisions.
 */
export function surveyOver(
  tables,
  { states, keysIn: unsortedKeysIn, fortyAt = () => null, readCounties },
) {
  function keysIn(bounds, limit = Infinity) {
    const keys = unsortedKeysIn(bounds, limit);
    // Most points have one key, and starting a sort is slow.
    return keys.length > 1 ? keys.sort(ascending) : keys;
  }
  const recordOf = (key, shape) => ({ tract: tractOfKey(key), polygons: decodeShape(shape) });
  const sectionsIn = (bounds, limit) =>
    keysIn(bounds, limit).map((key) => recordOf(key, required(tables, 'sections', key)));
  const recordsIn = ([first, last]) =>
    tables.sections.between(first, last).map(([key, shape]) => recordOf(key, shape));
  let counties;

  return {
    states,
    isComplete: (state) => states[state]?.complete ?? false,
    sectionsIn,
    sectionsAt: (lon, lat) =>
      sectionsIn([lon, lat, lon, lat]).filter(({ polygons }) => containsPoint(polygons, lon, lat)),
    findSections(tract) {
      const keyRange = keyRangeOf(tract);
      return keyRange ? recordsIn(keyRange) : [];
    },
    /** For each section whose box holds the point, every record of its MTRS. */
    namesakesAround(lon, lat) {
      const groups = [];
      let previous;
      for (const key of keysIn([lon, lat, lon, lat])) {
        const first = firstKeyOfMtrs(key);
        if (first !== previous) groups.push(recordsIn(keyRangeFrom(first)));
        previous = first;
      }
      return groups;
    },
    subdivisionsOf(tract) {
      if (!states[tract.state]?.subdivisions) return [];
      const key = keyOf(tract);
      const bundle = key && tables.subdivisions.get(key);
      return bundle ? decodeSubdivisions(bundle) : [];
    },
    fortyAt,
    counties() {
      if (counties === undefined) counties = readCounties();
      return counties;
    },
  };
}

/** The survey in the tables of a survey file. */
export function readSurvey(tables) {
  const states = readStates(tables);
  const readCounties = () => countiesOf(tables);
  return surveyOver(tables, { states, ...indexesOf(tables, states), readCounties });
}
