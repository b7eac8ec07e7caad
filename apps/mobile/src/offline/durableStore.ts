import AsyncStorage from '@react-native-async-storage/async-storage';
import { ApiError } from '@/api/ApiError';
import { eraseCache } from './cacheStore';
import type { KeyValueStore } from '@/platform/keyValueStore';

/** Holds what exists nowhere else: the outbox and drafts. The cache gives way to it. */
export const durableStore: KeyValueStore = {
  getAllKeys: () => AsyncStorage.getAllKeys(),
  getItem: (key) => AsyncStorage.getItem(key),
  removeItem: (key) => AsyncStorage.removeItem(key),
  setItem: (key, value) =>
    AsyncStorage.setItem(key, value)
      .catch(async () => {
        await eraseCache();
        await AsyncStorage.setItem(key, value);
      })
      .catch(() => {
        throw new ApiError('refused', {
          code: 'device_full',
          message: 'This device has no room to save that. Free some space and try again.',
        });
      }),
};
