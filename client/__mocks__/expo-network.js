import { phone } from '../__tests__/support/phone';

const stateOf = (isConnected) => ({
  type: isConnected ? 'CELLULAR' : 'NONE',
  isConnected,
  isInternetReachable: isConnected,
});

export const getNetworkStateAsync = async () => stateOf(phone.isConnected);

/** As on Android, an event may repeat the state before it. */
export function addNetworkStateListener(listener) {
  const report = ({ isConnected }) => listener(stateOf(isConnected));
  phone.networkListeners.add(report);
  return { remove: () => phone.networkListeners.delete(report) };
}
