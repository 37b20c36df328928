import { fireEvent, screen } from '@testing-library/react-native';
import { gps } from 'expo-location';
import { centerOf } from '../../src/utils/destination';
import { movedEast, sectionFeature, sendNext } from '../support/fakeOutlines';
import { openFavorites } from '../support/favoriteScreens';
import { drawn, isFramed, layOutMap, lookAt, toLatLng, watchPolygons } from '../support/nativeMap';
import { press, settle } from '../support/renderApp';
import { moveTo } from '../support/searching';
import { KANSAS_SECTION, NEBRASKA_QUARTER } from '../support/sections';

const CENTER = centerOf(KANSAS_SECTION);
const GATE = { lat: 39.003, lon: -97.852 };
const TANK = { lat: 39.015, lon: -97.837 };

const at = (label, point) => ({ label, result: { ...KANSAS_SECTION, point } });

async function openMap(favorites, filter) {
  const { server } = await openFavorites(favorites);
  if (filter) {
    fireEvent.changeText(screen.getByLabelText('Filter'), filter);
    await settle();
  }
  await press(/on a map$/);
  layOutMap();
  return server;
}

const mark = (label) => drawn('marker').find(({ props }) => props.accessibilityLabel === label);
const marks = () => drawn('marker').flatMap(({ props }) => props.accessibilityLabel ?? []);

async function pressMark(label) {
  fireEvent.press(mark(label));
  await settle();
}

test('two points in one section each have their own mark, which opens it', async () => {
  gps.permission = 'granted';
  const server = await openMap([at('Gate', GATE), at('Tank', TANK)]);
  sendNext(server, 'sections', [sectionFeature(KANSAS_SECTION)]);
  await lookAt(CENTER, 0.05);
  await moveTo(CENTER);
  expect(mark('Gate')).toHaveProp('coordinate', toLatLng(GATE));
  expect(mark('Tank')).toHaveProp('coordinate', toLatLng(TANK));
  expect(mark('Your position')).toHaveProp('coordinate', toLatLng(CENTER));
  expect(screen.getAllByTestId('land-outline')).toHaveLength(1);
  expect(screen.getByTestId('section-lines')).toBeOnTheScreen();

  await pressMark('Tank');
  expect(screen.getAllByText(/39\.015000, -97\.837000/)[0]).toBeOnTheScreen();
});

test('from afar they are one cluster, and a tap closes in on it', async () => {
  const far = { label: 'Well', result: NEBRASKA_QUARTER };
  await openMap([at('Gate', GATE), at('Tank', TANK), far]);
  await lookAt({ lat: 40, lon: -98 }, 4);
  expect(marks()).toEqual(['2 places', 'Well, estimated']);
  expect(screen.queryByTestId('land-outline')).toBeNull();
  await pressMark('2 places');
  expect([GATE, TANK, centerOf(NEBRASKA_QUARTER)].map(isFramed)).toEqual([true, true, false]);
});

test('places on one spot are offered in a list', async () => {
  await openMap([at('Gate', GATE), at('Culvert', { ...GATE, lat: GATE.lat + 0.00001 })]);
  await lookAt(GATE, 0.001);
  await pressMark('2 places');
  expect(screen.getByText('2 places here')).toBeOnTheScreen();
  await press('Culvert');
  expect(screen.getAllByText(/39\.003010, -97\.852000/)[0]).toBeOnTheScreen();
});

test('it shows only what the list was showing', async () => {
  await openMap([at('Gate', GATE), at('Tank', TANK)], 'tank');
  await lookAt(CENTER, 0.05);
  expect(marks()).toEqual(['Tank']);
  expect(screen.getByText('1 saved place')).toBeOnTheScreen();
});

test('outlines come and go with a pan, and none is lost', async () => {
  const row = [3, 0, 4, 1, 2].map((step) => ({
    label: `Field ${step}`,
    result: movedEast(KANSAS_SECTION, step * 0.0187, 10 + step),
  }));
  await openMap(row);
  const lostPolygons = watchPolygons();
  const counts = [];
  for (const step of [0, 2, 4]) {
    await lookAt({ ...CENTER, lon: CENTER.lon + step * 0.0187 }, 0.045);
    counts.push(drawn('polygon').length);
    expect(lostPolygons()).toEqual([]);
  }
  expect(counts).toEqual([3, 5, 3]);
});
