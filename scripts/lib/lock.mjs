import { mkdirSync, readdirSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { step } from './output.mjs';
import { inCache } from './paths.mjs';

const HEARTBEAT_MS = 2_000;
const ABANDONED_AFTER_MS = 60_000;

/** @param {number} pid */
function isAlive(pid) {
  try {
    return process.kill(pid, 0);
  } catch {
    return false;
  }
}

/**
 * Runs `work` while no other command in this checkout holds the same lock. It guards the install,
 * so it cannot come from a package. Each contender leaves its mark and then looks for others:
 * two can both back off, but never both go on.
 * @template T
 * @param {string} name
 * @param {() => Promise<T>} work
 */
export async function withLock(name, work) {
  const folder = inCache('locks', name);
  const mark = join(folder, String(process.pid));
  const leaveMark = () => writeFileSync(mark, '');
  const removeMark = () => rmSync(mark, { force: true });

  /** @param {string} pid */
  const isRival = (pid) => {
    const markedAt = statSync(join(folder, pid), { throwIfNoEntry: false })?.mtimeMs ?? 0;
    const isFresh = Date.now() - markedAt < ABANDONED_AFTER_MS;
    return Number(pid) !== process.pid && isFresh && isAlive(Number(pid));
  };
  const acquire = () => {
    leaveMark();
    if (!readdirSync(folder).some(isRival)) return true;
    removeMark();
    return false;
  };

  mkdirSync(folder, { recursive: true });
  if (!acquire()) {
    await step('Waiting for another command in this folder', async () => {
      while (!acquire()) await sleep(100 + Math.random() * 300);
    });
  }
  const heartbeat = setInterval(leaveMark, HEARTBEAT_MS);
  try {
    return await work();
  } finally {
    clearInterval(heartbeat);
    removeMark();
  }
}
