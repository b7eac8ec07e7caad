// Highest first. A folder imports from its own line and those after it.

const server = {
  base: 'apps/api/src',
  layers: [
    ['metrics', 'health', 'meta'],
    'account',
    'app-changes',
    'feedback',
    'readiness',
    'digest',
    'reports',
    'boosts',
    'evidence',
    'discover',
    'requests',
    'chat',
    'partnerships',
    'testers',
    'apps',
    'notifications',
    'socket',
    'auth',
    'users',
    'directory',
    ['config', 'db', 'clock', 'events', 'jobs', 'http', 'images', 'delivery', 'billing', 'logging'],
  ],
};

const app = {
  base: 'apps/mobile',
  layers: ['test', 'app', 'src', '*'],
};

// `*` is every feature, and the API client: a component knows neither.
const appSource = {
  base: 'apps/mobile/src',
  layers: ['*', 'components', ['theme', 'time', 'platform']],
};

const components = {
  base: 'apps/mobile/src/components',
  layers: ['templates', 'organisms', 'molecules', 'atoms'],
};

const workspace = {
  base: '.',
  layers: ['*', 'apps', 'packages'],
};

export const layers = [workspace, server, app, appSource, components];
