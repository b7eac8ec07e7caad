import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { afterAll, onTestFinished } from 'vitest';

/** An empty folder that lasts as long as the running test, or until another hook runs. */
export function temporaryFolder(until: (remove: () => void) => void = onTestFinished) {
  const folder = mkdtempSync(join(tmpdir(), 'turnabout-test-'));
  until(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** A folder with these files in it, for a whole test file. */
export function folderForFile(files: Record<string, string> = {}) {
  const folder = temporaryFolder(afterAll);
  for (const [name, text] of Object.entries(files)) {
    mkdirSync(dirname(join(folder, name)), { recursive: true });
    writeFileSync(join(folder, name), text);
  }
  return folder;
}
