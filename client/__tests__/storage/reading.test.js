// AsyncStorage's own JavaScript, over a stand-in for its native module.
import { readUnder } from '../../src/storage/keyValue';

const mockDisk = { rows: new Map(), reads: [] };

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/src/AsyncStorage.native'),
);
jest.mock('@react-native-async-storage/async-storage/src/RCTAsyncStorage', () => ({
  getAllKeys: (answer) => answer(null, [...mockDisk.rows.keys()]),
  multiGet(keys, answer) {
    mockDisk.reads.push(keys.length);
    answer(
      null,
      keys.map((key) => [key, mockDisk.rows.get(key)]),
    );
  },
}));

/** multiGet compares each key with those before it in the same native read. */
async function comparisonsToRead(count) {
  const entries = Array.from({ length: count }, (_, index) => [`favorites/${index}`, `${index}`]);
  Object.assign(mockDisk, { rows: new Map(entries), reads: [] });
  expect(await readUnder('favorites/')).toEqual(entries);
  return mockDisk.reads.reduce((total, keys) => total + (keys * (keys - 1)) / 2, 0);
}

test('the work of reading grows in line with the rows, up to 20,000', async () => {
  expect(await comparisonsToRead(20_000)).toBe(10 * (await comparisonsToRead(2000)));
});
