import { STATE_CODES } from '@land-locator/plss';
import { erase } from '../storage/writeQueue';
import { createPersistedStore, noOlderVersion } from './createPersistedStore';

// The first choice of each is its default.
const CHOICES = {
  units: ['mi', 'km'],
  coordFormat: ['dec', 'dms'],
  defaultState: [null, ...STATE_CODES],
  lastState: [null, ...STATE_CODES],
  searchMode: ['section', 'quarter', 'mtrs', 'latlon', 'current'],
  division: ['section', 'quarter', 'forty', 'ten'],
};

const ROWS = {
  name: 'settings',
  version: 1,
  migrate: noOlderVersion,
  isValid: (value, key) => CHOICES[key].includes(value),
};

/** Each account has its own, so that one user's states do not pass to the next. */
export const useSettingsStore = createPersistedStore({
  ...ROWS,
  scope: 'account',
  defaults: {
    ...Object.fromEntries(Object.entries(CHOICES).map(([key, [first]]) => [key, first])),
    update: (patch) => useSettingsStore.save(patch),
  },
});

const phoneWideSettings = createPersistedStore({ ...ROWS, scope: 'device' });

/**
 * The first release kept one set of settings for the whole phone. They move to the first account
 * that is `returning`, which is one that has used this phone before.
 */
export async function loadSettings(accountId, { returning }) {
  await useSettingsStore.load(accountId);
  if (!returning) return;
  await phoneWideSettings.load();
  const inherited = phoneWideSettings.getState();
  if (Object.keys(inherited).length > 0 && (await useSettingsStore.save(inherited))) {
    await erase('device/settings/');
  }
}
