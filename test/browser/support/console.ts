import type { BrowserContext } from 'playwright-core';

// The browser logs these itself, and the app meets them all in ordinary use.
const ORDINARY = [
  /ERR_INTERNET_DISCONNECTED/,
  /responded with a status of 401/,
  /WebSocket is closed before the connection is established/,
];

/** Gathers the errors and warnings of every tab in a context. */
export function watchConsole(context: BrowserContext) {
  const lines: string[] = [];
  const allowed = [...ORDINARY];

  context.on('weberror', (event) => lines.push(event.error().stack || String(event.error())));
  context.on('console', (message) => {
    if (!['error', 'warning'].includes(message.type())) return;
    lines.push(`${message.text()} (${message.location().url})`);
  });

  return {
    allow: (pattern: RegExp) => void allowed.push(pattern),
    complaints: () => lines.filter((line) => !allowed.some((pattern) => pattern.test(line))),
  };
}
