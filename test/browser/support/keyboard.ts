import type { Locator } from 'playwright-core';
import { expect } from '.';

const MAX_TAB_PRESSES = 60;

const hasFocus = (target: Locator) =>
  target.evaluate((element) => element === document.activeElement);

/** A text field's ring is drawn by its parent box. */
const hasFocusRing = (target: Locator) =>
  target.evaluate((element) =>
    [element, element.parentElement]
      .map((candidate) => getComputedStyle(candidate))
      .some(({ outlineStyle, outlineWidth }) => outlineStyle !== 'none' && outlineWidth !== '0px'),
  );

/** Presses Tab until `target` has focus, and asserts that the focus is visible. */
export async function tabTo(target: Locator) {
  await expect(target).toBeEnabled();
  for (let pressCount = 0; pressCount < MAX_TAB_PRESSES; pressCount += 1) {
    if (await hasFocus(target)) break;
    await target.page().keyboard.press('Tab');
  }
  await expect(target).toBeFocused();
  await expect(target).toBeInViewport();
  await expect.poll(() => hasFocusRing(target), `focus ring on ${target}`).toBe(true);
}

export async function tabAndPress(target: Locator, key: 'Enter' | 'Space') {
  await tabTo(target);
  await target.page().keyboard.press(key);
}

export async function tabAndType(target: Locator, text: string) {
  await tabTo(target);
  await target.page().keyboard.type(text);
}
