import { fireEvent, screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import * as Linking from 'expo-linking';
import * as WebBrowser from 'expo-web-browser';
import { Share } from 'react-native';
import { press, renderApp } from '../support/renderApp';
import { changeSettings, openResult, pullSheetUp, summary } from '../support/searching';
import { KANSAS_SECTION, NEBRASKA_QUARTER } from '../support/sections';

const POINT = { lat: 39.0125, lon: -97.85, parts: ['SE', 'NW'], lot: null };
const FOOTAGE = [
  { feet: 1350, from: 'N' },
  { feet: 1280, from: 'W' },
];
const WELL = {
  ...KANSAS_SECTION,
  point: POINT,
  tract: { ...KANSAS_SECTION.tract, footage: FOOTAGE },
};

const directionsTo = (pair) =>
  `https://www.google.com/maps/dir/?api=1&destination=${pair}&travelmode=driving&dir_action=navigate`;

const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

const open = async (result) => openResult(await renderApp(), result);

test('Navigate hands the centre to Google Maps, once for a double tap', async () => {
  await open(KANSAS_SECTION);
  fireEvent.press(screen.getByLabelText('Navigate'));
  await press('Navigate');
  expect(Linking.openURL.mock.calls).toEqual([[directionsTo('39.009000,-97.844500')]]);
  expect(WebBrowser.openBrowserAsync).not.toHaveBeenCalled();
});

test('without a maps app the browser opens, and without either the user is told', async () => {
  await open(KANSAS_SECTION);
  Linking.openURL.mockRejectedValueOnce(new Error('No activity'));
  await press('Navigate');
  expect(WebBrowser.openBrowserAsync).toHaveBeenCalledWith(directionsTo('39.009000,-97.844500'));

  Linking.openURL.mockRejectedValueOnce(new Error('No activity'));
  WebBrowser.openBrowserAsync.mockRejectedValueOnce(new Error('No browser'));
  await pullSheetUp();
  await press('Navigate to the northwest corner');
  expect(screen.getByText(/No maps app or browser/)).toBeOnTheScreen();
});

test('a footage call is the named destination of Navigate, Copy and Share', async () => {
  await open(WELL);
  expect(screen.getByText('Destination: called point')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Destination')).toBeNull();
  for (const action of ['Navigate', 'Copy coordinates', 'Share']) await press(action);
  expect(Linking.openURL).toHaveBeenCalledWith(directionsTo('39.012500,-97.850000'));
  expect(Clipboard.setStringAsync).toHaveBeenCalledWith('39.012500, -97.850000');
  expect(share.mock.calls[0][0].message).toMatch(
    /Called point: 39\.012500, -97\.850000\n.*query=39\.012500,-97\.850000$/,
  );
});

test('shared text keeps the estimate and the notices, in the user’s formats', async () => {
  await open({ ...NEBRASKA_QUARTER, notices: ['Only part of this land is meant'] });
  changeSettings({ units: 'km', coordFormat: 'dms' });
  await press('Share');
  expect(share.mock.calls[0][0].message.split('\n')).toEqual([
    'NE¼ of Section 14, Township 12 North, Range 5 West, 6th P.M.',
    'Hamilton County, Nebraska',
    'MTRS: 6 12N 5W 14 NE',
    'Estimated position, usually within 180 m',
    'Only part of this land is meant',
    `Centre: 41°00'50.85"N, 97°50'55.77"W`,
    'https://www.google.com/maps/search/?api=1&query=41.014125,-97.848825',
  ]);
});

test('each corner has its own directions', async () => {
  await open(KANSAS_SECTION);
  await pullSheetUp();
  await press('Navigate to the northwest corner');
  await press('Navigate to the southeast corner');
  expect(Linking.openURL.mock.calls.flat()).toEqual([
    directionsTo('39.016250,-97.853850'),
    directionsTo('39.001750,-97.835150'),
  ]);
});

test('a copy is confirmed beside the coordinates, which stay in view', async () => {
  await open(KANSAS_SECTION);
  await press('Copy coordinates');
  expect(summary().getByText('Coordinates copied')).toBeOnTheScreen();
  expect(summary().getByText('39.009000, -97.844500')).toBeOnTheScreen();
});
