import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

export const root = resolve(import.meta.dirname, '../..');

/** @param {string[]} parts */
export const inRoot = (...parts) => join(root, ...parts);

/** @param {string[]} parts */
export const inCache = (...parts) => join(root, '.cache', ...parts);

/** @param {string} purpose */
export function folderUntilExit(purpose) {
  const folder = mkdtempSync(join(tmpdir(), `turnabout-${purpose}-`));
  process.once('exit', () => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** @param {string} file */
export const readJson = (file) => JSON.parse(readFileSync(file, 'utf8'));

/**
 * The script behind a dependency's command. Running it with Node needs no shell on any system.
 * @param {string} folder the workspace package that depends on it
 * @param {string} dependency
 * @param {string} [command]
 */
export function binOf(folder, dependency, command = dependency) {
  const home = inRoot(folder, 'node_modules', dependency);
  const { bin } = readJson(join(home, 'package.json'));
  return join(home, typeof bin === 'string' ? bin : bin[command]);
}
