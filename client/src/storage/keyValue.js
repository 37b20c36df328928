import AsyncStorage from '@react-native-async-storage/async-storage';

const keysUnder = async (prefix) =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));

export async function readUnder(prefix) {
  const keys = await keysUnder(prefix);
  return keys.length > 0 ? AsyncStorage.multiGet(keys) : [];
}

export const writeEntries = (entries) => AsyncStorage.multiSet(entries);

export async function removeUnder(prefix) {
  const keys = await keysUnder(prefix);
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}
