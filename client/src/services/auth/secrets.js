import { readSecret, removeSecret, writeSecret } from './vault';

// The version is in the key, so no release reads or overwrites the format of another.
const keyOf = (name) => `land-locator.${name}.v1`;

export async function loadSecret(name) {
  const text = await readSecret(keyOf(name));
  try {
    return JSON.parse(text);
  } catch {
    // Signing in again replaces a damaged token.
    return null;
  }
}

/** Null removes the secret, which works even while Android's keystore does not. */
export const storeSecret = (name, value) =>
  value === null ? removeSecret(keyOf(name)) : writeSecret(keyOf(name), JSON.stringify(value));
