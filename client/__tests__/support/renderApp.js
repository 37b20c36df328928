import { act, fireEvent, render, screen } from '@testing-library/react-native';
import App from '../../App';
import { signIn, signOut } from '../../src/services/account';
import { api } from '../../src/services/api';
import { oauthHttp } from '../../src/services/auth/oauth';
import { createFakeServer } from './fakeServer';
import { newPhone, phone } from './phone';

// Jest's presses pass through it, and its timer would redraw outside `act`. The flows test it.
jest.mock('../../src/components/common/DoubleTapShield', () => () => null);

function connectTo(server) {
  api.defaults.adapter = server.adapter;
  oauthHttp.defaults.adapter = server.adapter;
  phone.useHostedPage = server.useHostedPage;
}

// The tab bar finishes a switch on a 32 ms timer.
const TAB_SWITCH_MS = 35;
const realSetTimeout = setTimeout;

/** Lets every request and write that is not being held back finish. */
export const settle = () =>
  act(() => new Promise((resolve) => realSetTimeout(resolve, TAB_SWITCH_MS)));

/** Launches the whole app against a fake server, signed in unless told otherwise. */
export async function renderApp({ server = createFakeServer(), signedIn = true } = {}) {
  connectTo(server);
  render(<App />);
  await settle();
  if (signedIn) {
    await act(() => signIn('login'));
    await settle();
  }
  return server;
}

export async function press(name) {
  fireEvent.press(await screen.findByLabelText(name));
  await settle();
}

export async function setOnline(server, isConnected) {
  server.offline = !isConnected;
  phone.isConnected = isConnected;
  act(() => phone.networkListeners.forEach((listener) => listener({ isConnected })));
  await settle();
}

afterEach(async () => {
  phone.writesFail = false;
  await act(signOut);
  await settle();
  Object.assign(phone, newPhone());
  jest.clearAllMocks();
});
