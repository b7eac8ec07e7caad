import type { Page } from 'playwright-core';

export interface Look {
  dark?: boolean;
  width?: number;
  height?: number;
  doubledText?: boolean;
}

export const LOOKS = {
  light: {},
  dark: { dark: true },
  narrow: { width: 320 },
  wide: { width: 900, height: 700 },
  'doubled text': { width: 320, doubledText: true },
} satisfies Record<string, Look>;

/** Makes a function that changes a page's look. The app reads the text size when it loads. */
export async function lookSetter(page: Page) {
  const session = await page.context().newCDPSession(page);
  return async ({ dark, doubledText, width = 390, height = width < 360 ? 640 : 844 }: Look) => {
    await page.setViewportSize({ width, height });
    await page.emulateMedia({ colorScheme: dark ? 'dark' : 'light' });
    await session.send('Page.setFontSizes', { fontSizes: { standard: doubledText ? 32 : 16 } });
  };
}
