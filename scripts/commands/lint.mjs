import { install } from '../lib/install.mjs';
import { binOf } from '../lib/paths.mjs';
import { launch } from '../lib/processes.mjs';

/** @param {string[]} args files and ESLint's flags; with no file, everything */
export async function main(args) {
  await install();
  const eslint = [binOf('tooling', 'eslint'), '--max-warnings=0', '--no-warn-ignored'];
  // The types of every package are in memory at once.
  return launch(process.execPath, ['--max-old-space-size=6144', ...eslint, ...args]).exitCode;
}
