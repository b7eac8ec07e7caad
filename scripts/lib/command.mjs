import { constants } from 'node:os';
import { Failure } from './output.mjs';
import { stopChildren } from './processes.mjs';

/**
 * Runs `commands/<name>.mjs`, whose `main` returns the exit code, and leaves no child behind.
 * @param {string} name
 * @param {string[]} args
 */
export async function runCommand(name, args) {
  const { main, runsUntilStopped } = await import(`../commands/${name}.mjs`);

  const interrupted = new Promise((resolve) => {
    for (const signal of /** @type {const} */ (['SIGINT', 'SIGTERM', 'SIGHUP'])) {
      process.on(signal, () => resolve(runsUntilStopped ? 0 : 128 + constants.signals[signal]));
    }
    // npm hands a signal to its shell, which may die without passing it on.
    const parent = process.ppid;
    setInterval(() => process.ppid !== parent && resolve(1), 250).unref();
  });

  try {
    process.exitCode = await Promise.race([main(args), interrupted]);
  } catch (error) {
    console.error(error instanceof Failure ? error.message : error);
    process.exitCode = 1;
  }
  await stopChildren();
  process.stdout.write('', () => process.exit());
}
