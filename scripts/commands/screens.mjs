import { buildWeb } from '../lib/build.mjs';
import { install } from '../lib/install.mjs';
import { conclude, runSuite, suites } from '../lib/suites.mjs';

/** @param {string[]} words any of which a screen's name must hold */
export async function main(words) {
  await install();
  await buildWeb();
  const only = words.length > 0 ? ['--testNamePattern', words.join('|')] : [];
  return conclude([await runSuite(suites.screens, only)]);
}
