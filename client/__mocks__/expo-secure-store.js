import { phone } from '../__tests__/support/phone';

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 'afterFirstUnlockThisDeviceOnly';

/** Android rejects for as long as its keystore does, and reads a missing entry without it. */
export const getItemAsync = jest.fn(async (key) => {
  if (phone.keystoreFails && phone.keychain.has(key)) {
    throw new Error(`Could not decrypt the value for key '${key}'`);
  }
  return phone.keychain.get(key) ?? null;
});

export const setItemAsync = jest.fn(async (key, text) => {
  if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore.');
  if (phone.keystoreFails) throw new Error(`Could not encrypt the value for key '${key}'`);
  phone.keychain.set(key, text);
});

export const deleteItemAsync = jest.fn(async (key) => void phone.keychain.delete(key));
