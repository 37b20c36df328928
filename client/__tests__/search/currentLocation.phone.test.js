import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import * as Linking from 'expo-linking';
import { gps, requestForegroundPermissionsAsync } from 'expo-location';
import { AppState, Share } from 'react-native';
import { press, renderApp, settle } from '../support/renderApp';
import { lookupsOf, moveTo, pullSheetUp } from '../support/searching';

const IN_KANSAS = { lat: 39.01, lon: -97.84 };

async function openMode(answer) {
  gps.answer = answer;
  const server = await renderApp();
  expect(requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  await press('Current location');
  return server;
}

test('it shows the accuracy, and sends the position only when asked to', async () => {
  const server = await openMode('granted');
  expect(screen.getByLabelText('Use my location')).toBeDisabled();
  await moveTo(IN_KANSAS, { accuracy: 7.2 });
  expect(screen.getByText('Accurate to 8 m')).toBeOnTheScreen();
  expect(lookupsOf(server)).toEqual([]);

  await press('Use my location');
  expect(lookupsOf(server)[0].params).toMatchObject(IN_KANSAS);
  await pullSheetUp();
  expect(screen.getByText('Accurate to 8 m')).toBeOnTheScreen();
  expect(screen.getByText('39.010000, -97.840000')).toBeOnTheScreen();
});

test('after a failed search the coordinates can be passed on, and Retry takes a new fix', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const server = await openMode('granted');
  await moveTo({ lat: 38.85, lon: -97.84 });
  server.offline = true;
  await press('Use my location');
  await press('Copy your position');
  await press('Share your position');
  expect(Clipboard.setStringAsync).toHaveBeenCalledWith('38.850000, -97.840000');
  expect(share.mock.calls[0][0].message).toMatch(/^https:.*query=38\.850000,-97\.840000\n/);

  server.offline = false;
  await moveTo(IN_KANSAS);
  fireEvent.press(screen.getByText('Retry'));
  await settle();
  expect(lookupsOf(server).at(-1).params).toMatchObject(IN_KANSAS);
});

test('a fix in the Northwest Angle, beyond the limits for typing, is located', async () => {
  await openMode('granted');
  await moveTo({ lat: 49.3, lon: -95.05 });
  await press('Use my location');
  expect(screen.getByText('5 167N 34W 10')).toBeOnTheScreen();
});

test('a cached position from earlier is not taken for the current one', async () => {
  await openMode('granted');
  await moveTo(IN_KANSAS, { ageMs: 600_000 });
  expect(screen.getByLabelText('Use my location')).toBeDisabled();
});

test('a rough fix is warned of, before the search and after it', async () => {
  await openMode('granted');
  await moveTo(IN_KANSAS, { accuracy: 2000 });
  expect(screen.getByText(/could be the wrong section/)).toBeOnTheScreen();
  await press('Use my location');
  expect(screen.getByText(/may be in the next section/)).toBeOnTheScreen();
});

test('a refusal offers Settings, and a new answer there is picked up on return', async () => {
  await openMode('denied');
  expect(screen.getByText('Location is off for this app')).toBeOnTheScreen();
  await press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);

  gps.permission = 'granted';
  const [, onAppState] = AppState.addEventListener.mock.calls.findLast(
    ([event]) => event === 'change',
  );
  act(() => onAppState('active'));
  await settle();
  await moveTo(IN_KANSAS);
  expect(screen.getByLabelText('Use my location')).toBeEnabled();
});

test('the receiver is released on leaving the mode', async () => {
  await openMode('granted');
  expect(gps.watchers.size).toBe(1);
  await press('MTRS');
  expect(gps.watchers.size).toBe(0);
});
