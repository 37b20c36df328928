import * as Location from 'expo-location';
import { fixOf } from '../utils/fix';

// Without leave for precise location, a phone renews its fix only a few times an hour.
const LIFETIME_MS = { precise: 45_000, approximate: 20 * 60_000 };

const OPTIONS = {
  accuracy: Location.Accuracy.High,
  timeInterval: 1000,
  distanceInterval: 0,
  mayShowUserSettingsDialog: false,
};

/** Reports fixes until the returned function is called. A fix that has grown old counts as lost. */
export function watchPosition(onFix, onLost, approximate) {
  const lifetimeMs = approximate ? LIFETIME_MS.approximate : LIFETIME_MS.precise;
  let expiry = setTimeout(onLost, LIFETIME_MS.precise);
  const report = (position) => {
    // A phone may begin with a cached position from miles back.
    if (Date.now() - position.timestamp > lifetimeMs) return;
    clearTimeout(expiry);
    expiry = setTimeout(onLost, lifetimeMs);
    onFix(fixOf(position));
  };
  const watching = Location.watchPositionAsync(OPTIONS, report, onLost).catch(onLost);
  return async () => {
    clearTimeout(expiry);
    (await watching)?.remove();
  };
}
