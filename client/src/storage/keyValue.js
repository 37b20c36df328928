import AsyncStorage from '@react-native-async-storage/async-storage';

// multiGet takes time with the square of its keys, and joins the calls that are made together.
const KEYS_A_READ = 250;

export const keysUnder = async (prefix) =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));

export async function readUnder(prefix) {
  const keys = await keysUnder(prefix);
  const entries = [];
  for (let start = 0; start < keys.length; start += KEYS_A_READ) {
    entries.push(...(await AsyncStorage.multiGet(keys.slice(start, start + KEYS_A_READ))));
  }
  return entries;
}

export const writeEntries = (entries) => AsyncStorage.multiSet(entries);

export async function removeUnder(prefix) {
  const keys = await keysUnder(prefix);
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}
