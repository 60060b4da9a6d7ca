import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from './types';

const MAX_KEYS_PER_READ = 250;

export const keyValueStorage: KeyValueStorage = {
  getAllKeys: AsyncStorage.getAllKeys,
  // AsyncStorage merges concurrent reads and deduplicates their keys in quadratic time, so batches run sequentially.
  async multiGet(keys) {
    const entries = [];
    for (let startIndex = 0; startIndex < keys.length; startIndex += MAX_KEYS_PER_READ)
      entries.push(...(await AsyncStorage.multiGet(keys.slice(startIndex, startIndex + MAX_KEYS_PER_READ))));
    return entries;
  },
  multiSet: AsyncStorage.multiSet,
  multiRemove: AsyncStorage.multiRemove,
};
