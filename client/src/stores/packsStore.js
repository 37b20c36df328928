import { STATE_CODES } from '@land-locator/plss';
import { create } from 'zustand';
import { createPersistedStore, noOlderVersion } from './createPersistedStore';

const areStates = (value) => value.every((state) => STATE_CODES.includes(state));

// A version becomes part of a file's name.
export const isCatalog = (value) =>
  Array.isArray(value) &&
  value.every((pack) => /^\w+$/.test(pack.state + pack.version) && pack.bytes > 0);

const CHECKS = {
  catalog: isCatalog,
  editions: (value) => Object.values(value).every((edition) => typeof edition === 'string'),
  wanted: areStates,
  offered: areStates,
};

/**
 * `catalog` is the server's last list of packs. `editions` names, by version, the latest list that
 * a pack was in: packs of one edition were cut from the same data. `wanted` are the states still to
 * download, in order, and `offered` those that the app has suggested.
 */
export const usePackNotesStore = createPersistedStore({
  name: 'packs',
  scope: 'device',
  version: 1,
  migrate: noOlderVersion,
  isValid: (value, key) => CHECKS[key](value),
  defaults: { catalog: null, editions: {}, wanted: [], offered: [] },
});

/**
 * By state: the `pack` in use and the `part` of a download, each `{name, version, size}`; the
 * download's `phase`, 'downloading' or 'checking'; and the code of the last `problem`.
 */
export const usePacksStore = create(() =>
  Object.fromEntries(STATE_CODES.map((code) => [code, {}])),
);

export const updatePack = (state, patch) =>
  usePacksStore.setState((packs) => ({ [state]: { ...packs[state], ...patch } }));

export const downloadedStates = (packs = usePacksStore.getState()) =>
  STATE_CODES.filter((state) => packs[state].pack);

export const listedIn = (catalog, state) => catalog?.find((pack) => pack.state === state);

/** Whether the server has replaced a state's pack, as far as the phone has heard. */
export function isOutdated(state) {
  const { catalog } = usePackNotesStore.getState();
  const { pack } = usePacksStore.getState()[state];
  return Boolean(catalog) && listedIn(catalog, state)?.version !== pack?.version;
}
