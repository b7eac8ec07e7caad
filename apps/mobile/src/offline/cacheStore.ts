import AsyncStorage from '@react-native-async-storage/async-storage';
import type { AsyncStorage as PersisterStorage } from '@tanstack/query-persist-client-core';
import { entriesUnder, keysUnder, removeUnder } from '@/platform/keyValueStore';
import { takeTurns } from '@/platform/takeTurns';

export const CACHE_PREFIX = 'cache:';

/** Android gives AsyncStorage 6 MB in all. Most of that stays free for the outbox and drafts. */
const CACHE_BYTES = 2_000_000;

export const byteLength = (text: string): number => new TextEncoder().encode(text).length;

export const eraseCache = (): Promise<void> => removeUnder(AsyncStorage, CACHE_PREFIX);

/** One user's cache. It stays within its budget by dropping what was written longest ago. */
export const createCacheStore = (prefix: string): PersisterStorage => {
  const sizes = new Map<string, number>();
  const inTurn = takeTurns();

  const remove = async (key: string) => {
    sizes.delete(key);
    await AsyncStorage.removeItem(key);
  };

  const write = async (key: string, text: string) => {
    sizes.delete(key);
    sizes.set(key, byteLength(key + text));
    let total = [...sizes.values()].reduce((sum, size) => sum + size, 0);
    for (const [oldest, size] of sizes) {
      if (total <= CACHE_BYTES) break;
      total -= size;
      await remove(oldest);
    }
    await AsyncStorage.setItem(key, text);
  };

  const readAll = async () => {
    const entries = await entriesUnder(AsyncStorage, prefix);
    for (const [key, text] of entries) sizes.set(key, byteLength(key + text));
    // What is left over could not be read, or is another user's.
    const keys = await keysUnder(AsyncStorage, CACHE_PREFIX);
    await Promise.all(keys.filter((key) => !sizes.has(key)).map(remove));
    return entries;
  };

  return {
    getItem: (key) => AsyncStorage.getItem(key),
    setItem: (key, text) => inTurn(() => write(key, text)),
    removeItem: (key) => inTurn(() => remove(key)),
    entries: () => inTurn(readAll),
  };
};
