import { resolve } from 'node:path';
import { install } from '../lib/install.mjs';
import { buildRelease } from '../lib/release.mjs';

/** @param {string[]} args */
export async function main([folder = 'release']) {
  await install();
  await buildRelease(resolve(folder));
  console.log(`\nThe release is in ${resolve(folder)}. Start it there with: node .`);
  return 0;
}
