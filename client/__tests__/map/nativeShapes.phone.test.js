import { readFileSync } from 'node:fs';
import path from 'node:path';
import { fireEvent, screen } from '@testing-library/react-native';
import { MODELLED_VERSION } from 'react-native-maps';
import { centerOf } from '../../src/utils/destination';
import { movedEast, sectionFeature, sendNext } from '../support/fakeOutlines';
import { drawn, isCropped, lookAt, map, toLatLng, watchPolygons } from '../support/nativeMap';
import { press, renderApp } from '../support/renderApp';
import { openResult } from '../support/searching';
import { KANSAS_SECTION, NEBRASKA_SECTION } from '../support/sections';

const EAST = movedEast(KANSAS_SECTION, 0.0187, 13);
const WEST = movedEast(KANSAS_SECTION, -0.0187, 15);

const library = (file) =>
  readFileSync(path.join(__dirname, '../../node_modules/react-native-maps', file), 'utf8');

const pathOf = ({ polygon }) => polygon.coordinates[0].map(([lon, lat]) => toLatLng({ lat, lon }));
const pathsOf = (testID) => screen.getAllByTestId(testID).map(({ props }) => props.coordinates);

async function pickAmong(sections) {
  const server = await renderApp();
  await press('Map');
  sendNext(server, 'sections', sections.map(sectionFeature));
  await lookAt(centerOf(KANSAS_SECTION), 0.05);
  return server;
}

test('the mock follows the installed library', () => {
  expect(JSON.parse(library('package.json')).version).toBe(MODELLED_VERSION);
});

test('Android’s native code inserts a late shape, where it once overwrote the one in its place', () => {
  const source = library('android/src/main/java/com/rnmaps/maps/MapView.java');
  expect(source).toContain('features.add(index, mapFeature)');
  expect(source).not.toMatch(/features\.set\(index/i);
});

test('the highlight moves to a section with as many corners as the last', async () => {
  const server = await pickAmong([KANSAS_SECTION, EAST]);
  expect(pathsOf('land-outline')).toEqual([pathOf(KANSAS_SECTION)]);
  sendNext(server, 'sections', [KANSAS_SECTION, EAST].map(sectionFeature));
  await lookAt(centerOf(EAST), 0.05);
  expect(pathsOf('land-outline')).toEqual([pathOf(EAST)]);
});

test('section lines follow a pan, in whatever order they arrive', async () => {
  const server = await pickAmong([KANSAS_SECTION, EAST]);
  const lostPolygons = watchPolygons();
  lostPolygons();
  sendNext(server, 'sections', [WEST, KANSAS_SECTION].map(sectionFeature));
  await lookAt(centerOf(KANSAS_SECTION), 0.15);
  expect(new Set(pathsOf('section-lines'))).toEqual(new Set([WEST, KANSAS_SECTION].map(pathOf)));
  expect(lostPolygons()).toEqual([]);
});

test('the land lies over section lines that come late, and over its radius', async () => {
  const server = await renderApp();
  sendNext(server, 'sections', [sectionFeature(NEBRASKA_SECTION)]);
  await openResult(server, NEBRASKA_SECTION);
  await lookAt(centerOf(NEBRASKA_SECTION), 0.05);
  const [land, radius, lines] = ['land-outline', 'estimate-radius', 'section-lines'].map(
    (testID) => screen.getByTestId(testID).props.zIndex,
  );
  expect(land).toBeGreaterThan(lines);
  expect(land).toBeGreaterThan(radius);
});

test('no mark is cropped', async () => {
  await openResult(await renderApp(), NEBRASKA_SECTION);
  expect(drawn('marker').length).toBeGreaterThan(0);
  expect(drawn('marker').filter(isCropped)).toHaveLength(0);
});

test('shapes keep their colour for satellite pictures when another screen has covered them', async () => {
  await pickAmong([KANSAS_SECTION]);
  await press('Show satellite');
  fireEvent(map(), 'uncover');
  expect(screen.getByTestId('land-outline')).toHaveProp('strokeColor', '#FFFFFF');
  expect(screen.getByTestId('section-lines')).toHaveProp('strokeColor', '#FFFFFF');
});
