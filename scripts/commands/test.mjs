import { resolve } from 'node:path';
import { install } from '../lib/install.mjs';
import { inRoot } from '../lib/paths.mjs';
import { conclude, runSuite, suites } from '../lib/suites.mjs';

const NODE_ONLY = [suites.rules, suites.api, suites.app];

/**
 * Runs the tests that need only Node: all of them, or those that the arguments name.
 * @param {string[]} args
 */
export async function main(args) {
  await install();
  const named = NODE_ONLY.filter(({ home }) =>
    args.some((arg) => resolve(arg).startsWith(inRoot(home))),
  );
  const tallies = [];
  for (const suite of named.length > 0 ? named : NODE_ONLY) {
    console.log(`\n${suite.title}`);
    tallies.push(await runSuite(suite, args.length > 0 ? [...args, '--passWithNoTests'] : []));
  }
  return conclude(tallies);
}
