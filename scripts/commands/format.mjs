import { install } from '../lib/install.mjs';
import { binOf, inCache } from '../lib/paths.mjs';
import { launch } from '../lib/processes.mjs';

/** @param {string[]} args files, or none for everything; `--check` changes nothing */
export async function main(args) {
  await install();
  const files = args.filter((arg) => arg !== '--check');
  return launch(process.execPath, [
    binOf('tooling', 'prettier'),
    args.includes('--check') ? '--check' : '--write',
    ...['--ignore-unknown', '--log-level=warn'],
    ...['--cache', `--cache-location=${inCache('prettier.json')}`],
    ...(files.length > 0 ? files : ['.']),
  ]).exitCode;
}
