import { onTestFinished, vi } from 'vitest';
import { launch } from '../../../scripts/lib/processes.mjs';

/** Runs the release folder as an operator would, with nothing in its environment but `settings`. */
export function launchInstance(settings) {
  let output = '';
  const inherited = Object.keys(process.env).map((name) => [name, undefined]);
  const instance = launch(process.execPath, ['.'], {
    cwd: process.env.RELEASE_DIR,
    env: { ...Object.fromEntries(inherited), ...settings },
    onOutput: (text) => (output += text),
  });
  async function kill() {
    instance.child.kill('SIGKILL');
    await instance.exitCode;
  }
  onTestFinished(kill);

  return {
    ...instance,
    kill,
    output: () => output,
    untilListening: () =>
      vi.waitUntil(
        () => {
          if (instance.child.exitCode !== null) throw new Error(output);
          return /"url":"([^"]+)"/.exec(output)?.[1];
        },
        { timeout: 60_000 },
      ),
  };
}
