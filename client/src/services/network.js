import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

const connectionOf = ({ type, isConnected, isInternetReachable }) =>
  isConnected ? `${type} ${isInternetReachable}` : null;

/** Whether the phone says that it has no way to the internet. */
export async function isOffline() {
  const { isConnected, isInternetReachable } = await getNetworkStateAsync().catch(() => ({}));
  return isConnected === false || isInternetReachable === false;
}

/**
 * Calls `listener` when the phone gains a connection or moves to another. Android also reports
 * every change in the signal of one connection, which is no news. Returns a function that stops it.
 */
export function onReconnect(listener) {
  let connection;
  getNetworkStateAsync().then(
    (state) => {
      if (connection === undefined) connection = connectionOf(state);
    },
    () => {},
  );
  const subscription = addNetworkStateListener((state) => {
    const before = connection;
    connection = connectionOf(state);
    if (connection && connection !== before) listener();
  });
  return () => subscription.remove();
}
