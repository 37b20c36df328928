import { containsPoint } from '#plss';
import { firstKeyOfMtrs, keyOf, keyRangeFrom, keyRangeOf, tractOfKey } from './keys.js';
import { decodeBundle, decodeShape } from './shapes.js';
import { loadSpatialIndex } from './spatialIndex.js';

// Tables are `{sections, subdivisions, extras}`, and `damaged(cause)`, which makes their error. Each
// has `get(key)` for a record's bytes, and `between(first, last)` for `[key, bytes]` pairs in order.

/** The keys of the `extras` table. */
export const EXTRAS = { states: 1, counties: 2, indexTree: 3, indexKeys: 4 };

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

/** Each state's `{complete, sections, subdivisions}`. */
export const readStates = (tables) =>
  tables === NO_TABLES
    ? {}
    : JSON.parse(new TextDecoder().decode(required(tables, 'extras', EXTRAS.states)));

function spatialIndexOf(tables, states) {
  if (!Object.values(states).some(({ sections }) => sections > 0)) return () => [];
  return loadSpatialIndex({
    tree: required(tables, 'extras', EXTRAS.indexTree),
    keys: required(tables, 'extras', EXTRAS.indexKeys),
  });
}

/** Counties are a bundle whose names are the state's code and then the county's name. */
const decodeCounties = (bundle) =>
  [...decodeBundle(bundle)].map(([name, shape]) => ({
    state: name.slice(0, 2),
    name: name.slice(2),
    polygons: decodeShape(shape),
  }));

/** The locator's queries on the survey's tables. */
export function readSurvey(tables) {
  const states = readStates(tables);
  const keysIn = spatialIndexOf(tables, states);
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
    namesakesAround: (lon, lat) =>
      [...new Set(keysIn([lon, lat, lon, lat]).map(firstKeyOfMtrs))].map((first) =>
        recordsIn(keyRangeFrom(first)),
      ),
    subdivisionsOf(tract) {
      if (!states[tract.state]?.subdivisions) return [];
      const key = keyOf(tract);
      const bundle = key && tables.subdivisions.get(key);
      if (!bundle) return [];
      return [...decodeBundle(bundle)].map(([name, shape]) => ({
        type: name[0],
        label: name.slice(1),
        polygons: decodeShape(shape),
      }));
    },
    counties() {
      if (counties === undefined) {
        const bundle = tables.extras.get(EXTRAS.counties);
        counties = bundle ? decodeCounties(bundle) : null;
      }
      return counties;
    },
  };
}
