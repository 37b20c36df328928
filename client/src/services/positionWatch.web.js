import { fixOf } from '../utils/fix';

const OPTIONS = { enableHighAccuracy: true, maximumAge: 0, timeout: 45_000 };

// expo-location's web watch reports no errors, and confuses its own watch ids with the browser's.
export function watchPosition(onFix, onLost) {
  const { geolocation } = navigator;
  const id = geolocation.watchPosition((position) => onFix(fixOf(position)), onLost, OPTIONS);
  return () => geolocation.clearWatch(id);
}
