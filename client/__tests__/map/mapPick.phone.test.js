import { fireEvent, screen } from '@testing-library/react-native';
import { gps, requestForegroundPermissionsAsync } from 'expo-location';
import { mapHandle } from 'react-native-maps';
import { useSearchStore } from '../../src/stores/searchStore';
import { boxesAskedFor, movedEast, sectionFeature, sendNext } from '../support/fakeOutlines';
import { isFramed, layOutMap, lookAt, map, toLatLng } from '../support/nativeMap';
import { press, renderApp } from '../support/renderApp';
import { lookupsOf, moveTo } from '../support/searching';
import { KANSAS_SECTION } from '../support/sections';

const HERE = { lat: 39.01, lon: -97.84 };
const BISMARCK = { lat: 46.81, lon: -100.78 };
const HOUSTON = { lat: 29.76, lon: -95.37 };

async function openMapPick() {
  const server = await renderApp();
  await press('Map');
  layOutMap();
  return server;
}

const showsOnly = (point) => isFramed(point) && !isFramed({ ...point, lat: point.lat + 0.1 });

test('counties, then townships, then sections are drawn as the view closes in', async () => {
  const server = await openMapPick();
  const county = { geometry: KANSAS_SECTION.polygon, properties: { name: 'Ottawa', state: 'KS' } };
  sendNext(server, 'counties', [county]);
  await lookAt(HERE, 3);
  expect(screen.getByText('Zoom in to see sections')).toBeOnTheScreen();
  expect(screen.getByTestId('county-lines')).toBeOnTheScreen();
  expect(screen.getByText('Ottawa')).toBeOnTheScreen();

  const properties = { township: '12S 5W', centerLat: 39, centerLon: -97.87 };
  sendNext(server, 'townships', [{ geometry: { type: 'Point' }, properties }]);
  await lookAt(HERE, 0.5);
  expect(screen.getByText('12S 5W')).toBeOnTheScreen();
  expect(boxesAskedFor(server, 'sections')).toEqual([]);

  sendNext(server, 'sections', [sectionFeature({ ...KANSAS_SECTION, basis: 'estimated' })]);
  await lookAt(HERE, 0.05);
  expect(boxesAskedFor(server, 'sections')).toEqual(['-97.9,38.95,-97.8,39.1']);
  expect(screen.getByTestId('section-lines')).toBeOnTheScreen();
  expect(screen.getByText('14')).toBeOnTheScreen();
  expect(screen.getByText('6 12S 5W 14, Kansas')).toBeOnTheScreen();
  expect(screen.getByText('Estimated')).toBeOnTheScreen();
  expect(screen.queryByText('12S 5W')).toBeNull();
  expect(screen.queryByTestId('county-lines')).toBeNull();
});

test('sections are numbered in the padding above the crosshair too', async () => {
  const server = await openMapPick();
  sendNext(server, 'sections', [sectionFeature(KANSAS_SECTION)]);
  await lookAt({ ...HERE, lat: 38.97 }, 0.05);
  expect(screen.getByText('14')).toBeOnTheScreen();
});

test('where surveys overlap, the card names the section with the nearer centre', async () => {
  const server = await openMapPick();
  const overlapping = movedEast(KANSAS_SECTION, 0.005, 13);
  sendNext(server, 'sections', [KANSAS_SECTION, overlapping].map(sectionFeature));
  await lookAt(HERE, 0.05);
  expect(screen.getByText('6 12S 5W 13, Kansas')).toBeOnTheScreen();
});

test('in a gap between the lines, the card names the section that the locator would open', async () => {
  const server = await openMapPick();
  sendNext(server, 'sections', [sectionFeature(movedEast(KANSAS_SECTION, 0.0187, 13))]);
  await lookAt(HERE, 0.05);
  expect(await screen.findByText('6 12S 5W 14, Kansas')).toBeOnTheScreen();
});

test('the point used is the one under the crosshair at the press', async () => {
  const server = await openMapPick();
  await lookAt(HERE, 0.05);
  const point = { lat: 39.005, lon: -97.85 };
  mapHandle.getCamera.mockResolvedValue({ center: toLatLng(point) });
  await press('Use this point');
  expect(lookupsOf(server)[0].params).toMatchObject(point);
  expect(screen.getAllByLabelText(/^Navigate/)[0]).toBeOnTheScreen();
});

test('offline, it says so, and its lines come once there is a signal', async () => {
  const server = await openMapPick();
  server.offline = true;
  await lookAt(HERE, 0.05);
  expect(screen.getByText('Section lines could not be loaded')).toBeOnTheScreen();
  await press('Use this point');
  expect(screen.getByText("You're offline")).toBeOnTheScreen();

  server.offline = false;
  sendNext(server, 'sections', [sectionFeature(KANSAS_SECTION)]);
  expect(await screen.findByText('6 12S 5W 14, Kansas')).toBeOnTheScreen();
});

describe('where it opens', () => {
  test('at the user, who is not followed afterwards', async () => {
    gps.permission = 'granted';
    await openMapPick();
    await moveTo(BISMARCK);
    await moveTo(HERE);
    expect(showsOnly(BISMARCK)).toBe(true);
    expect(screen.getByLabelText('Your position')).toHaveProp('coordinate', toLatLng(HERE));
  });

  test('at the last search, until the user asks for their own position', async () => {
    gps.permission = 'granted';
    useSearchStore.setState({ lastCenter: HERE });
    await openMapPick();
    await moveTo(BISMARCK);
    expect(showsOnly(HERE)).toBe(true);
    await press('Show my position');
    expect(showsOnly(BISMARCK)).toBe(true);
  });

  test('not at a user outside the nine states', async () => {
    gps.permission = 'granted';
    await openMapPick();
    await moveTo(HOUSTON);
    expect([HERE, BISMARCK, HOUSTON].map(isFramed)).toEqual([true, true, false]);
  });

  test('a late fix does not take the map from under a finger', async () => {
    gps.permission = 'granted';
    await openMapPick();
    fireEvent(map(), 'panDrag');
    await moveTo(BISMARCK);
    expect(showsOnly(BISMARCK)).toBe(false);
  });
});

test('leave for location is asked only at the button, and then the map goes there', async () => {
  gps.answer = 'granted';
  await openMapPick();
  expect(requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  await press('Show my position');
  expect(screen.getByText('Finding your position…')).toBeOnTheScreen();
  await moveTo(BISMARCK);
  expect(showsOnly(BISMARCK)).toBe(true);
});

test('a refusal at the button offers Settings', async () => {
  await openMapPick();
  await press('Show my position');
  expect(screen.getByText('Location is off for this app')).toBeOnTheScreen();
  expect(screen.getByText('Open settings')).toBeOnTheScreen();
});
