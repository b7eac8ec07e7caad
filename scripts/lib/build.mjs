import { existsSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { basename, delimiter, join, relative } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { APP, devAdapters, exportApp, releaseAdapters } from './expo.mjs';
import { makeIfStale } from './freshness.mjs';
import { step } from './output.mjs';
import { inRoot, readJson, root } from './paths.mjs';
import { runQuietly } from './processes.mjs';

export const SERVER_PACKAGES = ['packages/shared', 'apps/api', 'dev'];

export const WEB_BUILD = inRoot(APP, 'dist');

export const RELEASE_WEB_BUILD = inRoot(APP, '.expo/release-web');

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

/**
 * Leaves copies beside each file that the server sends to a browser which can take them.
 * @param {string} folder
 */
function compressAll(folder) {
  for (const name of readdirSync(folder, { recursive: true, encoding: 'utf8' })) {
    if (!/\.(html|js|ttf)$/.test(name)) continue;
    const file = join(folder, name);
    const bytes = readFileSync(file);
    writeFileSync(`${file}.gz`, gzipSync(bytes));
    writeFileSync(
      `${file}.br`,
      brotliCompressSync(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 6 } }),
    );
  }
}

/**
 * Builds beside the last build, which a running server goes on serving until this one is whole.
 * @param {string} folder
 * @param {NodeJS.ProcessEnv} adapters
 */
async function exportWeb(folder, adapters) {
  const draft = inRoot(APP, `.expo/draft-of-${basename(folder)}`);
  // With no address set, the app talks to the server that served it.
  await exportApp('web', draft, { env: { ...adapters, EXPO_PUBLIC_SERVER_URL: '' } });
  compressAll(draft);
  rmSync(folder, { recursive: true, force: true });
  renameSync(draft, folder);
}

/**
 * @param {string} folder
 * @param {NodeJS.ProcessEnv} adapters
 */
const buildWebInto = (folder, adapters) =>
  makeIfStale({
    output: relative(root, folder),
    inputs: [
      ...[...APP_SOURCES, ...APP_SETTINGS].map((path) => `${APP}/${path}`),
      ...['packages/shared/src', 'dev/app', 'pnpm-lock.yaml'],
    ],
    make() {
      const hint = existsSync(folder) ? '' : ' (a minute or two, the first time)';
      return step(`Building the app${hint}`, () => exportWeb(folder, adapters));
    },
  });

export const buildWeb = () => buildWebInto(WEB_BUILD, devAdapters());

export const buildReleaseWeb = () => buildWebInto(RELEASE_WEB_BUILD, releaseAdapters());
