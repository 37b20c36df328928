import { act, screen } from '@testing-library/react-native';
import { signIn, signOut } from '../../src/services/account';
import { useSettingsStore } from '../../src/stores/settingsStore';
import { phone } from '../support/phone';
import { press, renderApp, settle } from '../support/renderApp';
import { changeSettings, choose } from '../support/searching';

async function signInAs(server, email) {
  await act(signOut);
  phone.useHostedPage = (url) => server.useHostedPage(url, email);
  await act(() => signIn('login'));
  await settle();
}

test('states and the search mode come back for their user, and not for the next', async () => {
  const server = await renderApp();
  await choose('State', 'Kansas');
  changeSettings({ defaultState: 'NE' });
  await press('MTRS');

  await signInAs(server, 'next@example.com');
  expect(useSettingsStore.getState()).toMatchObject({ defaultState: null, lastState: null });
  expect(screen.getByLabelText('State: not chosen')).toBeOnTheScreen();

  await signInAs(server);
  expect(useSettingsStore.getState().defaultState).toBe('NE');
  expect(screen.getByRole('radio', { name: 'MTRS' })).toBeChecked();
});

test('the first release’s phone-wide settings go to who used the phone, not to a newcomer', async () => {
  const server = await renderApp();
  phone.storage.set('device/settings/defaultState', JSON.stringify({ version: 1, value: 'ND' }));

  await signInAs(server, 'next@example.com');
  expect(useSettingsStore.getState().defaultState).toBeNull();
  await signInAs(server);
  expect(useSettingsStore.getState().defaultState).toBe('ND');
  await signInAs(server, 'next@example.com');
  expect(useSettingsStore.getState().defaultState).toBeNull();
});
