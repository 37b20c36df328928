// released-1.json holds the keychain and storage rows that release 0.1.0 wrote for invented
// favorites, and what the server held at the time. It is never remade.
import { screen } from '@testing-library/react-native';
import { createFakeServer, EMAIL } from '../support/fakeServer';
import { afterDoubleTap, pressText } from '../support/favoriteScreens';
import { phone } from '../support/phone';
import { press, renderApp, setOnline } from '../support/renderApp';
import released from './released-1.json';

const HOUR = 3600 * 1000;

const FAVORITES = Object.entries(released.storage)
  .filter(([key]) => key.includes('/favorites/'))
  .map(([, text]) => JSON.parse(text).value)
  .filter(({ deleted }) => !deleted);
const inState = (state) => FAVORITES.filter(({ syncState }) => syncState === state);
const contentOf = ({ id, label, note, result, createdAt }) => ({
  id,
  label,
  note,
  result,
  createdAt,
});

let server;
let clock;

const onServer = ({ id }) =>
  server
    .accountOf(EMAIL)
    .favorites.live()
    .find((favorite) => favorite.id === id);

// The app starts without a signal, so that all it shows comes from the stored rows.
beforeEach(async () => {
  const realNow = Date.now;
  const shift = Date.parse(released.writtenAt) + HOUR - realNow();
  clock = jest.spyOn(Date, 'now').mockImplementation(() => realNow() + shift);

  phone.keychain = new Map(Object.entries(released.keychain));
  phone.storage = new Map(Object.entries(released.storage));
  server = createFakeServer();
  // The fake's first tokens are those in the keychain.
  server.issueTokens({ code: EMAIL });
  const { favorites } = server.accountOf(EMAIL);
  for (const favorite of released.onServer) favorites.save(favorite.id, favorite);
  server.offline = true;
  await renderApp({ server, signedIn: false });
});

afterEach(() => clock.mockRestore());

test('the sign-in, the account and the settings are kept', async () => {
  await press('Settings');
  expect(screen.getByText(EMAIL)).toBeOnTheScreen();
  for (const name of [/^Kilomet/, 'Degrees, minutes and seconds', 'Nebraska']) {
    expect(screen.getByRole('radio', { name })).toBeChecked();
  }
});

test('every favorite is listed with its note and sync state, and the deleted one is not', async () => {
  await press('Favourites');
  expect(screen.getAllByLabelText(/^Delete /)).toHaveLength(5);
  for (const { label, note } of FAVORITES) {
    expect(screen.getByText(label)).toBeOnTheScreen();
    expect(screen.getByText(note)).toBeOnTheScreen();
  }
  expect(screen.getAllByLabelText('Synced')).toHaveLength(3);
  for (const text of ['Pending', 'Failed', 'Delete some to save more.', 'Estimate']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test.each([
  ['a point search', 'Stock tank', /39°00'52\.50"N, 97°50'16\.24"W/],
  ['a footage call', 'Well 2', /39°00'55\.77"N, 97°50'16\.24"W/],
])('a favorite from %s opens with its point', async (_source, label, point) => {
  await press('Favourites');
  await pressText(label);
  expect(screen.getAllByText(point)[0]).toBeOnTheScreen();
});

test('syncing goes on from the cursor, and sends the pending and the failed edit whole', async () => {
  const [[pending], [failed]] = [inState('pending'), inState('failed')];
  expect(onServer(pending).note).not.toBe(pending.note);

  await setOnline(server, true);
  expect(server.requests.find(({ line }) => line === 'GET /favorites').params.since).toBe('6');
  for (const edit of [pending, failed]) {
    expect(onServer(edit)).toMatchObject({ ...contentOf(edit), updatedAt: edit.updatedAt });
  }
});

test('a synced favorite is whole when the phone sends it again', async () => {
  await press('Favourites');
  for (const { label } of inState('synced')) {
    await press(`Delete ${label}`);
    await pressText('Undo');
    await afterDoubleTap();
  }
  await setOnline(server, true);
  for (const favorite of inState('synced')) {
    expect(onServer(favorite)).toMatchObject(contentOf(favorite));
    expect(onServer(favorite).updatedAt).not.toBe(favorite.updatedAt);
  }
});
