import { act, fireEvent, screen } from '@testing-library/react-native';
import { gps } from 'expo-location';
import { RefreshControl } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import ExportDialog from '../../src/components/favorites/ExportDialog';
import { EMAIL } from '../support/fakeServer';
import { afterDoubleTap, openFavorites, pressText, titles } from '../support/favoriteScreens';
import { phone } from '../support/phone';
import { press, setOnline, settle } from '../support/renderApp';
import { moveTo } from '../support/searching';
import { KANSAS_SECTION, NEBRASKA_QUARTER } from '../support/sections';

const PASTURE = { label: "Peña's pasture", note: 'Gate code 4417', result: KANSAS_SECTION };
const WELL = { label: 'Well #2', result: NEBRASKA_QUARTER };
const EMPTY = 'No saved locations yet — search and tap the star.';

test('the list puts the last updated first, marks estimates and filters', async () => {
  await openFavorites([PASTURE, WELL]);
  expect(titles()).toEqual([WELL.label, PASTURE.label]);
  expect(screen.getAllByText('Estimate')).toHaveLength(1);

  fireEvent.changeText(screen.getByLabelText('Filter'), 'south');
  expect(titles()).toEqual([PASTURE.label]);
  fireEvent.changeText(screen.getByLabelText('Filter'), 'nowhere');
  expect(screen.getByText(/No saved location matches/)).toBeOnTheScreen();
});

test.each([
  ['a swipe', () => fireEvent(screen.UNSAFE_getByType(Swipeable), 'swipeableWillOpen', 'left')],
  ['its button', () => press(`Delete ${PASTURE.label}`)],
])('a favourite is deleted by %s, and undo restores it', async (_way, remove) => {
  const { saved } = await openFavorites([PASTURE]);
  await act(async () => remove());
  await settle();
  expect(screen.getByText(EMPTY)).toBeOnTheScreen();
  expect(saved()).toEqual([]);

  await pressText('Undo');
  expect(titles()).toEqual([PASTURE.label]);
  expect(saved()).toMatchObject([PASTURE]);
});

test('a favourite opens offline, and starring it again brings its note back', async () => {
  const { server, saved } = await openFavorites([PASTURE]);
  await setOnline(server, false);
  await pressText(PASTURE.label);
  await press('Remove favourite');
  await press('Favourite');
  await press('Back');
  expect(screen.getByText('Pending')).toBeOnTheScreen();

  await setOnline(server, true);
  expect(screen.getByLabelText('Synced')).toBeOnTheScreen();
  expect(saved()).toMatchObject([PASTURE]);
});

test("a refused change shows as failed, with the server's reason, until it is accepted", async () => {
  const { server } = await openFavorites([PASTURE]);
  await press(`Delete ${PASTURE.label}`);
  server.accountOf(EMAIL).favorites.refuseOnce('place-0', 'Delete some to save more.');
  await pressText('Undo');
  expect(screen.getByText('Failed')).toBeOnTheScreen();
  expect(screen.getByText('Delete some to save more.')).toBeOnTheScreen();

  await pressText('Sync now');
  expect(screen.getByLabelText('Synced')).toBeOnTheScreen();
});

test('a failed storage write is shown until it succeeds', async () => {
  await openFavorites([PASTURE]);
  phone.writesFail = true;
  await press(`Delete ${PASTURE.label}`);
  expect(screen.getByText(/could not store your latest changes/)).toBeOnTheScreen();
  phone.writesFail = false;
  await pressText('Try again');
  expect(screen.queryByText(/could not store/)).toBeNull();
});

test('a double tap on a bin deletes one row, and each deletion can be undone by name', async () => {
  const { saved } = await openFavorites([PASTURE, WELL]);
  fireEvent.press(screen.getByLabelText(`Delete ${WELL.label}`));
  await press(`Delete ${PASTURE.label}`);
  expect(titles()).toEqual([PASTURE.label]);

  await afterDoubleTap();
  await press(`Delete ${PASTURE.label}`);
  for (const { label } of [PASTURE, WELL]) {
    expect(screen.getByText(`Removed “${label}”`)).toBeOnTheScreen();
    await pressText('Undo');
  }
  expect(saved()).toHaveLength(2);
  expect(screen.queryByText('Undo')).toBeNull();
});

test('it syncs when it is opened, and when it is pulled down', async () => {
  const { server } = await openFavorites([]);
  const saveElsewhere = (id, content) =>
    server.accountOf(EMAIL).favorites.save(id, { ...content, updatedAt: new Date().toISOString() });
  saveElsewhere('pasture', PASTURE);
  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  expect(titles()).toEqual([PASTURE.label]);

  await press('Settings');
  saveElsewhere('well', WELL);
  await press('Favourites');
  expect(titles()).toHaveLength(2);
});

test('a list narrows the rows, and is what the export takes', async () => {
  await openFavorites([PASTURE, { ...WELL, list: 'Route 9' }]);
  await press('List: All places');
  await pressText('Route 9');
  expect(titles()).toEqual([WELL.label]);
  await press('Export');
  expect(screen.UNSAFE_getByType(ExportDialog).props).toMatchObject({
    favorites: [WELL],
    list: 'Route 9',
  });
});

test('with a fix, rows show their distance and can be put nearest first', async () => {
  gps.permission = 'granted';
  await openFavorites([PASTURE, WELL]);
  await moveTo({ lat: KANSAS_SECTION.centerLat + 0.1, lon: KANSAS_SECTION.centerLon });
  expect(screen.getByText('6.91 mi')).toBeOnTheScreen();
  expect(titles()).toEqual([WELL.label, PASTURE.label]);
  await press('Order: Newest');
  await pressText('Nearest');
  // The list moves its rows without reordering their elements.
  const { data } = screen.UNSAFE_getAllByProps({ keyboardDismissMode: 'on-drag' })[0].props;
  expect(data.map(({ label }) => label)).toEqual([PASTURE.label, WELL.label]);
});

test('a row at the user says so, and wastes none of its two lines of note', async () => {
  gps.permission = 'granted';
  await openFavorites([{ ...PASTURE, note: 'Gate code 4417\n\nCall first' }]);
  await moveTo({ lat: KANSAS_SECTION.centerLat, lon: KANSAS_SECTION.centerLon });
  expect(screen.getByText('You are here')).toBeOnTheScreen();
  expect(screen.getByText(/Call first/).props.children).toBe('Gate code 4417\nCall first');
});

test('land that is only somewhere in its outline is marked', async () => {
  await openFavorites([{ ...PASTURE, result: { ...KANSAS_SECTION, extent: 'within' } }]);
  expect(screen.getByText('Within outline')).toBeOnTheScreen();
});

test('a favourite with nothing but a description and a centre is listed, filtered and opened', async () => {
  const result = { description: 'The home place', centerLat: 39.01, centerLon: -97.85 };
  await openFavorites([{ label: 'North field', result }]);
  fireEvent.changeText(screen.getByLabelText('Filter'), 'north');
  await pressText('North field');
  expect(screen.getByLabelText('Navigate')).toBeOnTheScreen();
  expect(screen.getByLabelText('Remove favourite')).toBeOnTheScreen();
});
