import { phone } from '../__tests__/support/phone';

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 'afterFirstUnlockThisDeviceOnly';

export const getItemAsync = jest.fn(async (key) => phone.keychain.get(key) ?? null);

export const setItemAsync = jest.fn(async (key, text) => {
  if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore.');
  phone.keychain.set(key, text);
});
