import * as Location from 'expo-location';

const { GRANTED, UNDETERMINED } = Location.PermissionStatus;

/** `ask` is 'always', 'once' (only someone who has never answered) or 'never'. */
export async function mayUseLocation(ask) {
  const { status } = await Location.getForegroundPermissionsAsync();
  if (status === GRANTED) return true;
  if (ask === 'never' || (ask === 'once' && status !== UNDETERMINED)) return false;
  return (await Location.requestForegroundPermissionsAsync()).status === GRANTED;
}
