import { act, fireEvent, screen } from '@testing-library/react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { filterFavorites } from '../../src/utils/favoriteList';
import { thinPins } from '../../src/utils/thinPins';
import { refusal } from '../support/fakeReplies';
import { openFavorites } from '../support/favoriteScreens';
import { phone } from '../support/phone';
import { press, setOnline, settle } from '../support/renderApp';
import { KANSAS_SECTION, NEBRASKA_QUARTER } from '../support/sections';

const PASTURE = { label: "Peña's pasture", note: 'Gate code 4417', result: KANSAS_SECTION };
const WELL = { label: 'Well #2', result: NEBRASKA_QUARTER };
const EMPTY = 'No saved locations yet — search and tap the star.';

const titles = () =>
  screen.queryAllByLabelText(/^Delete /).map(({ props }) => props.accessibilityLabel.slice(7));

async function pressText(text) {
  fireEvent.press(screen.getByText(text));
  await settle();
}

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
  ['PENAS', [PASTURE]],
  ['peña’s', [PASTURE]],
  ['6-12n-5w', [WELL]],
  ['hamilton well', [WELL]],
  ['NE¼', [WELL]],
  ['  ', [PASTURE, WELL]],
  ['.*[', []],
])('the filter %j', (query, expected) => {
  expect(filterFavorites([PASTURE, WELL], query)).toEqual(expected);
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
  expect(screen.getByText('Synced')).toBeOnTheScreen();
  expect(saved()).toMatchObject([PASTURE]);
});

test("a refused change shows as failed, with the server's reason, until it is accepted", async () => {
  const { server } = await openFavorites([PASTURE]);
  await press(`Delete ${PASTURE.label}`);
  server.onNext(/PUT/, () => refusal(409, 'limit_reached', 'Delete some to save more.'));
  await pressText('Undo');
  expect(screen.getByText('Failed')).toBeOnTheScreen();
  expect(screen.getByText('Delete some to save more.')).toBeOnTheScreen();

  await pressText('Sync now');
  expect(screen.getByText('Synced')).toBeOnTheScreen();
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

test('the map plots every place, and a marker opens it', async () => {
  await openFavorites([PASTURE, WELL]);
  await press('Show all on a map');
  expect(screen.getByLabelText(PASTURE.label)).toHaveProp('coordinate', {
    latitude: KANSAS_SECTION.centerLat,
    longitude: KANSAS_SECTION.centerLon,
  });
  await press('Well #2, estimated');
  expect(screen.getByLabelText(NEBRASKA_QUARTER.description)).toBeOnTheScreen();
});

test('thousands of markers are thinned, keeping a lone one, and all return on zooming in', () => {
  const crowd = Array.from({ length: 5000 }, (_, index) => ({ lat: 39, lon: -98 + index / 5000 }));
  const lone = { lat: 48, lon: -110 };
  const overview = thinPins([...crowd, lone], [-116, 33, -89, 49]);
  expect(overview).toContain(lone);
  expect(overview.length).toBeLessThan(200);
  expect(thinPins(crowd, [-98, 38, -97.9801, 40])).toEqual(crowd.slice(0, 100));
});
