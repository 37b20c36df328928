import { act, renderHook } from '@testing-library/react-native';
import { gps } from 'expo-location';
import { useDevicePosition } from '../../src/hooks/useDevicePosition';

jest.mock('@react-navigation/native', () => ({
  useFocusEffect: (effect) => require('react').useEffect(effect, [effect]),
}));

const MINUTE_MS = 60_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

async function follow({ precise = true, stepM } = {}) {
  Object.assign(gps, { permission: 'granted', precise });
  const { result } = renderHook(() => useDevicePosition({ ask: 'never', stepM }));
  await wait(0);
  return result;
}

function sendFix({ latitude = 39, accuracy = 5, ageMs = 0 }) {
  const position = {
    coords: { latitude, longitude: -98, accuracy },
    timestamp: Date.now() - ageMs,
  };
  act(() => gps.watchers.forEach((watcher) => watcher(position)));
}

test('a precise fix is lost 45 seconds after the last', async () => {
  const position = await follow();
  sendFix({});
  await wait(44_000);
  expect(position.current).toMatchObject({ status: 'found', approximate: false });
  await wait(2000);
  expect(position.current.status).toBe('lost');
});

test('an approximate fix may be minutes old, and lasts until the next is due', async () => {
  const position = await follow({ precise: false });
  expect(position.current).toEqual({ status: 'waiting', approximate: true });
  sendFix({ accuracy: 3000, ageMs: 9 * MINUTE_MS });
  await wait(15 * MINUTE_MS);
  expect(position.current).toMatchObject({ status: 'found', fix: { accuracyM: 3000 } });
  await wait(6 * MINUTE_MS);
  expect(position.current).toEqual({ status: 'lost', approximate: true });
});

test('moves shorter than a step are passed over, but they add up', async () => {
  const position = await follow({ stepM: 100 });
  const seen = [39, 39.0004, 39.0008, 39.0012].map((latitude) => {
    sendFix({ latitude });
    return position.current.fix.lat;
  });
  expect(seen).toEqual([39, 39, 39, 39.0012]);
});
