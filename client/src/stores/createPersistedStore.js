import { create } from 'zustand';
import { erase, listKeys, read, write } from '../storage/writeQueue';
import { useStorageHealthStore } from './storageHealthStore';

const accountPrefix = (accountId) => `account/${encodeURIComponent(accountId)}/`;

// Takes the place of a damaged row once its text has been copied aside.
const SET_ASIDE = '';

/**
 * A zustand store whose every top-level key is one stored row, `{version, value}`. Rows are small
 * and written alone, because Android cannot read back a value above 2 MB.
 *
 * `migrate(value, fromVersion, key)` upgrades an older row; `isValid(value, key)` checks a loaded
 * one. An 'account' store is empty, and stores nothing, until it is loaded for an account.
 */
export function createPersistedStore({ name, scope, version, migrate, isValid, defaults = {} }) {
  const useStore = create(() => defaults);
  let prefix = null;
  let newerKeys = new Set();

  function decode(text, key) {
    try {
      const row = JSON.parse(text);
      if (!Number.isInteger(row.version)) return { damaged: true };
      if (row.version > version) return { newer: true };
      const value = row.version < version ? migrate(row.value, row.version, key) : row.value;
      return isValid(value, key) ? { value } : { damaged: true };
    } catch {
      return { damaged: true };
    }
  }

  /** Resolves to whether every stored row could be used. */
  async function load(accountId) {
    const owner = scope === 'account' ? accountPrefix(accountId) : 'device/';
    const rowPrefix = `${owner}${name}/`;
    const values = {};
    const newer = new Set();
    const damaged = [];
    for (const [storageKey, text] of await read(rowPrefix)) {
      if (text === SET_ASIDE) continue;
      const key = storageKey.slice(rowPrefix.length);
      const row = decode(text, key);
      if (row.newer) newer.add(key);
      else if (row.damaged) damaged.push([key, text]);
      else values[key] = row.value;
    }
    if (newer.size > 0) useStorageHealthStore.setState({ foundNewerData: true });
    if (damaged.length > 0) {
      useStorageHealthStore.setState({ foundDamagedData: true });
      const copyPrefix = `${owner}damaged/${Date.now()}/${name}/`;
      const copied = await write(damaged.map(([key, text]) => [copyPrefix + key, text]));
      if (copied) await write(damaged.map(([key]) => [rowPrefix + key, SET_ASIDE]));
    }
    prefix = rowPrefix;
    newerKeys = newer;
    useStore.setState({ ...defaults, ...values }, true);
    return newer.size === 0 && damaged.length === 0;
  }

  /** Changes the store at once. Resolves to whether the phone has stored the change. */
  async function save(patch) {
    const keys = Object.keys(patch);
    const writable = prefix ? keys.filter((key) => !newerKeys.has(key)) : [];
    const written = write(
      writable.map((key) => [prefix + key, JSON.stringify({ version, value: patch[key] })]),
    );
    if (prefix || scope === 'device') useStore.setState(patch);
    return (await written) && writable.length === keys.length;
  }

  function unload() {
    prefix = null;
    useStore.setState(defaults, true);
  }

  /** The usable rows of another account, as `[key, value]`. */
  async function rowsOf(accountId) {
    const rowPrefix = `${accountPrefix(accountId)}${name}/`;
    return [...(await read(rowPrefix))]
      .map(([storageKey, text]) => [storageKey.slice(rowPrefix.length), text])
      .map(([key, text]) => [key, decode(text, key).value])
      .filter(([, value]) => value);
  }

  return Object.assign(useStore, { load, save, unload, rowsOf });
}

export async function storedAccountIds() {
  const keys = await listKeys('account/');
  return [...new Set(keys.map((key) => key.split('/')[1]))].map(decodeURIComponent);
}

export const eraseAccountStorage = (accountId) => erase(accountPrefix(accountId));

/** The migration of a store that is still at its first version. */
export function noOlderVersion(_value, fromVersion) {
  throw new Error(`Expected stored version 1, but found ${fromVersion}`);
}
