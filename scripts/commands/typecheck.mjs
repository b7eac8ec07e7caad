import { existsSync } from 'node:fs';
import { install, workspaceFolders } from '../lib/install.mjs';
import { binOf, inRoot } from '../lib/paths.mjs';
import { launch } from '../lib/processes.mjs';

/** @param {string[]} folders such as `apps/api`, or none for all */
export async function main(folders) {
  await install();
  const typed = [...workspaceFolders(), 'dev/app', 'scripts'].filter((folder) =>
    existsSync(inRoot(folder, 'tsconfig.json')),
  );
  const tsc = binOf('tooling', 'typescript', 'tsc');
  let worst = 0;
  for (const folder of folders.length > 0 ? folders : typed) {
    console.log(`Checking the types of ${folder}`);
    worst = Math.max(worst, await launch(process.execPath, [tsc, '--project', folder]).exitCode);
  }
  return worst;
}
