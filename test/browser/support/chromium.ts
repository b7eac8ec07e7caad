import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium } from 'playwright-core';

const NO_CALLS_HOME = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  '--disable-quic',
];

const onPath = (name: string) =>
  (process.env.PATH ?? '').split(delimiter).map((folder) => join(folder, name));

/** The browser that CHROMIUM_PATH names, else Chromium from the PATH, else an installed Chrome. */
export function launchChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH || ['chromium', 'chromium-browser'].flatMap(onPath).find(existsSync);
  return chromium.launch({
    ...(executablePath ? { executablePath } : { channel: 'chrome' }),
    args: [...NO_CALLS_HOME, '--disable-gpu', '--disable-lcd-text', '--font-render-hinting=none'],
  });
}
