const load = (setting: string, { isRelease = true } = {}) => {
  const before = process.env.EXPO_PUBLIC_SERVER_URL;
  Object.assign(process.env, { EXPO_PUBLIC_SERVER_URL: setting });
  globalThis.__DEV__ = !isRelease;
  try {
    let address;
    jest.isolateModules(() => {
      address = require('@/platform/serverAddress');
    });
    return address;
  } finally {
    Object.assign(process.env, { EXPO_PUBLIC_SERVER_URL: before });
    globalThis.__DEV__ = true;
  }
};

it('makes socket and image addresses from the one setting', () => {
  const { socketUrl, imageUrl } = load(' https://swap.example.com/ ');

  expect(socketUrl('a.b+c')).toBe('wss://swap.example.com/ws?token=a.b%2Bc');
  expect(imageUrl('/icons/7')).toBe('https://swap.example.com/icons/7');
});

it('takes http only in development', () => {
  expect(load('http://swap.example.com', { isRelease: false }).socketUrl('t')).toMatch(/^ws:/);
  expect(() => load('http://swap.example.com')).toThrow('must start with https://');
});

it('names the setting when a phone has none', () => {
  expect(() => load('')).toThrow('EXPO_PUBLIC_SERVER_URL');
});
