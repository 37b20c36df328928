import { Platform } from 'react-native';

export const Accuracy = { High: 4 };
export const PermissionStatus = {
  GRANTED: 'granted',
  DENIED: 'denied',
  UNDETERMINED: 'undetermined',
};

const untouched = () => ({
  permission: 'undetermined',
  answer: 'denied',
  precise: true,
  watchers: new Set(),
});

/** The phone's receiver. `answer` is what its owner says to the permission prompt. */
export const gps = untouched();

afterEach(() => {
  Object.assign(gps, untouched());
});

const response = () => ({
  status: gps.permission,
  ...Platform.select({
    ios: { ios: { accuracy: gps.precise ? 'full' : 'reduced' } },
    android: { android: { accuracy: gps.precise ? 'fine' : 'coarse' } },
  }),
});

export const getForegroundPermissionsAsync = jest.fn(async () => response());

export const requestForegroundPermissionsAsync = jest.fn(async () => {
  if (gps.permission === 'undetermined') gps.permission = gps.answer;
  return response();
});

export const watchPositionAsync = jest.fn(async (_options, onPosition) => {
  gps.watchers.add(onPosition);
  return { remove: () => gps.watchers.delete(onPosition) };
});
