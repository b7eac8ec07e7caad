import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium } from 'playwright-core';

// The headless shell is first because it opens a context without rendering any browser UI.
const EXECUTABLE_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser'];

const DISABLE_NETWORKING_FLAGS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  '--disable-quic',
];

const RENDERING_FLAGS = ['--disable-gpu', '--disable-lcd-text', '--font-render-hinting=none'];

const listCandidatePaths = (name: string) =>
  (process.env.PATH ?? '').split(delimiter).map((directory) => join(directory, name));

/** The browser that CHROMIUM_PATH names, else Chromium from the PATH, else an installed Chrome. */
export function launchChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH || EXECUTABLE_NAMES.flatMap(listCandidatePaths).find(existsSync);
  return chromium.launch({
    ...(executablePath ? { executablePath } : { channel: 'chrome' }),
    args: [...DISABLE_NETWORKING_FLAGS, ...RENDERING_FLAGS],
  });
}
