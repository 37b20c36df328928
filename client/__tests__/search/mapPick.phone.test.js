import { fireEvent, screen } from '@testing-library/react-native';
import { mapHandle } from 'react-native-maps';
import { ok } from '../support/fakeReplies';
import { press, renderApp, settle } from '../support/renderApp';
import { lookupsOf } from '../support/searching';
import { KANSAS_SECTION } from '../support/sections';

const aimAt = (latitude, longitude) =>
  mapHandle.getCamera.mockResolvedValue({ center: { latitude, longitude }, zoom: 12 });

async function showRegion(span) {
  const region = { latitude: 39.01, longitude: -97.84, latitudeDelta: span, longitudeDelta: span };
  fireEvent(screen.getByTestId('map'), 'regionChangeComplete', region);
  await settle();
}

async function openMapPick() {
  const server = await renderApp();
  await press('Map');
  aimAt(39.01, -97.84);
  return server;
}

test('section lines are fetched and numbered only when zoomed in', async () => {
  const server = await openMapPick();
  await showRegion(3);
  expect(screen.getByText('Zoom in to see sections')).toBeOnTheScreen();
  expect(server.requests.filter(({ line }) => /sections/.test(line))).toEqual([]);

  const { polygon: geometry, mtrs, centerLat, centerLon } = KANSAS_SECTION;
  const properties = { mtrs, section: 14, basis: 'estimated', centerLat, centerLon };
  server.onNext(/GET \/sections/, () => ok({ features: [{ geometry, properties }] }));
  await showRegion(0.05);
  expect(screen.getByTestId('section-lines')).toBeOnTheScreen();
  expect(screen.getByText('14')).toBeOnTheScreen();
  expect(screen.getByText('6 12S 5W 14')).toBeOnTheScreen();
  expect(screen.getByText('Estimated')).toBeOnTheScreen();
});

test('the point used is the one under the crosshair at the press', async () => {
  const server = await openMapPick();
  await showRegion(0.05);
  aimAt(39.005, -97.85);
  await press('Use this point');
  expect(lookupsOf(server)[0].params).toEqual({ lat: 39.005, lon: -97.85 });
  expect(screen.getByLabelText('Navigate to this point')).toBeOnTheScreen();
});

test('offline, it says so and stays open', async () => {
  const server = await openMapPick();
  server.offline = true;
  await showRegion(0.05);
  expect(screen.getByText('Section lines could not be loaded')).toBeOnTheScreen();
  await press('Use this point');
  expect(screen.getByText("You're offline")).toBeOnTheScreen();
});
