import { expect, onTestFinished } from 'vitest';
import { launch } from '../../scripts/lib/processes.mjs';

const DEFAULTS = { PORT: '0', HOST: '127.0.0.1', DATABASE_URL: '', SAMPLE_WORLD: 'off' };

/** Runs what `npm start` runs, until it is stopped or the test ends. */
export function runStart(settings, ...flags: string[]) {
  let output = '';
  const command = launch(process.execPath, ['scripts/run.mjs', 'start', ...flags], {
    env: { ...DEFAULTS, ...settings },
    onOutput: (text) => (output += text),
  });
  onTestFinished(command.stop);
  return {
    ...command,
    lastLine: () => output.trim().split('\n').at(-1),
    async url() {
      await expect.poll(() => output, { timeout: 120_000 }).toContain('Ctrl-C');
      return /is at (\S+)/.exec(output)[1];
    },
  };
}
