import { install } from '../lib/install.mjs';
import { folderUntilExit } from '../lib/paths.mjs';
import { buildRelease } from '../lib/release.mjs';
import { startSeaweed } from '../lib/seaweed.mjs';
import { conclude, runSuite, suites } from '../lib/suites.mjs';

/** @param {string[]} args */
export async function main(args) {
  await install();
  const RELEASE_DIR = folderUntilExit('release');
  const [store] = await Promise.all([startSeaweed(), buildRelease(RELEASE_DIR)]);
  const env = { RELEASE_DIR, SEAWEED: JSON.stringify(store) };
  return conclude([await runSuite(suites.release, args, { env })]);
}
