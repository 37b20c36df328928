import { act, fireEvent, screen } from '@testing-library/react-native';
import { signIn, signOut } from '../../src/services/account';
import { useAccessStore } from '../../src/stores/accessStore';
import { refusal } from '../support/fakeReplies';
import { press, renderApp, setOnline, settle } from '../support/renderApp';
import {
  field,
  holdNextLookup,
  pressSearch,
  SEARCH,
  searchButton,
  searchText,
  type,
} from '../support/searching';

const KANSAS = '6 12S 5W 14';
const summary = () => screen.queryByTestId('summary');

async function retry() {
  fireEvent.press(screen.getByText('Retry'));
  await settle();
}

test.each([
  ['offline', { offline: true }, "You're offline"],
  ['a stopped server', { stopped: true }, /^The server cannot be reached/],
  ['a timeout', { delayMs: 10_000 }, 'The server took too long to answer.'],
])('%s keeps the text, and Retry finishes the search', async (_name, fault, message) => {
  const server = await renderApp();
  Object.assign(server, fault);
  await searchText(KANSAS);
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(field('Land description')).toHaveDisplayValue(KANSAS);

  Object.assign(server, { offline: false, stopped: false, delayMs: 0 });
  await retry();
  expect(summary()).toBeOnTheScreen();
});

test('"You’re offline" goes when the connection comes back', async () => {
  const server = await renderApp();
  await setOnline(server, false);
  await searchText(KANSAS);
  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  await setOnline(server, true);
  expect(screen.queryByText("You're offline")).toBeNull();
  expect(searchButton()).toBeEnabled();
});

test.each([
  [refusal(500, 'internal', 'SQLITE_IOERR'), /Something went wrong on our side/, true],
  [refusal(503, 'survey_not_installed', 'Run survey download'), /not available yet/, false],
  [refusal(404, 'section_not_found'), 'Section not found in survey data', false],
])('a refusal is put in a user’s words: %#', async (reply, message, canRetry) => {
  const server = await renderApp();
  server.onNext(SEARCH, () => reply);
  await searchText(KANSAS);
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.queryByText(/SQLITE|survey download/)).toBeNull();
  expect(Boolean(screen.queryByText('Retry'))).toBe(canRetry);

  await type('Land description', '6 12S 5W 15');
  expect(screen.queryByText(message)).toBeNull();
});

test('a 402 leads to Subscription Required, and the text is there on return', async () => {
  const server = await renderApp();
  server.paymentRequired = true;
  await searchText(KANSAS);
  expect(screen.getByLabelText('Subscribe on website')).toBeOnTheScreen();

  server.paymentRequired = false;
  await press('Refresh status');
  expect(field('Land description')).toHaveDisplayValue(KANSAS);
  expect(searchButton()).toBeEnabled();
});

test('a slow reply never replaces a newer search', async () => {
  const server = await renderApp();
  const release = holdNextLookup(server);
  await searchText(KANSAS);
  await type('Land description', '6 12N 5W 14');
  await pressSearch();
  await release();
  expect(screen.getByText('41.010500, -97.853500')).toBeOnTheScreen();
  expect(screen.queryByText('39.009000, -97.844500')).toBeNull();
});

test.each([
  ['edited the text', () => type('Land description', '6 12S 5W 1')],
  ['left for another tab', () => press('Settings')],
])('a slow reply opens nothing once the user has %s', async (_name, moveOn) => {
  const server = await renderApp();
  const release = holdNextLookup(server);
  await searchText(KANSAS);
  await moveOn();
  await release();
  expect(summary()).toBeNull();
});

test('after 72 hours unchecked, Search says why it is locked and can be unlocked', async () => {
  await renderApp();
  await press('MTRS');
  await type('Land description', KANSAS);
  const { lastCheck } = useAccessStore.getState();
  act(
    () =>
      void useAccessStore.save({
        lastCheck: { ...lastCheck, checkedAt: Date.now() - 73 * 3600_000 },
      }),
  );
  expect(screen.getByText(/last 72 hours/)).toBeOnTheScreen();
  expect(searchButton()).toBeDisabled();

  fireEvent.press(screen.getByText('Check now'));
  await settle();
  expect(searchButton()).toBeEnabled();
});

test('the next account does not see what was typed', async () => {
  await renderApp();
  await press('MTRS');
  await type('Land description', KANSAS);
  await act(signOut);
  await act(() => signIn('login'));
  await press('MTRS');
  expect(field('Land description')).toHaveDisplayValue('');
});
