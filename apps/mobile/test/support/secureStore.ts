export const keystore = new Map<string, string>();

const checked = (key: string) => {
  if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore.');
  return key;
};

export const secureStore = {
  getItemAsync: jest.fn(async (key: string) => keystore.get(checked(key)) ?? null),
  setItemAsync: jest.fn(async (key: string, value: string) => {
    keystore.set(checked(key), value);
  }),
  deleteItemAsync: jest.fn(async (key: string) => {
    keystore.delete(checked(key));
  }),
};
