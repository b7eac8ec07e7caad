import type { Page, Request } from 'playwright-core';
import { vi } from 'vitest';

const IDLE_DURATION_MS = 500;

/**
 * Returns a function that waits until the app has rendered and no request has been pending for
 * `IDLE_DURATION_MS`. Playwright's `networkidle` fires once, and can do so before the app starts.
 */
export function trackNetworkIdle(page: Page, timeoutMs: number) {
  const pendingRequests = new Set<Request>();
  let lastActivityAt = 0;

  const handleRequestEnd = (request: Request) => {
    pendingRequests.delete(request);
    lastActivityAt = Date.now();
  };
  page.on('request', (request) => pendingRequests.add(request));
  page.on('requestfinished', handleRequestEnd);
  page.on('requestfailed', handleRequestEnd);
  // A request that a navigation interrupts emits neither event.
  page.on('domcontentloaded', () => pendingRequests.clear());

  const isIdle = () => pendingRequests.size === 0 && Date.now() - lastActivityAt > IDLE_DURATION_MS;

  return async function waitForNetworkIdle() {
    await page.getByRole('main').first().waitFor();
    lastActivityAt = Date.now();
    await vi.waitUntil(isIdle, { timeout: timeoutMs });
  };
}
