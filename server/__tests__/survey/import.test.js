import { statSync } from 'node:fs';
import fc from 'fast-check';
import { containsPoint } from '#plss';
import { loadBoundaries } from '../../src/builtIn/builtIn.js';
import { importFiles } from '../../src/survey/import/importFiles.js';
import { censusZip } from '../support/censusZip.js';
import {
  collectionOf,
  featureOf,
  rowOf,
  sectionRow,
  square,
  subdivisionRow,
  surveyFolder,
  tractOf,
} from '../support/surveyRows.js';
import { toWebMercator } from '../support/surveyStandIn.js';

let folder;
beforeEach(() => (folder = surveyFolder()));
afterEach(() => folder.remove());

const polygonsOfSection = (section) => folder.open().findSections(tractOf(section))[0]?.polygons;
const crsOf = (name) => ({ crs: { type: 'name', properties: { name } } });
const importZip = (bytes) => importFiles([folder.write(bytes, 'c.zip')], folder);

describe('forms of the same file give the same store', () => {
  const rows = [sectionRow(1), sectionRow(2), subdivisionRow(1, 'L1')];
  const clean = collectionOf(rows);
  const esriFeatures = rows.map(({ polygons, ...attributes }) => ({
    attributes,
    geometry: { rings: [polygons[0][0].toReversed()] },
  }));

  test.each([
    ['a byte-order mark', `\uFEFF${clean}`],
    ['Windows line ends', JSON.stringify(JSON.parse(clean), null, 2).replaceAll('\n', '\r\n')],
    ['lower-case fields and ids', clean.replace(/"\w+ID":"\w+"/g, (pair) => pair.toLowerCase())],
    ['padded ids', clean.replaceAll(/"(KS\w+)"/g, '" $1 "')],
    ['ids without their last digit', clean.replaceAll(/(SN\d\d)0/g, '$1')],
    ['other columns', collectionOf(rows.map((row) => ({ ...row, GISACRE: '40', features: [1] })))],
    [
      "ogr2ogr's members",
      collectionOf(rows, { name: 'a', ...crsOf('urn:ogc:def:crs:OGC:1.3:CRS84') }),
    ],
    ['NAD83', collectionOf(rows, crsOf('urn:ogc:def:crs:EPSG::4269'))],
    ['a feature a line', rows.map((row) => JSON.stringify(featureOf(row))).join('\n')],
    [
      'a saved BLM reply',
      JSON.stringify({ spatialReference: { wkid: 4326 }, features: esriFeatures }),
    ],
    ['every row twice', collectionOf([...rows, ...rows])],
  ])('%s', async (_, content) => {
    await folder.importContent(clean);
    const { ino } = statSync(folder.surveyFile);
    const report = await folder.importContent(content);
    expect(report).toMatchObject({ changed: false, sections: 2, subdivisions: 1 });
    expect(statSync(folder.surveyFile).ino).toBe(ino);
  });
});

describe('a wrong file is refused by name, and the whole import with it', () => {
  const clean = collectionOf([sectionRow(2), sectionRow(3)]);
  const moved = (move) => collectionOf([sectionRow(2, [[square(2, 0).map(move)]])]);
  const nad27 = crsOf('urn:ogc:def:crs:EPSG::4267');

  test.each([
    ['projected', moved(toWebMercator), /projected coordinates.*ogr2ogr/],
    ['swapped', moved(([lon, lat]) => [lat, lon]), /latitude before longitude/],
    ['NAD27', collectionOf([sectionRow(2)], nad27), /another datum.*4267/],
    ['NAD27, said last', JSON.stringify({ ...JSON.parse(clean), ...nad27 }), /another datum/],
    ['cut off', clean.slice(0, -40), /is cut off/],
    ['cut off at its last byte', clean.slice(0, -1), /is cut off/],
    ['empty', '', /is empty/],
    ['CSV', 'FRSTDIVID,WKT\nKS060120S0050W0SN140,POLYGON EMPTY\n', /not UTF-8 GeoJSON/],
    ['UTF-16', Buffer.from(`\uFEFF${clean}`, 'utf16le'), /not UTF-8 GeoJSON/],
    ['a list', '[1, 2]', /expected a FeatureCollection/],
    ['a saved error', '{"error":{"code":400}}', /no "features"/],
    ['no rows', collectionOf([]), /no usable sections/],
    ['townships', collectionOf([{ PLSSID: 'KS060120S0050W0' }]), /1 with no FRSTDIVID/],
    ['null rows', '{"features":[null,7]}', /2 with no FRSTDIVID/],
  ])('%s', async (_, content, message) => {
    await folder.importRows([sectionRow(1)]);
    const before = folder.bytes();
    const files = [folder.write(collectionOf([sectionRow(9)])), folder.write(content, 'bad.json')];
    const error = await importFiles(files, folder).catch((thrown) => thrown);
    expect(error.name).toBe('OperatorError');
    expect(error.message).toMatch(message);
    expect(error.message).toContain('bad.json');
    expect(folder.bytes().equals(before)).toBe(true);
  });

  test('missing, or a folder', async () => {
    await expect(importFiles([`${folder.root}/none`], folder)).rejects.toThrow(/no such file/);
    await expect(importFiles([folder.root], folder)).rejects.toThrow(/geodatabase/);
  });
});

test('skipped rows are counted by reason, and a fragment never replaces its section', async () => {
  const { files } = await folder.importRows([
    sectionRow(1),
    { ...sectionRow(1, [[square(1, 0, 0.5)]]), SECDIVID: null },
    sectionRow(2, null),
    sectionRow(3, null),
    rowOf('WY060120N0050W0SN140', [[square(0, 0)]]),
  ]);
  expect(files[0].skipped).toEqual({
    undivided: { count: 1, example: 'KS060120S0050W0SN010' },
    noGeometry: { count: 2, example: 'KS060120S0050W0SN020' },
    otherState: { count: 1, example: 'WY060120N0050W0SN140' },
  });
  expect(polygonsOfSection(1)).toEqual([[square(1, 0)]]);
});

test('rows of one id in one import are pieces, and a later import replaces them', async () => {
  const startedElsewhere = [...square(1, 0).slice(2), ...square(1, 0).slice(1, 3)];
  const files = [[sectionRow(1)], [sectionRow(1, [[square(1, 3)], [startedElsewhere]])]];
  await importFiles(
    files.map((rows) => folder.write(collectionOf(rows))),
    folder,
  );
  expect(polygonsOfSection(1)).toHaveLength(2);
  await folder.importRows([sectionRow(1, [[square(5, 5)]])]);
  expect(polygonsOfSection(1)).toEqual([[square(5, 5)]]);
});

test('after any imports, each id holds the pieces from the last import that had it', async () => {
  const pieces = fc.record({
    section: fc.integer({ min: 1, max: 5 }),
    name: fc.constantFrom('', 'L1', 'ANENE'),
    row: fc.nat(3),
  });
  const toRow = ({ section, name, row }) =>
    name
      ? subdivisionRow(section, name, [[square(section, row)]])
      : sectionRow(section, [[square(section, row)]]);
  const imports = fc.array(fc.array(pieces, { minLength: 1 }), { minLength: 1, maxLength: 3 });

  const property = fc.asyncProperty(imports, async (batches) => {
    folder.remove();
    folder = surveyFolder();
    const expected = {};
    for (const batch of batches) {
      await folder.importRows(batch.map(toRow));
      const latest = {};
      for (const { section, name, row } of batch) {
        (latest[section + name] ??= new Set()).add(String(square(section, row)));
      }
      Object.assign(expected, latest);
    }
    const store = folder.open();
    const stored = [1, 2, 3, 4, 5].flatMap((section) =>
      [...store.findSections(tractOf(section)), ...store.subdivisionsOf(tractOf(section))].map(
        ({ type = '', label = '', polygons }) => [
          section + type + label,
          polygons.map(String).sort(),
        ],
      ),
    );
    const sorted = Object.entries(expected).map(([id, rings]) => [id, [...rings].sort()]);
    expect(Object.fromEntries(stored)).toEqual(Object.fromEntries(sorted));
  });
  await fc.assert(property, { seed: 5, numRuns: 25 });
});

test('a state is marked complete only if it has sections, and stays so', async () => {
  const markKansas = { complete: ['ks'] };
  await expect(folder.importRows([subdivisionRow(1, 'L1')], markKansas)).rejects.toThrow(
    /Cannot mark KS complete/,
  );
  await expect(folder.importRows([sectionRow(1)], { complete: ['TX'] })).rejects.toThrow(/"TX"/);
  expect(folder.open().status().file).toBeNull();
  await folder.importRows([sectionRow(1)], markKansas);
  await folder.importRows([sectionRow(2)]);
  expect(['KS', 'NE'].map(folder.open().isComplete)).toEqual([true, false]);
});

describe('the county zip', () => {
  test('is stored, and kept through later imports', async () => {
    await importZip(censusZip());
    await folder.importRows([sectionRow(1)]);
    const store = folder.open();
    expect(store.counties()).toHaveLength(loadBoundaries().counties.length);
    expect(store.counties()).toBe(store.counties());
    const wichita = store
      .counties()
      .filter(({ polygons }) => containsPoint(polygons, -97.34, 37.69));
    expect(wichita).toMatchObject([{ state: 'KS', name: 'Sedgwick' }]);
  });

  test('is refused if it is cut off or lacks a state', async () => {
    const withoutIowa = loadBoundaries().counties.filter(({ state }) => state !== 'IA');
    await expect(importZip(censusZip(withoutIowa))).rejects.toThrow(/lacks counties of IA/);
    await expect(importZip(censusZip().subarray(0, 9000))).rejects.toThrow(/not the Census/);
  });
});
