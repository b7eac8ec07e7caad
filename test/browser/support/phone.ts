import type { Browser, FileChooser, Locator } from 'playwright-core';
import { watchConsole } from './console';
import { lookSetter, type Look } from './looks';
import { trackNetworkIdle } from './network-idle';

/** Long, because only a failing test reaches it. */
export const TIMEOUT_MS = 30_000;

const TOKENS_KEY = 'turnabout.tokens';

export interface PhoneOptions extends Look {
  /** A route of the app, such as `/inbox`. */
  path?: string;
  timeZone?: string;
}

export type Phone = Awaited<ReturnType<typeof openPhone>>;

/** A phone-sized page with storage of its own, signed in if it is given tokens. */
export async function openPhone(
  browser: Browser,
  origin: string,
  tokens: object | undefined,
  { path = '/', timeZone = 'UTC', ...look }: PhoneOptions,
) {
  const localStorage = tokens ? [{ name: TOKENS_KEY, value: JSON.stringify(tokens) }] : [];
  const context = await browser.newContext({
    locale: 'en-US',
    timezoneId: timeZone,
    // A page that was loaded offline has no known address, and needs the last to reach its server.
    permissions: ['clipboard-read', 'clipboard-write', 'local-network-access'],
    storageState: { cookies: [], origins: [{ origin, localStorage }] },
  });
  context.setDefaultTimeout(TIMEOUT_MS);
  const { allow, complaints } = watchConsole(context);
  await context.addInitScript(() => {
    const count = () => (sessionStorage.taps = Number(sessionStorage.taps ?? 0) + 1);
    addEventListener('pointerdown', count, true);
  });

  const page = await context.newPage();
  const phone = Object.assign(page, {
    /** Lets the console say this without failing the test. */
    allowConsole: allow,
    consoleComplaints: complaints,
    setLook: await lookSetter(page),
    waitForNetworkIdle: trackNetworkIdle(page, TIMEOUT_MS),
    visit: (route: string) => page.goto(`${origin}/web${route}`),
    tapCount: () => page.evaluate(() => Number(sessionStorage.taps ?? 0)),
    clipboardText: () => page.evaluate(() => navigator.clipboard.readText()),

    /** A phone has the app installed, so its own files still load and a reload is a cold start. */
    async setOffline(isOffline: boolean) {
      if (isOffline) {
        await context.route(`${origin}/web/**`, async (route) =>
          route.fulfill({ response: await route.fetch() }),
        );
      }
      await context.setOffline(isOffline);
    },

    /** Goes offline first, because the server time in any response would undo the jump. */
    async fastForwardOffline(durationMs: number) {
      await phone.setOffline(true);
      await page.clock.fastForward(durationMs);
    },

    /** Holds a finger on `target` until `outcome` shows. */
    async longPress(target: Locator, outcome: Locator) {
      await target.hover();
      await page.mouse.down();
      await outcome.waitFor();
      await page.mouse.up();
    },

    /** Taps `button`, and answers the picker that it opens. */
    async pickFiles(button: Locator, files: Parameters<FileChooser['setFiles']>[0]) {
      const [picker] = await Promise.all([page.waitForEvent('filechooser'), button.click()]);
      await picker.setFiles(files);
    },
  });

  await phone.setLook(look);
  await phone.visit(path);
  return phone;
}
