import { createFakeServer, EMAIL } from './fakeServer';
import { newPhone, phone as hostedPagePhone } from './phone';

// These hold nothing of one launch, and are slow to load again.
const SHARED = Object.entries({
  axios: require('axios'),
  react: require('react'),
  'react-native': require('react-native'),
  'expo-auth-session': require('expo-auth-session'),
  '@land-locator/plss': require('@land-locator/plss'),
  '@land-locator/locator': require('@land-locator/locator'),
});

export const HOUR = 3600 * 1000;
export const YEAR = 365 * 24 * HOUR;

const flush = () => new Promise((resolve) => setImmediate(resolve));
const never = () => new Promise(() => {});

function loadApp(phone) {
  jest.resetModules();
  for (const [name, module] of SHARED) jest.doMock(name, () => module);
  jest.doMock('./phone', () => ({ phone }));
  return {
    ...require('../../src/services/account'),
    ...require('../../src/services/accessService'),
    ...require('../../src/services/api'),
    ...require('../../src/services/auth/oauth'),
    ...require('../../src/services/favorites/edits'),
    ...require('../../src/services/favorites/sync'),
    ...require('../../src/stores/draftStore'),
    ...require('../../src/stores/createPersistedStore'),
    ...require('../../src/stores/favoritesStore'),
    ...require('../../src/stores/sessionStore'),
    ...require('../../src/stores/settingsStore'),
    ...require('../../src/stores/storageHealthStore'),
    ...require('../../src/stores/toastStore'),
  };
}

/** A phone that runs its own copy of the app's services, with its own disk, clock and signal. */
function createDevice(world, clockError) {
  const device = {
    phone: newPhone(),
    clockError,
    offline: false,

    /** Starts `work` on this phone, and waits until nothing more can happen. */
    async run(work) {
      world.active = device;
      const outcome = {};
      Promise.resolve(work(device.app)).then(
        (value) => Object.assign(outcome, { value }),
        (error) => Object.assign(outcome, { error }),
      );
      do await flush();
      while (await world.server.finishRequests?.());
      if (outcome.error) throw outcome.error;
      return outcome.value;
    },

    /** Kills the app, wherever it has got to, and launches it again. */
    async restart() {
      const { storage, keychain } = device.phone;
      device.phone = { ...device.phone, storage: new Map(storage), keychain: new Map(keychain) };
      const app = loadApp(device.phone);
      const adapter = async (config) => {
        if (app !== device.app) return never();
        device.phone.isConnected = !device.offline;
        if (device.offline) throw Object.assign(new Error('Network Error'), { config });
        const reply = world.server.adapter(config);
        await reply.catch(() => {});
        return app === device.app ? reply : never();
      };
      app.api.defaults.adapter = adapter;
      app.oauthHttp.defaults.adapter = adapter;
      device.app = app;
      await device.run(app.launch);
    },

    async signIn(email = EMAIL) {
      hostedPagePhone.useHostedPage = (url) => world.server.useHostedPage(url, email);
      await device.run((app) => app.signIn('login'));
      await device.sync();
    },

    sync: () => device.run((app) => app.syncFavorites({ retryFailed: true })),
    get: (id) => device.app.useFavoritesStore.getState()[id],
    live: () =>
      Object.values(device.app.useFavoritesStore.getState()).filter(({ deleted }) => !deleted),
    phase: () => device.app.useSessionStore.getState().phase,
    health: () => device.app.useStorageHealthStore.getState(),
  };
  return device;
}

/** A server, the fake one by default, and any number of phones, on a clock that moves only through `pass`. */
export function createWorld({ createServer = createFakeServer } = {}) {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask', 'Date'] });
  const world = {
    time: Date.parse('2030-05-01T12:00:00Z'),
    active: null,
    server: createServer({ now: () => world.time }),
    pass: (milliseconds) => (world.time += milliseconds),
    saved: (email = EMAIL) => world.server.accountOf(email).favorites.live(),

    async addDevice({ clockError = 0, email } = {}) {
      const device = createDevice(world, clockError);
      await device.restart();
      await device.signIn(email);
      return device;
    },

    /** The server acts on the next matching request, and its reply never arrives. */
    loseReply: (pattern) =>
      world.server.onNext(pattern, (answer) => {
        answer();
        return null;
      }),

    /** The server acts on the next matching request; its reply waits for the returned function. */
    holdReply(pattern) {
      let release;
      const released = new Promise((resolve) => (release = resolve));
      world.server.onNext(pattern, (answer) => {
        const reply = answer();
        return released.then(() => reply);
      });
      return () => release();
    },
  };
  jest.spyOn(Date, 'now').mockImplementation(() => world.time + (world.active?.clockError ?? 0));
  return world;
}

afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
  jest.restoreAllMocks();
});
