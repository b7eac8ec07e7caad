import * as fs from 'node:fs';
import { join } from 'node:path';
import { buildPackages, buildReleaseWeb, RELEASE_WEB_BUILD } from './build.mjs';
import { runPnpm } from './install.mjs';
import { Failure, step } from './output.mjs';

// Plain folders with no links, so that the result can be copied anywhere.
const DEPLOY = [
  '--filter=@turnabout/infra',
  '--config.inject-workspace-packages=true',
  '--config.node-linker=hoisted',
  '--config.package-import-method=copy',
  'deploy',
  '--prod',
];

/**
 * Makes a folder that runs by itself: the server, its packages, the migrations and the web build.
 * @param {string} folder
 */
export async function buildRelease(folder) {
  if (fs.existsSync(folder) && fs.readdirSync(folder).length > 0) {
    throw new Failure(`${folder} is not empty. Remove it, or name another folder.`);
  }
  await buildPackages(['packages/shared', 'apps/api', 'infra']);
  await buildReleaseWeb();
  await step('Gathering the server’s packages', (showDetail) =>
    runPnpm([...DEPLOY, folder], showDetail),
  );
  fs.cpSync(RELEASE_WEB_BUILD, join(folder, 'web'), { recursive: true });
}
