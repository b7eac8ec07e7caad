import { install } from '../lib/install.mjs';
import { conclude, runSuite, suites } from '../lib/suites.mjs';

/** @param {string[]} args */
export async function main(args) {
  await install();
  return conclude([await runSuite(suites.android, args)]);
}
