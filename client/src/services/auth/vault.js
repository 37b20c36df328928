import * as SecureStore from 'expo-secure-store';

// A token refresh can finish after the screen has locked, and must still be stored.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const readSecret = (key) => SecureStore.getItemAsync(key, OPTIONS);
export const writeSecret = (key, text) => SecureStore.setItemAsync(key, text, OPTIONS);
export const removeSecret = (key) => SecureStore.deleteItemAsync(key, OPTIONS);
