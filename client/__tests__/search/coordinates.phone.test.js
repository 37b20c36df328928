import { screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { Platform } from 'react-native';
import { press, renderApp } from '../support/renderApp';
import { field, lookupsOf, pressSearch, searchButton, type } from '../support/searching';
import { TEXAS_POINT } from '../support/sections';

async function enterPoint(lat, lon) {
  const server = await renderApp();
  await press('Lat/Long');
  await type('Latitude', String(lat));
  await type('Longitude', String(lon));
  return server;
}

test('the keypad has a minus key', async () => {
  await enterPoint('', '');
  const withMinus = { ios: 'numbers-and-punctuation', android: 'numeric' };
  expect(field('Longitude')).toHaveProp('keyboardType', withMinus[Platform.OS]);
});

test('a pair pasted into either field, or by the button, fills both', async () => {
  await enterPoint('', '39.01, −97.84');
  expect(field('Latitude')).toHaveDisplayValue('39.01');
  expect(field('Longitude')).toHaveDisplayValue('-97.84');

  Clipboard.getStringAsync.mockResolvedValueOnce(`41°30'00"N 97°45'00"W`);
  await press('Paste coordinates');
  expect(field('Latitude')).toHaveDisplayValue('41.5');
  expect(field('Longitude')).toHaveDisplayValue('-97.75');
});

test('pasting something else keeps what was typed', async () => {
  await enterPoint(39.01, -97.84);
  Clipboard.getStringAsync.mockResolvedValueOnce('Call me at noon');
  await press('Paste coordinates');
  expect(screen.getByText(/does not hold/)).toBeOnTheScreen();
  expect(field('Latitude')).toHaveDisplayValue('39.01');
});

test.each([
  [39.01, 97.84, /minus/],
  [-97.84, 39.01, /swap|wrong way|revers/i],
  ['39.01, 97.84', '', /minus/],
])('%s / %s is refused with its cause', async (lat, lon, cause) => {
  await enterPoint(lat, lon);
  expect(await screen.findByText(cause)).toBeOnTheScreen();
  expect(searchButton()).toBeDisabled();
});

test.each([
  ['the backend', TEXAS_POINT, 1],
  ['the app, outside the box', { lat: 30.27, lon: -97.74 }, 0],
])('Texas is refused by %s', async (_name, { lat, lon }, requests) => {
  const server = await enterPoint(lat, lon);
  await pressSearch();
  expect(screen.getByText('Outside supported states')).toBeOnTheScreen();
  expect(lookupsOf(server)).toHaveLength(requests);
});
