import { containsPoint } from '#plss';
import { firstKeyOfMtrs, keyOf, keyRangeFrom, keyRangeOf, tractOfKey } from './keys.js';
import { decodeBundle, decodeShape } from './shapes.js';
import { loadSpatialIndex } from './spatialIndex.js';
import { damagedFile, EXTRAS, openSurveyFile } from './surveyFile.js';

// Holds all nine states' sections, so that a warm lookup reads nothing from the system.
const LOOKUP_CACHE_KIB = 64 * 1024;
const NO_RECORDS = { get: () => undefined, between: () => [], inOrder: () => [] };
const NO_FILE = { sections: NO_RECORDS, subdivisions: NO_RECORDS, extras: NO_RECORDS, close() {} };

/** The tables of a survey file, or empty ones for null, with each state's counts as `states`. */
export function openTables(file, options) {
  if (!file) return { ...NO_FILE, states: {} };
  const tables = openSurveyFile(file, options);
  return closingOnError(tables, () => ({
    ...tables,
    states: JSON.parse(required(file, tables.extras.get(EXTRAS.states))),
  }));
}

function required(file, record) {
  if (!record) throw damagedFile(file, 'a record is missing');
  return record;
}

function closingOnError(tables, work) {
  try {
    return work();
  } catch (error) {
    tables.close();
    throw error;
  }
}

function spatialIndexOf(file, { extras, states }) {
  if (!Object.values(states).some(({ sections }) => sections > 0)) return () => [];
  return loadSpatialIndex({
    tree: required(file, extras.get(EXTRAS.indexTree)),
    keys: required(file, extras.get(EXTRAS.indexKeys)),
  });
}

/** Counties are a bundle whose names are the state's code and then the county's name. */
const decodeCounties = (bundle) =>
  [...decodeBundle(bundle)].map(([name, shape]) => ({
    state: name.slice(0, 2),
    name: name.slice(2),
    polygons: decodeShape(shape),
  }));

/** The queries on one version of the survey file, or on no data for null. */
export function openSnapshot(file) {
  const tables = openTables(file, { cacheKib: LOOKUP_CACHE_KIB });
  const keysIn = closingOnError(tables, () => spatialIndexOf(file, tables));
  const recordOf = (key, shape) => ({ tract: tractOfKey(key), polygons: decodeShape(shape) });
  const sectionsIn = (bounds, limit) =>
    keysIn(bounds, limit).map((key) => recordOf(key, required(file, tables.sections.get(key))));
  const recordsIn = ([first, last]) =>
    tables.sections.between(first, last).map(([key, shape]) => recordOf(key, shape));
  let counties;

  return {
    states: tables.states,
    sectionsIn,
    sectionsAt: (lon, lat) =>
      sectionsIn([lon, lat, lon, lat]).filter(({ polygons }) => containsPoint(polygons, lon, lat)),
    findSections(tract) {
      const keyRange = keyRangeOf(tract);
      return keyRange ? recordsIn(keyRange) : [];
    },
    namesakesAround: (lon, lat) =>
      [...new Set(keysIn([lon, lat, lon, lat]).map(firstKeyOfMtrs))].map((first) =>
        recordsIn(keyRangeFrom(first)),
      ),
    subdivisionsOf(tract) {
      if (!tables.states[tract.state]?.subdivisions) return [];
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
    close: tables.close,
  };
}
