import { STATE_CODES } from '@land-locator/plss';
import { createPersistedStore, noOlderVersion } from './createPersistedStore';

const CHOICES = {
  units: ['mi', 'km'],
  coordFormat: ['dec', 'dms'],
  defaultState: [null, ...STATE_CODES],
  lastState: [null, ...STATE_CODES],
};

export const useSettingsStore = createPersistedStore({
  name: 'settings',
  scope: 'device',
  version: 1,
  migrate: noOlderVersion,
  isValid: (value, key) => CHOICES[key].includes(value),
  defaults: {
    units: 'mi',
    coordFormat: 'dec',
    defaultState: null,
    lastState: null,
    update: (patch) => useSettingsStore.save(patch),
  },
});
