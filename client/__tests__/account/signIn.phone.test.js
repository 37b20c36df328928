import { screen } from '@testing-library/react-native';
import { setItemAsync } from 'expo-secure-store';
import { openAuthSessionAsync } from 'expo-web-browser';
import { createHash } from 'node:crypto';
import { EMAIL } from '../support/fakeServer';
import { phone } from '../support/phone';
import { press, renderApp, setOnline } from '../support/renderApp';

const storedText = (map) => [...map.values()].join();

test('creating an account uses PKCE and the app scheme, then opens the tabs', async () => {
  const server = await renderApp({ signedIn: false });
  await press('Create account');

  const [url, redirect] = openAuthSessionAsync.mock.calls[0];
  const query = Object.fromEntries(new URL(url).searchParams);
  const verifier = new URLSearchParams(server.requests[0].body).get('code_verifier');
  expect(url).toMatch('http://backend.test/api/auth/oauth2/authorize?');
  expect(redirect).toBe('com.landlocator.app:/auth');
  expect(query).toMatchObject({ prompt: 'create', code_challenge_method: 'S256' });
  expect(createHash('sha256').update(verifier).digest('base64url')).toBe(query.code_challenge);

  await press('Settings');
  expect(screen.getByText(EMAIL)).toBeOnTheScreen();
});

test('tokens go to the secure store and nowhere else', async () => {
  await renderApp();
  expect(setItemAsync).toHaveBeenCalledWith(
    'land-locator.session.v1',
    expect.stringContaining('refresh-1'),
    { keychainAccessible: 'afterFirstUnlockThisDeviceOnly' },
  );
  expect(storedText(phone.storage)).not.toMatch(/access-1|refresh-1/);
});

test('leaving the hosted page is not an error', async () => {
  await renderApp({ signedIn: false });
  phone.useHostedPage = () => ({ type: 'cancel' });
  await press('Sign in');
  expect(screen.getByLabelText('Sign in')).toBeEnabled();
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a reply with the wrong state is refused', async () => {
  const server = await renderApp({ signedIn: false });
  phone.useHostedPage = () => ({
    type: 'success',
    url: 'com.landlocator.app:/auth?code=a&state=b',
  });
  await press('Sign in');
  expect(screen.getByText('Signing in did not finish. Try again.')).toBeOnTheScreen();
  expect(server.requests).toEqual([]);
});

test('signing in without a connection says so', async () => {
  const server = await renderApp({ signedIn: false });
  server.offline = true;
  await press('Sign in');
  expect(screen.getByText("You're offline")).toBeOnTheScreen();
});

test('signing out revokes the token and removes it from the phone', async () => {
  const server = await renderApp();
  await press('Settings');
  await press('Sign out');
  expect(screen.getByLabelText('Create account')).toBeOnTheScreen();
  expect(server.openSignIns(EMAIL)).toEqual([]);
  expect(storedText(phone.keychain)).not.toMatch(/access-|refresh-/);
});

test('signing out offline revokes the token on reconnecting', async () => {
  const server = await renderApp();
  await setOnline(server, false);
  await press('Settings');
  await press('Sign out');
  expect(server.openSignIns(EMAIL)).toHaveLength(1);

  await setOnline(server, true);
  expect(server.openSignIns(EMAIL)).toEqual([]);
  expect(storedText(phone.keychain)).not.toMatch(/refresh-/);
});
