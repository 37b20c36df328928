import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { geometryOf, makeTract } from '#plss';
import { importFiles } from '../../src/survey/import/importFiles.js';
import { openSurveyStore } from '../../src/survey/store/surveyStore.js';

export const TOWNSHIP_ID = 'KS060120S0050W0';

export const tractOf = (section, fields) =>
  makeTract({
    ...{ state: 'KS', meridian: 6, township: 12, townshipDir: 'S', range: 5, rangeDir: 'W' },
    section,
    ...fields,
  });

/** An anticlockwise square, placed in hundredths of a degree from a point in Kansas. */
export function square(column, row, size = 1) {
  const [west, east] = [column, column + size].map((step) => (-9800 + step) / 100);
  const [south, north] = [row, row + size].map((step) => (3900 + step) / 100);
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
}

export const middleOf = (column, row) => square(column + 0.5, row + 0.5)[0];

export const rowOf = (FRSTDIVID, polygons) => ({
  PLSSID: FRSTDIVID.slice(0, 15),
  FRSTDIVID,
  polygons,
});

export const sectionRow = (section, polygons = [[square(section, 0)]], townshipId = TOWNSHIP_ID) =>
  rowOf(`${townshipId}SN${String(section).padStart(2, '0')}0`, polygons);

export function subdivisionRow(section, name, polygons = [[square(section, 0, 0.25)]]) {
  const row = sectionRow(section, polygons);
  return { ...row, SECDIVID: row.FRSTDIVID + name };
}

export const featureOf = ({ polygons, geometry, ...properties }) => ({
  type: 'Feature',
  properties,
  geometry: geometry ?? (polygons ? geometryOf(polygons) : null),
});

export const collectionOf = (rows, members) =>
  JSON.stringify({ type: 'FeatureCollection', ...members, features: rows.map(featureOf) });

/** A scratch folder with a data folder in it, and shorthands for filling and reading that. */
export function surveyFolder() {
  const root = mkdtempSync(path.join(tmpdir(), 'survey-test-'));
  const dataDir = path.join(root, 'data');
  const surveyFile = path.join(dataDir, 'survey.sqlite');
  const stores = [];
  let files = 0;

  function write(content, name = `${(files += 1)}.geojson`) {
    writeFileSync(path.join(root, name), content);
    return path.join(root, name);
  }
  const importContent = (content, options) =>
    importFiles([write(content)], { dataDir, ...options });

  return {
    root,
    dataDir,
    surveyFile,
    write,
    importContent,
    importRows: (rows, options) => importContent(collectionOf(rows), options),
    bytes: () => readFileSync(surveyFile),
    open() {
      stores.push(openSurveyStore(dataDir));
      return stores.at(-1);
    },
    remove() {
      for (const store of stores) store.close();
      rmSync(root, { recursive: true });
    },
  };
}
