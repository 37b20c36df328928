import { fireEvent, screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import * as Linking from 'expo-linking';
import { Share } from 'react-native';
import { useFavoritesStore } from '../../src/stores/favoritesStore';
import { formatFootage } from '../../src/utils/format';
import { gridLocator } from '../support/fakeLookups';
import { ok } from '../support/fakeReplies';
import { press, renderApp, settle } from '../support/renderApp';
import {
  changeSettings,
  lookupsOf,
  pullSheetUp,
  SEARCH,
  searchPoint,
  searchText,
  summary,
} from '../support/searching';

const POINT = { lat: 39.4462, lon: -100.5322 };
const section = gridLocator().answer('point', { ...POINT, divisions: true });
const { forty } = section.divisions;

const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

const destinations = () =>
  Linking.openURL.mock.calls.map(([url]) => new URL(url).searchParams.get('destination'));

async function pick(name) {
  fireEvent.press(summary().getByRole('radio', { name }));
  await settle();
}

async function open() {
  const server = await renderApp();
  await searchPoint(POINT);
  return server;
}

test('it opens on the centre, with one switch to the point', async () => {
  await open();
  await press('Navigate');
  await pick('Point');
  await press('Navigate');
  await press('Copy coordinates');
  expect(destinations()).toEqual([
    `${section.centerLat.toFixed(6)},${section.centerLon.toFixed(6)}`,
    '39.446200,-100.532200',
  ]);
  expect(Clipboard.setStringAsync).toHaveBeenCalledWith('39.446200, -100.532200');
});

test('the title, MTRS and copy follow the division, which is remembered', async () => {
  const server = await open();
  await pick('Forty');
  expect(summary().getByLabelText(forty.description)).toBeOnTheScreen();
  expect(lookupsOf(server)).toHaveLength(1);
  await pullSheetUp();
  await press('Copy MTRS');
  expect(Clipboard.setStringAsync).toHaveBeenCalledWith(forty.mtrs);
  expect(screen.getByText(formatFootage(section.point.footage))).toBeOnTheScreen();

  await press('Back');
  await searchPoint(POINT);
  expect(summary().getByText(forty.mtrs)).toBeOnTheScreen();
});

test('the star keeps the division and the point, and the favorite opens on the point', async () => {
  await open();
  await pick('Forty');
  await press('Favourite');
  const [{ result }] = Object.values(useFavoritesStore.getState());
  expect(result).toMatchObject({ mtrs: forty.mtrs, point: POINT });

  await press('Back');
  await press('Favourites');
  fireEvent.press(screen.getByText(forty.description));
  await settle();
  await press('Navigate');
  expect(destinations()).toEqual(['39.446200,-100.532200']);
});

test('a share leads with the point, and pastes back to the same land and point', async () => {
  await open();
  await pick('Forty');
  await press('Share');
  const { message } = share.mock.calls[0][0];
  expect(message).toMatch(/^https:\S+query=39\.446200,-100\.532200\n/);

  await press('Back');
  await searchText(message);
  expect(summary().getByText(forty.mtrs)).toBeOnTheScreen();
  expect(summary().getByText('Destination: point')).toBeOnTheScreen();
  expect(summary().getByText('39.446200, -100.532200')).toBeOnTheScreen();
  expect(summary().queryByText(/metes|not read|ignored/i)).toBeNull();
});

test('a lot takes the place of the forty, and of the ten acres that it lacks', async () => {
  const server = await renderApp();
  changeSettings({ division: 'ten' });
  const tract = { ...forty.tract, parts: [], lots: [3] };
  const lot = { ...forty, tract, mtrs: `${section.mtrs} L3` };
  server.onNext(SEARCH, () => ok({ ...section, divisions: { forty: lot } }));
  await searchPoint(POINT);
  expect(summary().getByRole('radio', { name: 'Lot 3' })).toBeChecked();
  expect(summary().getByText(lot.mtrs)).toBeOnTheScreen();
  expect(summary().queryByText('10 acres')).toBeNull();
});
