const { getConfig } = require('expo/config');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// A release has these written into its modules, and Metro's cache would not notice them change.
const { exp } = getConfig(__dirname, { isPublicConfig: true, skipPlugins: true });
const settings = Object.entries(process.env).filter(
  ([name, value]) =>
    name.startsWith('EXPO_PUBLIC_') && value && process.env.NODE_ENV === 'production',
);
config.cacheVersion = JSON.stringify([exp, settings.sort()]);

module.exports = config;
