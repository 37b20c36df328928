import * as Location from 'expo-location';
import { fixOf } from '../utils/fix';

const FIX_LIFETIME_MS = 45_000;

const OPTIONS = {
  accuracy: Location.Accuracy.High,
  timeInterval: 1000,
  distanceInterval: 0,
  mayShowUserSettingsDialog: false,
};

/** Reports fixes until the returned function is called. A fix that has grown old counts as lost. */
export function watchPosition(onFix, onLost) {
  let expiry = setTimeout(onLost, FIX_LIFETIME_MS);
  const report = (position) => {
    // A phone may begin with a cached position from miles back.
    if (Date.now() - position.timestamp > FIX_LIFETIME_MS) return;
    clearTimeout(expiry);
    expiry = setTimeout(onLost, FIX_LIFETIME_MS);
    onFix(fixOf(position));
  };
  const watching = Location.watchPositionAsync(OPTIONS, report, onLost).catch(onLost);
  return async () => {
    clearTimeout(expiry);
    (await watching)?.remove();
  };
}
