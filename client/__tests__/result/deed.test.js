import { fireEvent, screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { useFavoritesStore } from '../../src/stores/favoritesStore';
import { press, renderApp, settle } from '../support/renderApp';
import { lookupsOf, pullSheetUp, searchText, summary, type } from '../support/searching';

const LEASE = `Township 12 South, Range 5 West, Ottawa County, Kansas
Section 15: NE/4, except the north 40 acres
Section 99: SW/4
Section 23: S/2
Containing 600 acres in all`;

const saved = () => Object.values(useFavoritesStore.getState()).filter(({ deleted }) => !deleted);

async function open(text = LEASE) {
  const server = await renderApp();
  await searchText(text);
  return server;
}

async function saveAll(name) {
  await press('Save all');
  await type('Name', name);
  await press('Save');
}

test('several tracts open together in one request, and one that fails says why', async () => {
  const server = await open();
  expect(lookupsOf(server)).toHaveLength(1);
  for (const text of ['3 tracts', /^About 4[34]\d acres$/, 'Text says 600 acres', '1 not found']) {
    expect(summary().getByText(text)).toBeOnTheScreen();
  }
  expect(summary().getByText(/Section not found/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Tract 3: S½ of Section 23/)).toHaveTextContent(/3\d\d acres/);
});

test('a tract opens with no lookup, copies its exception, and Back returns', async () => {
  const server = await open();
  await press(/^Tract 1: /);
  await pullSheetUp();
  await press('Copy legal wording');
  expect(Clipboard.setStringAsync.mock.calls[0][0]).toMatch(/except the north 40 acres/i);
  await press('Back');
  expect(summary().getByText('3 tracts')).toBeOnTheScreen();
  expect(lookupsOf(server)).toHaveLength(1);
});

test('a place is chosen once for all the tracts', async () => {
  await open('NE/4 Sec 14, SW/4 Sec 23, T12N R5W');
  await press(/^Canadian County/);
  expect(summary().getByText('2 tracts')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Tract 2: .*Indian Meridian/)).toBeOnTheScreen();
});

test('Save all keeps the tracts under one name and their numbers, once', async () => {
  await open();
  await saveAll(' Olson lease ');
  expect(saved()).toMatchObject([
    { label: 'Olson lease (1)', list: 'Olson lease' },
    { label: 'Olson lease (3)', list: 'Olson lease' },
  ]);
  await press('Back');
  await searchText(LEASE);
  await saveAll('Olson lease');
  expect(screen.getByText(/already in Favourites/)).toBeOnTheScreen();
  expect(saved()).toHaveLength(2);
});

test('Save all needs no name, and can be undone', async () => {
  await open();
  await saveAll('');
  expect(saved()[0].list).toBe('Land near 6 12S 5W 15');
  fireEvent.press(screen.getByText('Undo'));
  await settle();
  expect(saved()).toEqual([]);
});
