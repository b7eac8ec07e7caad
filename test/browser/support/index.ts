import { expect as playwrightExpect } from 'playwright/test';
import { test as base } from 'vitest';
import { WEB_BUILD } from '../../../scripts/lib/build.mjs';
import type { Developer } from '../../support/developers';
import { startServer } from '../../support/server';
import { launchChromium } from './chromium';
import { ContactSheet } from './contact-sheet';
import { openPhone, TIMEOUT_MS, type Phone, type PhoneOptions } from './phone';

export { button, openTab, shown, tab } from './locators';
export { jpegFile, pngFile } from './pictures';
export type { Phone };

export const expect = playwrightExpect.configure({ timeout: TIMEOUT_MS });

export const test = base
  // A file changes this with `test.override('serverOptions', { … })`.
  .extend('serverOptions', { settings: {} })
  .extend('server', async ({ serverOptions }, { onCleanup }) => {
    const settings = { WEB_DIR: WEB_BUILD, ...serverOptions.settings };
    const server = await startServer({ ...serverOptions, settings });
    onCleanup(server.stop);
    return server;
  })
  .extend('browser', { scope: 'file' }, async ({}, { onCleanup }) => {
    const browser = await launchChromium();
    onCleanup(() => browser.close());
    return browser;
  })
  .extend('sheet', ({ task }, { onCleanup }) => {
    const sheet = new ContactSheet();
    onCleanup(() => sheet.save(task.name));
    return sheet;
  })
  .extend('open', ({ browser, server, sheet, task }, { onCleanup }) => {
    const phones: Phone[] = [];

    onCleanup(async () => {
      const complaints = phones.flatMap((phone) => phone.consoleComplaints());
      for (const phone of phones) {
        if (task.result?.state === 'fail' && !phone.isClosed())
          await sheet.add(phone, 'at failure');
        await phone.context().unrouteAll({ behavior: 'ignoreErrors' });
        await phone.context().close();
      }
      expect(complaints, 'errors and warnings in the console').toEqual([]);
    });

    // Each phone has a sign-in of its own, since two holders of one refresh token would end it.
    return async ({ as, ...options }: PhoneOptions & { as?: Pick<Developer, 'email'> } = {}) => {
      const tokens = as && (await server.signIn(as.email));
      const phone = await openPhone(browser, server.url, tokens, options);
      phones.push(phone);
      return phone;
    };
  });
