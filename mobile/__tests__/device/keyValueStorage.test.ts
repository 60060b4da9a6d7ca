import AsyncStorage from '@react-native-async-storage/async-storage';
import { keyValueStorage } from '@/device/keyValueStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const KEYS = Array.from({ length: 600 }, (_, index) => `vehicles/${index}`);

beforeEach(() => jest.clearAllMocks());

it('reads at most 250 keys in one call', async () => {
  await keyValueStorage.multiGet(KEYS);

  expect(AsyncStorage.multiGet.mock.calls.map(([keys]) => keys.length)).toEqual([250, 250, 100]);
});

it('starts no batch while the previous one is pending', () => {
  AsyncStorage.multiGet.mockReturnValueOnce(new Promise(() => undefined));

  void keyValueStorage.multiGet(KEYS);

  expect(AsyncStorage.multiGet).toHaveBeenCalledTimes(1);
});

it('returns the entries of every batch in key order', async () => {
  const entries = KEYS.map((key) => [key, `value of ${key}`]);
  await keyValueStorage.multiSet(entries);

  expect(await keyValueStorage.multiGet(KEYS)).toEqual(entries);
});
