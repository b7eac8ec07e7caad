import { createHash } from 'node:crypto';
import * as fs from 'node:fs';
import { join } from 'node:path';
import { withLock } from './lock.mjs';
import { inRoot } from './paths.mjs';

/**
 * @param {string} path a file or folder, from the root; one that is missing has no files
 * @returns {string[]}
 */
function filesUnder(path) {
  const stats = fs.statSync(inRoot(path), { throwIfNoEntry: false });
  if (!stats) return [];
  if (!stats.isDirectory()) return [path];
  const names = fs.readdirSync(inRoot(path)).sort();
  return names.flatMap((name) => filesUnder(join(path, name)));
}

/** @param {string[]} paths */
export function fingerprint(paths) {
  const hash = createHash('sha256');
  for (const file of paths.flatMap(filesUnder)) {
    if (!file.endsWith('.spec.ts'))
      hash.update(`\0${file}\0`).update(fs.readFileSync(inRoot(file)));
  }
  return hash.digest('hex');
}

/**
 * Calls `make` unless `output` is intact and came from inputs with the same content. The record of
 * that lives inside the output folder, and so goes with it.
 * @param {{ output: string, inputs: string[], isIntact?: () => boolean, make: () => Promise<unknown> }} target
 */
export function makeIfStale({ output, inputs, isIntact = () => true, make }) {
  const stamp = inRoot(output, '.made-from');
  return withLock(output, async () => {
    const wanted = fingerprint(inputs);
    const madeFrom = fs.existsSync(stamp) && fs.readFileSync(stamp, 'utf8');
    if (madeFrom === wanted && isIntact()) return;

    fs.rmSync(stamp, { force: true });
    await make();
    fs.writeFileSync(stamp, wanted);
  });
}
