import { phone } from '../__tests__/support/phone';

export function addNetworkStateListener(listener) {
  phone.networkListeners.add(listener);
  return { remove: () => phone.networkListeners.delete(listener) };
}
