import type { ZodType } from 'zod';

export type KeyValueStore = {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
};

export const keysUnder = async (store: KeyValueStore, prefix: string): Promise<string[]> =>
  (await store.getAllKeys()).filter((key) => key.startsWith(prefix));

export const removeUnder = async (store: KeyValueStore, prefix: string): Promise<void> => {
  await Promise.all((await keysUnder(store, prefix)).map((key) => store.removeItem(key)));
};

/** Values are read one by one, so that one which cannot be read costs only itself. */
export const entriesUnder = async (
  store: KeyValueStore,
  prefix: string,
): Promise<[key: string, text: string][]> => {
  const entries = await Promise.all(
    (await keysUnder(store, prefix)).map(async (key): Promise<[string, string][]> => {
      const text = await store.getItem(key).catch(() => null);
      return text === null ? [] : [[key, text]];
    }),
  );
  return entries.flat();
};

/** Text may be cut off, or come from another release. Then there is no value. */
export const parseJson = <Value>(
  schema: ZodType<Value>,
  text: string | null | undefined,
): Value | undefined => {
  try {
    return text ? schema.parse(JSON.parse(text)) : undefined;
  } catch {
    return undefined;
  }
};
