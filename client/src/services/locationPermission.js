import * as Location from 'expo-location';

const { GRANTED, UNDETERMINED } = Location.PermissionStatus;

// The prompt itself sends the app to the background and back, which checks again.
let openPrompt = null;

const leaveOf = ({ status, ios, android }) => ({
  allowed: status === GRANTED,
  approximate: ios?.accuracy === 'reduced' || android?.accuracy === 'coarse',
});

/**
 * `{allowed, approximate}`. `ask` is 'always', 'once' (only someone who has never answered) or
 * 'never'.
 */
export async function locationPermission(ask) {
  const current = await (openPrompt ?? Location.getForegroundPermissionsAsync());
  const asks = ask === 'always' || (ask === 'once' && current.status === UNDETERMINED);
  if (current.status === GRANTED || !asks) return leaveOf(current);
  openPrompt = Location.requestForegroundPermissionsAsync().finally(() => {
    openPrompt = null;
  });
  return leaveOf(await openPrompt);
}
