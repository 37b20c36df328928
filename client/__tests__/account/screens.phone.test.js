import { act, fireEvent, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import { AppState } from 'react-native';
import { api } from '../../src/services/api';
import { useAccessStore } from '../../src/stores/accessStore';
import { refusal } from '../support/fakeReplies';
import { createFakeServer, EMAIL } from '../support/fakeServer';
import { phone } from '../support/phone';
import { press, renderApp, setOnline, settle } from '../support/renderApp';

const isLocked = () => screen.queryByText('Subscription required') !== null;

async function renderWith(profile) {
  const server = createFakeServer();
  Object.assign(server.accountOf(EMAIL).profile, profile);
  return renderApp({ server });
}

describe('Subscription Required', () => {
  test.each([
    ['Trial ended', { trialEndsAt: '2020-03-15T12:00:00' }],
    [
      'Subscription expired',
      { subscriptionStatus: 'expired', currentPeriodEnd: '2020-03-15T12:00:00' },
    ],
  ])('shows "%s", the date and the email, and opens the website', async (state, profile) => {
    await renderWith(profile);
    for (const text of [state, 'March 15, 2020', EMAIL]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
    await press('Subscribe on website');
    expect(openURL).toHaveBeenCalledWith('http://backend.test/website');
  });

  test.each([
    { subscriptionStatus: 'expired', currentPeriodEnd: '2999-03-15T12:00:00' },
    { subscriptionStatus: 'none' },
  ])('gives no end date that is still ahead (%j)', async (profile) => {
    await renderWith(profile);
    expect(isLocked()).toBe(true);
    expect(screen.queryByText('Ended on')).toBeNull();
  });

  test('says that a subscription waits for the email, and mails a new link', async () => {
    const server = await renderWith({ trialEndsAt: '2020-03-15', subscriptionWaiting: true });
    expect(screen.getByText(/starts once you confirm your email/)).toBeOnTheScreen();
    server.onNext(/confirmation/, () => refusal(503, 'mail_unavailable', 'Mail is down.'));
    fireEvent.press(screen.getByText('Send a new link'));
    expect(await screen.findByText('No link was sent. Mail is down.')).toBeOnTheScreen();
    fireEvent.press(screen.getByText('Send a new link'));
    expect(await screen.findByText(`A link is on its way to ${EMAIL}`)).toBeOnTheScreen();
  });

  test('follows a 402, and Refresh status leaves it', async () => {
    const server = await renderApp();
    server.paymentRequired = true;
    await act(() => api.get('/lookup/point').catch(() => {}));
    await press('Refresh status');
    expect(isLocked()).toBe(true);

    server.paymentRequired = false;
    await press('Refresh status');
    expect(isLocked()).toBe(false);
  });

  test('follows a check on returning to the foreground', async () => {
    const server = await renderApp();
    server.paymentRequired = true;
    const listeners = AppState.addEventListener.mock.calls.filter(([name]) => name === 'change');
    act(() => listeners.forEach(([, listener]) => listener('active')));
    await settle();
    expect(isLocked()).toBe(true);
  });
});

test('after 72 hours offline, Search says that it is locked, until reconnecting', async () => {
  const server = await renderApp();
  await setOnline(server, false);
  const { lastCheck } = useAccessStore.getState();
  const checkedAt = lastCheck.checkedAt - 73 * 3600 * 1000;
  await act(() => useAccessStore.save({ lastCheck: { ...lastCheck, checkedAt } }));
  expect(screen.getByText(/in the last 72 hours/)).toBeOnTheScreen();

  await setOnline(server, true);
  expect(screen.queryByText(/in the last 72 hours/)).toBeNull();
});

test('only reconnecting is news, not each report of the same connection', async () => {
  const server = await renderApp();
  const checks = () => server.requests.filter(({ line }) => line === 'GET /me').length;
  const before = checks();
  for (const isConnected of [true, true, false, true, true]) await setOnline(server, isConnected);
  expect(checks() - before).toBe(1);
});

describe('Settings', () => {
  async function openSettings(profile) {
    const server = await renderWith(profile);
    await press('Settings');
    return server;
  }

  test('stores each choice', async () => {
    await openSettings();
    await press('Kilometres');
    await press('Degrees, minutes and seconds');
    await press('Montana');
    const stored = (key) => JSON.parse(phone.storage.get(`account/user-1/settings/${key}`)).value;
    expect(['units', 'coordFormat', 'defaultState'].map(stored)).toEqual(['km', 'dms', 'MT']);
  });

  test('Contact support opens the mail composer', async () => {
    await openSettings();
    await press('Contact support');
    expect(composeAsync).toHaveBeenCalledWith(
      expect.objectContaining({ recipients: ['support@example.com'] }),
    );
  });

  test('Contact support gives the address where there is no mail app', async () => {
    await openSettings();
    isAvailableAsync.mockResolvedValueOnce(false);
    await press('Contact support');
    expect(screen.getByText(/Write to support@example.com/)).toBeOnTheScreen();
  });

  test('Contact support opens its page where the backend has no address', async () => {
    await openSettings({ supportEmail: null });
    await press('Contact support');
    expect(openURL).toHaveBeenCalledWith('http://backend.test/support');
  });

  test('a paying user is told to cancel on the website, and a sent request has no Cancel', async () => {
    const server = await openSettings({ subscriptionStatus: 'active' });
    await press('Request data deletion');
    expect(screen.getByText(/Cancel your subscription on the website/)).toBeOnTheScreen();

    let fail;
    server.onNext(/deletion/, () => new Promise((resolve) => (fail = resolve)));
    await press('Delete my data');
    expect(screen.getByLabelText('Cancel')).toBeDisabled();
    fail(null);
    await settle();
    expect(screen.getByLabelText('Cancel')).toBeEnabled();
  });

  test('a lapsed user can request deletion, and is told when it fails', async () => {
    const server = await openSettings({ subscriptionStatus: 'expired' });
    server.offline = true;
    await press('Request data deletion');
    await press('Delete my data');
    expect(screen.getByText(/nothing was removed.*You're offline/)).toBeOnTheScreen();

    server.offline = false;
    fireEvent.press(screen.getByLabelText('Delete my data'));
    expect(await screen.findByText(/has been removed from this phone/)).toBeOnTheScreen();
  });
});
