const DATABASE_BYTES = 6 * 1024 * 1024;
const READABLE_BYTES = 2 * 1024 * 1024;

export const stored = new Map<string, string>();

const sizeOf = (key: string, value?: string) =>
  value === undefined ? 0 : Buffer.byteLength(key) + Buffer.byteLength(value);

export const storedKeys = (prefix = '') =>
  [...stored.keys()].filter((key) => key.startsWith(prefix));

export const storedBytes = (prefix = '') =>
  storedKeys(prefix).reduce((sum, key) => sum + sizeOf(key, stored.get(key)), 0);

/** Takes all the room that is left. */
export const fillStorage = () => {
  const key = `filler:${Math.random()}`;
  stored.set(key, '-'.repeat(DATABASE_BYTES - storedBytes() - key.length));
};

/** AsyncStorage with Android's caps: 6 MB in all, and a value over 2 MB cannot be read back. */
export const androidStorage = {
  getAllKeys: async () => storedKeys(),
  getItem: async (key: string) => {
    if (sizeOf(key, stored.get(key)) > READABLE_BYTES) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return stored.get(key) ?? null;
  },
  setItem: async (key: string, value: string) => {
    if (storedBytes() - sizeOf(key, stored.get(key)) + sizeOf(key, value) > DATABASE_BYTES) {
      throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    }
    stored.set(key, value);
  },
  removeItem: async (key: string) => {
    stored.delete(key);
  },
};
