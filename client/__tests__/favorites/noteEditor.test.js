import { act, fireEvent, screen } from '@testing-library/react-native';
import { signIn, signOut } from '../../src/services/account';
import { EMAIL } from '../support/fakeServer';
import { openFavorites, pressText } from '../support/favoriteScreens';
import { phone } from '../support/phone';
import { press, renderApp, setOnline, settle } from '../support/renderApp';
import { KANSAS_SECTION } from '../support/sections';

const PASTURE = { label: 'North pasture', note: 'Gate code 4417', result: KANSAS_SECTION };

let server;
let saved;

beforeEach(async () => {
  ({ server, saved } = await openFavorites([PASTURE]));
  fireEvent.press(screen.getByText(PASTURE.label));
  await press('Edit note');
});

const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
const isOpen = () => screen.queryByLabelText('Note') !== null;

async function changeElsewhere(change) {
  const updatedAt = new Date().toISOString();
  server.accountOf(EMAIL).favorites.save('place-0', { ...PASTURE, ...change, updatedAt });
  await setOnline(server, true);
}

test('text is saved exactly as typed, up to the limits', async () => {
  const note = ' <b>1\n2</b> '.padEnd(2000, '=');
  type('Label', '🌾'.repeat(60));
  type('Note', note);
  await press('Save');
  expect(saved()).toMatchObject([{ label: '🌾'.repeat(60), note }]);
  expect(isOpen()).toBe(false);
});

test.each([
  ['Label', 61, 'Label must be at most 60 characters'],
  ['Note', 2001, 'Note must be at most 2,000 characters'],
])('a %s that is too long is kept, and cannot be saved', (label, length, message) => {
  type(label, 'x'.repeat(length));
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText(label)).toHaveDisplayValue('x'.repeat(length));
  expect(screen.getByLabelText('Save')).toBeDisabled();
});

test('leaving with unsaved text asks first', async () => {
  type('Note', 'Half a thought');
  await press('Back');
  await press('Keep editing');
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Half a thought');

  await press('Back');
  await press('Discard');
  expect(isOpen()).toBe(false);
  expect(saved()).toMatchObject([PASTURE]);
});

test('deleting the note keeps the place, and can be undone', async () => {
  await press('Delete note');
  expect(saved()).toMatchObject([{ label: PASTURE.label, note: '' }]);
  fireEvent.press(screen.getByText('Undo'));
  await settle();
  expect(saved()).toMatchObject([PASTURE]);
});

test('a save that the phone cannot store is shown, and the text stays', async () => {
  phone.writesFail = true;
  type('Note', 'New lock');
  await press('Save');
  expect(screen.getByText(/could not store your latest changes/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('New lock');

  phone.writesFail = false;
  await press('Save');
  expect(isOpen()).toBe(false);
  expect(saved()).toMatchObject([{ note: 'New lock' }]);
});

test("another device's change to an untouched field is kept", async () => {
  type('Note', 'New lock');
  await changeElsewhere({ label: 'Renamed' });
  await press('Save');
  expect(saved()).toMatchObject([{ label: 'Renamed', note: 'New lock' }]);
});

test('typed text survives the favourite being deleted, and access ending', async () => {
  type('Note', 'New lock');
  server.paymentRequired = true;
  await changeElsewhere({ deleted: true });
  await press('Save');
  expect(saved()).toMatchObject([{ label: PASTURE.label, note: 'New lock' }]);
  await press('Back');
  expect(screen.getByText('Subscription required')).toBeOnTheScreen();
});

test('deleting the note with a draft typed, and undoing, returns the saved note', async () => {
  type('Label', 'Hay');
  type('Note', 'x'.repeat(2500));
  await press('Delete note');
  await pressText('Undo');
  expect(saved()).toMatchObject([{ label: 'Hay', note: PASTURE.note }]);
});

test('a note added after unstarring makes one row, and fills the star', async () => {
  await press('Back');
  await press('Remove favourite');
  await press('Add note');
  type('Note', 'New lock');
  await press('Save');
  expect(screen.getByLabelText('Remove favourite')).toBeOnTheScreen();
  expect(saved()).toMatchObject([{ label: PASTURE.label, note: 'New lock' }]);
});

test.each([
  ['being signed out', [() => act(signOut), () => act(() => signIn('login'))]],
  ['a relaunch', [() => screen.unmount(), () => renderApp({ server, signedIn: false })]],
])('a draft is there after %s, until it is discarded', async (_event, steps) => {
  type('Note', 'Half a thought');
  for (const step of steps) await step();
  await press('Favourites');
  await pressText('Continue');
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Half a thought');

  await press('Back');
  await press('Discard');
  expect(screen.queryByText('Continue')).toBeNull();
});

test('a note that arrives during typing is offered back, and can be added', async () => {
  type('Note', 'Mine');
  await changeElsewhere({ note: 'Theirs' });
  await press('Save');
  await pressText('Review');
  await press('Add to note');
  await press('Save');
  expect(saved()).toMatchObject([{ note: 'Mine\n\nTheirs' }]);
  expect(screen.queryByText('Review')).toBeNull();
});

test('a place that was deleted without sight of a new note can be kept', async () => {
  await press('Back');
  await press('Back');
  await setOnline(server, false);
  const updatedAt = new Date(Date.now() - 60_000).toISOString();
  server.accountOf(EMAIL).favorites.save('place-0', { ...PASTURE, note: 'Theirs', updatedAt });
  await press(`Delete ${PASTURE.label}`);
  await setOnline(server, true);
  expect(saved()).toEqual([]);

  await pressText('Review');
  await press('Save');
  expect(saved()).toMatchObject([{ label: PASTURE.label, note: 'Theirs' }]);
});

test('a place can be put in a new list', async () => {
  await press('List: No list');
  await pressText('New list…');
  type('List name', ' Hay ');
  await press('Save');
  expect(saved()).toMatchObject([{ ...PASTURE, list: 'Hay' }]);
});
