const { dirname, sep } = require('node:path');
const { getConfig } = require('expo/config');
const { getDefaultConfig } = require('expo/metro-config');
const { chosenAdapters } = require('./adapters.config');

const config = getDefaultConfig(__dirname);

// A release has these written into its modules, and Metro's cache would not notice them change.
const { exp } = getConfig(__dirname, { isPublicConfig: true, skipPlugins: true });
const settings = Object.entries(process.env).filter(
  ([name, value]) =>
    name.startsWith('EXPO_PUBLIC_') && value && process.env.NODE_ENV === 'production',
);
config.cacheVersion = JSON.stringify([exp, settings.sort()]);

const adapters = chosenAdapters(process.env);
const adapterFolders = [...adapters.values()].map((file) => dirname(file) + sep);

config.resolver.resolveRequest = (context, name, platform) => {
  if (adapters.has(name)) return { type: 'sourceFile', filePath: adapters.get(name) };

  // Wherever an adapter lives, it shares the app's packages: there must be only one React.
  const isFromAdapter = adapterFolders.some((folder) =>
    context.originModulePath.startsWith(folder),
  );
  const asked =
    isFromAdapter && !name.startsWith('.') ? { ...context, originModulePath: __filename } : context;
  return context.resolveRequest(asked, name, platform);
};

module.exports = config;
