import { mkdirSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { StartupError } from '../config/startup.error';
import { errorCode } from '../logging/error-code';

const heldHere = new Set<string>();

/**
 * Keeps a folder to one process, and returns the way to let it go. Two embedded databases on one
 * folder lose writes without an error.
 *
 * Each process leaves a file named by its id and only then looks for others, so two that start
 * together cannot both win. A lock that goes stale with time would be taken from a paused process.
 */
export function lockFolder(folder: string): () => void {
  const claims = `${folder}.lock`;
  const mine = join(claims, String(process.pid));
  if (heldHere.has(mine)) throw inUse(folder, process.pid);

  mkdirSync(claims, { recursive: true });
  writeFileSync(mine, '');
  heldHere.add(mine);
  const release = () => {
    heldHere.delete(mine);
    rmSync(mine, { force: true });
  };

  const others = readdirSync(claims)
    .map(Number)
    .filter((pid) => pid > 0 && pid !== process.pid);
  for (const pid of others) {
    if (isRunning(pid)) {
      release();
      throw inUse(folder, pid);
    }
    rmSync(join(claims, String(pid)), { force: true });
  }
  return release;
}

function isRunning(pid: number): boolean {
  try {
    return process.kill(pid, 0);
  } catch (error) {
    return errorCode(error) === 'EPERM';
  }
}

function inUse(folder: string, pid: number): StartupError {
  return new StartupError(
    `${folder} is in use by process ${pid}. Stop it or set another DATA_DIR; if it is not Turnabout, delete ${folder}.lock.`,
  );
}
