/** A problem that its message explains in full, so it is shown without a stack. */
export class Failure extends Error {}

const TERMINAL_REFRESH_MS = 250;
const LOG_REFRESH_MS = 15_000;

/** @param {number} startedAt */
export const secondsSince = (startedAt) => `${Math.round((Date.now() - startedAt) / 1000)} s`;

/**
 * Says what is being done and keeps showing signs of life until it ends.
 * @template T
 * @param {string} label
 * @param {(showDetail: (detail: string) => void) => Promise<T>} work
 */
export async function step(label, work) {
  const { stdout } = process;
  const startedAt = Date.now();
  let detail = '';

  /** @param {string} state */
  const show = (state) => {
    const line = `${label}… ${state}`.trimEnd();
    stdout.write(stdout.isTTY ? `\r\x1b[K${line}` : `${line}\n`);
  };

  show('');
  const ticker = setInterval(
    () => show([detail, secondsSince(startedAt)].filter(Boolean).join(', ')),
    stdout.isTTY ? TERMINAL_REFRESH_MS : LOG_REFRESH_MS,
  );
  try {
    const result = await work((text) => (detail = text));
    if (stdout.isTTY) show(`done in ${secondsSince(startedAt)}`);
    return result;
  } finally {
    clearInterval(ticker);
    if (stdout.isTTY) stdout.write('\n');
  }
}
