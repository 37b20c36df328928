export const newPhone = () => ({
  storage: new Map(),
  keychain: new Map(),
  files: new Map(),
  networkListeners: new Set(),
  isConnected: true,
  launchUrl: null,
  keystoreFails: false,
  readsFail: false,
  writesFail: false,
  useHostedPage: () => ({ type: 'cancel' }),
});

/** What the mocked native modules keep. It outlives a launch of the app, as a phone's disk does. */
export const phone = newPhone();
