import { existsSync, renameSync, rmSync } from 'node:fs';
import { delimiter } from 'node:path';
import { APP, devAdapters, exportApp } from './expo.mjs';
import { makeIfStale } from './freshness.mjs';
import { step } from './output.mjs';
import { inRoot, readJson } from './paths.mjs';
import { runQuietly } from './processes.mjs';

export const SERVER_PACKAGES = ['packages/shared', 'apps/api', 'dev'];

export const WEB_BUILD = inRoot(APP, 'dist');

const APP_SOURCES = ['app', 'src', 'assets', 'public'];
const APP_SETTINGS = [
  'adapters.config.js',
  'app.config.ts',
  'metro.config.js',
  'package.json',
  'tsconfig.json',
];

/**
 * Runs a package's own build script, without the second it takes to start a package manager.
 * @param {string} folder
 */
const compile = (folder) =>
  runQuietly(readJson(inRoot(folder, 'package.json')).scripts.build, [], {
    shell: true,
    cwd: inRoot(folder),
    env: { PATH: inRoot(folder, 'node_modules/.bin') + delimiter + process.env.PATH },
  });

/** @param {string[]} folders */
export async function buildPackages(folders) {
  for (const folder of folders) {
    await makeIfStale({
      output: `${folder}/dist`,
      inputs: [`${folder}/src`, `${folder}/package.json`, '.swcrc'],
      make: () => step(`Compiling ${folder}`, () => compile(folder)),
    });
  }
}

/** Builds beside the last build, which a running server goes on serving until this one is whole. */
async function exportWeb() {
  const draft = inRoot(APP, '.expo/web-draft');
  // With no address set, the app talks to the server that served it.
  await exportApp('web', draft, { env: { ...devAdapters(), EXPO_PUBLIC_SERVER_URL: '' } });
  rmSync(WEB_BUILD, { recursive: true, force: true });
  renameSync(draft, WEB_BUILD);
}

export const buildWeb = () =>
  makeIfStale({
    output: `${APP}/dist`,
    inputs: [
      ...[...APP_SOURCES, ...APP_SETTINGS].map((path) => `${APP}/${path}`),
      ...['packages/shared/src', 'dev/app', 'pnpm-lock.yaml'],
    ],
    make() {
      const hint = existsSync(WEB_BUILD) ? '' : ' (a minute or two, the first time)';
      return step(`Building the app${hint}`, exportWeb);
    },
  });
