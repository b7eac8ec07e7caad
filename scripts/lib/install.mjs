import { existsSync, readdirSync, rmSync } from 'node:fs';
import { makeIfStale } from './freshness.mjs';
import { step } from './output.mjs';
import { inRoot, readJson } from './paths.mjs';
import { runQuietly } from './processes.mjs';

const PNPM = 'pnpm@10.34.11';
const INSTALL = [
  'install',
  '--frozen-lockfile',
  '--prod=false',
  '--config.confirmModulesPurge=false',
];

/** The folder of each workspace package, from the root. */
export const workspaceFolders = () =>
  ['', 'apps/', 'packages/']
    .flatMap((parent) => readdirSync(inRoot(parent)).map((name) => parent + name))
    .filter((folder) => existsSync(inRoot(folder, 'package.json')));

/** @param {string} folder */
function hasItsDependencies(folder) {
  const { dependencies, devDependencies } = readJson(inRoot(folder, 'package.json'));
  return Object.keys({ ...dependencies, ...devDependencies }).every((name) =>
    existsSync(inRoot(folder, 'node_modules', name, 'package.json')),
  );
}

const isIntact = () =>
  existsSync(inRoot('node_modules', '.modules.yaml')) &&
  workspaceFolders().every(hasItsDependencies);

/**
 * @param {string[]} command
 * @param {(detail: string) => void} showDetail
 */
export function runPnpm(command, showDetail) {
  const args = ['--yes', PNPM, ...command, '--prefer-offline', '--reporter=append-only'];
  /** @param {string} text */
  const onOutput = (text) => {
    const [, total, added] = /resolved (\d+),.* added (\d+)/.exec(text) ?? [];
    if (total) showDetail(`${added} of ${total}`);
  };
  // On Windows npx is a batch file, which only a shell can run.
  return process.platform === 'win32'
    ? runQuietly(['npx', ...args].join(' '), [], { onOutput, shell: true })
    : runQuietly('npx', args, { onOutput });
}

export const install = () =>
  makeIfStale({
    output: 'node_modules',
    inputs: ['pnpm-lock.yaml', 'pnpm-workspace.yaml'],
    isIntact,
    make: () =>
      step('Installing packages', async (showDetail) => {
        await runPnpm(INSTALL, showDetail);
        if (isIntact()) return;
        // pnpm trusts its own records, so it does not notice files that went missing.
        rmSync(inRoot('node_modules'), { recursive: true, force: true });
        await runPnpm(INSTALL, showDetail);
      }),
  });
