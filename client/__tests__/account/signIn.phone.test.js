import { act, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { setItemAsync } from 'expo-secure-store';
import { openAuthSessionAsync } from 'expo-web-browser';
import { createHash } from 'node:crypto';
import { Platform } from 'react-native';
import { launch } from '../../src/services/account';
import { EMAIL } from '../support/fakeServer';
import { phone } from '../support/phone';
import { press, renderApp, setOnline, settle } from '../support/renderApp';

async function relaunch() {
  await act(launch);
  await settle();
}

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

test('signing in without a connection says so, until it is back', async () => {
  const server = await renderApp({ signedIn: false });
  await setOnline(server, false);
  await press('Sign in');
  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  await setOnline(server, true);
  expect(screen.queryByText("You're offline")).toBeNull();
});

test('a stopped server is not called being offline', async () => {
  const server = await renderApp({ signedIn: false });
  server.stopped = true;
  await press('Sign in');
  expect(screen.getByText(/server cannot be reached/)).toBeOnTheScreen();
});

test('the privacy page opens before signing in', async () => {
  await renderApp({ signedIn: false });
  await press('Privacy');
  expect(openURL).toHaveBeenCalledWith('http://backend.test/privacy');
});

test('a keystore that keeps failing still lets the user sign in to their data', async () => {
  await renderApp();
  await press('Settings');
  await press('Kilometres');
  phone.keystoreFails = true;
  await relaunch();
  expect(screen.getByText(/could not unlock your sign-in/)).toBeOnTheScreen();

  await press('Sign in');
  await press('Settings');
  expect(screen.getByLabelText('Kilometres')).toBeChecked();
});

if (Platform.OS === 'android') {
  test.each([
    ['finishes the sign-in', (url) => url, 'Settings'],
    ['is ignored if it is not the reply', (url) => url.replace('state=', 'state=x'), 'Sign in'],
  ])('the link that starts an app killed on the hosted page %s', async (_case, alter, shown) => {
    const server = await renderApp({ signedIn: false });
    let keychainAtKill;
    phone.useHostedPage = (url) => {
      keychainAtKill = new Map(phone.keychain);
      phone.launchUrl = alter(server.useHostedPage(url).url);
      return { type: 'dismiss' };
    };
    await press('Create account');
    phone.keychain = keychainAtKill;
    await relaunch();
    expect(screen.getByLabelText(shown)).toBeOnTheScreen();
  });
}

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
  await press('Sign out anyway');
  expect(server.openSignIns(EMAIL)).toHaveLength(1);

  await setOnline(server, true);
  expect(server.openSignIns(EMAIL)).toEqual([]);
  expect(storedText(phone.keychain)).not.toMatch(/refresh-/);
});
