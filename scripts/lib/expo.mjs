import { availableParallelism } from 'node:os';
import { binOf, inRoot, readJson } from './paths.mjs';
import { tryPort } from './ports.mjs';
import { launch, runQuietly } from './processes.mjs';

export const APP = 'apps/mobile';

export const expoBin = () => binOf(APP, 'expo');

export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** The settings that put the adapters in dev/ into a bundle. */
export const devAdapters = () => readJson(inRoot('dev/app/settings.json'));

/** A release takes the local push gateway, the only one there is, and nothing else from dev/. */
export const releaseAdapters = () => ({
  APP_PUSH_ADAPTER: devAdapters().APP_PUSH_ADAPTER,
  APP_BILLING_ADAPTER: '',
});

// Each worker loads its own Babel, and past four they cost more memory than they save time.
const METRO_WORKERS = ['--max-workers', String(Math.min(availableParallelism(), 4))];

/**
 * Bundles the app for one platform.
 * @param {'web' | 'android'} platform
 * @param {string} outputDir
 * @param {{ flags?: string[], env?: NodeJS.ProcessEnv }} [options]
 */
export function exportApp(platform, outputDir, { flags = [], env } = {}) {
  const args = ['export', '--platform', platform, '--output-dir', outputDir];
  return runQuietly(process.execPath, [expoBin(), ...args, ...METRO_WORKERS, ...flags], {
    cwd: inRoot(APP),
    env: { ...EXPO_ENV, NODE_ENV: 'production', ...env },
  });
}

/** Metro's usual port, or any other if that is taken. */
export const metroPort = () =>
  tryPort(8081, 'localhost')
    .catch(() => tryPort(0, 'localhost'))
    .then(String);

/**
 * Starts Metro's development server in this terminal.
 * @param {string[]} flags
 * @param {NodeJS.ProcessEnv} env
 */
export const launchMetro = (flags, env) =>
  launch(process.execPath, [expoBin(), 'start', ...METRO_WORKERS, ...flags], {
    cwd: inRoot(APP),
    env: { ...EXPO_ENV, ...devAdapters(), NODE_ENV: 'development', ...env },
  });
