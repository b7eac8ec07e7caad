import { buildWeb } from '../lib/build.mjs';
import { install } from '../lib/install.mjs';
import { conclude, runSuite, suites } from '../lib/suites.mjs';

/** @param {string[]} args */
export async function main(args) {
  await install();
  await buildWeb();
  const skipped = args.some((arg) => arg.includes('scratch')) ? [] : ['--exclude=**/scratch/**'];
  return conclude([await runSuite(suites.browser, [...args, ...skipped])]);
}
