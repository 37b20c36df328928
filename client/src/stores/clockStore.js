import { createPersistedStore, noOlderVersion } from './createPersistedStore';

/** `offset` is the server's clock minus the phone's; `lastServerTime` is when they last met. */
export const useClockStore = createPersistedStore({
  name: 'clock',
  scope: 'device',
  version: 1,
  migrate: noOlderVersion,
  isValid: Number.isFinite,
  defaults: { offset: 0, lastServerTime: 0 },
});

export const serverNow = () => Date.now() + useClockStore.getState().offset;

/** Learns the server's clock from the Date header of a reply that has just arrived. */
export function learnServerTime(dateHeader, sentAt) {
  const serverTime = Date.parse(dateHeader);
  if (Number.isNaN(serverTime)) return;
  // The header is cut to whole seconds and was written somewhere on the round trip.
  const least = serverTime - Date.now();
  const most = serverTime + 1000 - sentAt;
  const fits = (offset) => offset >= least && offset <= most;
  const offset = [0, useClockStore.getState().offset].find(fits) ?? least;
  useClockStore.save({ offset, lastServerTime: serverTime });
}
