import { randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, rmSync } from 'node:fs';
import { APP } from './expo.mjs';
import { binOf, inCache, inRoot, readJson } from './paths.mjs';
import { launch } from './processes.mjs';
import { formatFailures } from './test-report.mjs';

/**
 * @typedef {{ passed: number, failed: number, failureLines: string[] }} Tally
 * @typedef {{ title: string, folder: string, home: string, args: (report: string) => string[] }} Suite
 */

/**
 * @param {string} title
 * @param {string} folder
 * @param {string} [project]
 * @returns {Suite}
 */
const vitestSuite = (title, folder, project) => ({
  title,
  folder,
  home: project ? `${folder}/${project}` : folder,
  args: (report) => [
    ...[binOf(folder, 'vitest'), 'run', ...(project ? ['--project', project] : [])],
    ...['--reporter=default', '--reporter=json', `--outputFile.json=${report}`],
  ],
});

/** @satisfies {Record<string, Suite>} */
export const suites = {
  rules: vitestSuite('Shared rules', 'packages/shared'),
  api: vitestSuite('API', 'test', 'api'),
  browser: vitestSuite('Browser', 'test', 'browser'),
  release: vitestSuite('Release', 'test', 'release'),
  screens: vitestSuite('Screens', 'test', 'screens'),
  android: vitestSuite('Android', 'test', 'android'),
  app: {
    title: 'App',
    folder: APP,
    home: APP,
    args: (report) => [binOf(APP, 'jest'), '--json', `--outputFile=${report}`],
  },
};

/**
 * @param {Suite} suite
 * @param {string[]} [args] for the runner; files are named from the root
 * @param {import('./processes.mjs').Options} [options]
 * @returns {Promise<Tally>}
 */
export async function runSuite(suite, args = [], options = {}) {
  mkdirSync(inCache('reports'), { recursive: true });
  const report = inCache('reports', `${randomUUID()}.json`);
  const filters = args.map((arg) => (existsSync(inRoot(arg)) ? inRoot(arg) : arg));
  const code = await launch(process.execPath, [...suite.args(report), ...filters], {
    ...options,
    cwd: inRoot(suite.folder),
    env: { NODE_ENV: 'test', ...options.env },
  }).exitCode;

  const results = existsSync(report) ? readJson(report) : {};
  rmSync(report, { force: true });
  const { numPassedTests = 0, numFailedTests = 0 } = results;
  return {
    passed: numPassedTests,
    // A runner can fail with no failed test, as when a file does not load.
    failed: Math.max(numFailedTests, code === 0 ? 0 : 1),
    failureLines: formatFailures(results),
  };
}

/**
 * Prints the failed tests and the totals, and returns the exit code.
 * @param {Tally[]} tallies
 */
export function conclude(tallies) {
  const passed = tallies.reduce((sum, tally) => sum + tally.passed, 0);
  const failed = tallies.reduce((sum, tally) => sum + tally.failed, 0);
  for (const line of tallies.flatMap(({ failureLines }) => failureLines)) console.log(line);
  console.log(`\n${passed} passed, ${failed} failed`);
  return failed === 0 && passed > 0 ? 0 : 1;
}
