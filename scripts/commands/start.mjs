import { buildPackages, buildWeb, SERVER_PACKAGES, WEB_BUILD } from '../lib/build.mjs';
import { install } from '../lib/install.mjs';
import { freeAddress, launchServer } from '../lib/server.mjs';

export const runsUntilStopped = true;

/** @param {string[]} args */
export async function main(args) {
  const withWeb = !args.includes('--no-web');
  const address = await freeAddress();
  await install();
  await buildPackages(SERVER_PACKAGES);
  if (withWeb) await buildWeb();
  return launchServer({ ...address, WEB_DIR: withWeb ? WEB_BUILD : undefined }).exitCode;
}
