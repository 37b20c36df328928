import * as Location from 'expo-location';

const { GRANTED, UNDETERMINED } = Location.PermissionStatus;

// The prompt itself sends the app to the background and back, which checks again.
let openPrompt = null;

/** `ask` is 'always', 'once' (only someone who has never answered) or 'never'. */
export async function mayUseLocation(ask) {
  const { status } = await (openPrompt ?? Location.getForegroundPermissionsAsync());
  if (status === GRANTED) return true;
  if (ask === 'never' || (ask === 'once' && status !== UNDETERMINED)) return false;
  openPrompt = Location.requestForegroundPermissionsAsync().finally(() => {
    openPrompt = null;
  });
  return (await openPrompt).status === GRANTED;
}
