const android = require('jest-expo/android/jest-preset');
const devSettings = require('../../dev/app/settings.json');
const { chosenAdapters } = require('./adapters.config');

const { '\\.[jt]sx?$': babel, ...assetTransforms } = android.transform;

// These ship Flow, JSX or ES modules. Leaving the rest alone keeps a cold run short.
const NEED_BABEL =
  '\\.pnpm|@?react-native|@?expo|jest-expo|standard-navigation|lucide-react-native|@shopify';

module.exports = {
  ...android,
  watchPlugins: [],
  roots: ['<rootDir>/test'],
  testMatch: ['**/*.{spec,test}.{ts,tsx}'],
  // The shared package's source needs Babel's helpers too.
  modulePaths: ['<rootDir>/node_modules'],
  moduleNameMapper: {
    ...Object.fromEntries(chosenAdapters(devSettings)),
    ...android.moduleNameMapper,
  },
  transform: {
    ...assetTransforms,
    '\\.(mjs|[jt]sx?)$': [
      babel[0],
      { ...babel[1], presets: [require.resolve('expo/internal/babel-preset')] },
    ],
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${NEED_BABEL})`,
    ...android.transformIgnorePatterns.slice(1),
    // Node runs these itself, outside the tests.
    '/test/support/\\w+Server\\.mjs$',
  ],
  globalSetup: '<rootDir>/test/support/startServer.mjs',
  globalTeardown: '<rootDir>/test/support/stopServer.mjs',
  setupFiles: [...android.setupFiles, '<rootDir>/test/support/nativeMocks.ts'],
  setupFilesAfterEnv: ['<rootDir>/test/support/eachTest.ts'],
  testTimeout: 120_000,
};
