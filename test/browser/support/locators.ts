import type { Locator, Page } from 'playwright-core';

type Scope = Page | Locator;
type Words = string | RegExp;

export const button = (scope: Scope, name: Words) =>
  scope.getByRole('button', { name, exact: true });

export const tab = (scope: Scope, name: Words) => scope.getByRole('tab', { name });

export const openTab = (scope: Scope, name: Words) => tab(scope, name).click();

/** Text on the screen in front. The screens behind it stay in the page, hidden. */
export const shown = (scope: Scope, text: Words) =>
  scope.getByText(text, { exact: true }).visible();
