import { screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { gps } from 'expo-location';
import { mapHandle } from 'react-native-maps';
import { isFramed, layOutMap, lookAt, map } from '../support/nativeMap';
import { press, renderApp } from '../support/renderApp';
import { moveTo, openResult } from '../support/searching';
import { KANSAS_QUARTER, KANSAS_SECTION, NEBRASKA_SECTION } from '../support/sections';

const DENVER = { lat: 39.74, lon: -104.99 };

async function open(result) {
  const server = await renderApp();
  await openResult(server, result);
  return server;
}

test('Google’s map is padded and framed on the land only once it is ready', async () => {
  await open(KANSAS_SECTION);
  expect(map()).toHaveProp('provider', 'google');
  expect(map().props.mapPadding).toBeUndefined();
  expect(mapHandle.fitToCoordinates).not.toHaveBeenCalled();

  layOutMap();
  expect(map().props.mapPadding.bottom).toBeGreaterThan(0);
  for (const [lon, lat] of KANSAS_SECTION.polygon.coordinates[0])
    expect(isFramed({ lat, lon })).toBe(true);
  expect(screen.queryByTestId('estimate-radius')).toBeNull();

  await press('Show satellite');
  expect(map()).toHaveProp('mapType', 'hybrid');
});

test('land in pieces is drawn piece by piece, with its holes', async () => {
  const [outer] = KANSAS_SECTION.polygon.coordinates;
  const [hole] = KANSAS_QUARTER.polygon.coordinates;
  const coordinates = [[outer, hole], NEBRASKA_SECTION.polygon.coordinates];
  await open({ ...KANSAS_SECTION, polygon: { type: 'MultiPolygon', coordinates } });
  const pieces = screen.getAllByTestId('land-outline').map(({ props }) => props);
  const holed = pieces.filter(({ holes }) => holes);
  expect([pieces.length, holed.length, holed[0].holes.length]).toEqual([2, 1, 1]);
  expect(holed[0].coordinates[0]).toEqual({ longitude: outer[0][0], latitude: outer[0][1] });
});

test('an estimate is marked on the map, with its radius', async () => {
  await open(NEBRASKA_SECTION);
  expect(screen.getByTestId('estimate-radius').props).toMatchObject({
    radius: 180,
    center: { latitude: 41.0105, longitude: -97.8535 },
  });
  expect(screen.getByText('estimated')).toBeOnTheScreen();
});

test('framing the user sends nothing to the backend', async () => {
  gps.permission = 'granted';
  const server = await open(KANSAS_SECTION);
  layOutMap();
  server.requests.length = 0;
  await moveTo(DENVER);
  await press('Show me and the land');
  expect([DENVER, { lat: 39.009, lon: -97.8445 }].map(isFramed)).toEqual([true, true]);

  await lookAt(DENVER, 0.02);
  expect(server.requests).toEqual([]);
});

test('a build without a maps key still gives the result', async () => {
  const keyless = jest.replaceProperty(Constants.expoConfig.extra, 'hasMapsKey', {});
  await open(KANSAS_SECTION);
  expect(screen.queryByTestId('map')).toBeNull();
  expect(screen.getByLabelText('Navigate')).toBeEnabled();
  keyless.restore();
});
