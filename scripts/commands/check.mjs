import { install } from '../lib/install.mjs';
import { secondsSince } from '../lib/output.mjs';
import { capture } from '../lib/processes.mjs';
import { conclude } from '../lib/suites.mjs';
import { FAILURE_LINE } from '../lib/test-report.mjs';

const CLOSING_LINE = /^(\d+) passed, (\d+) failed$/m;

/**
 * Runs a root command, and prints its output in one piece so that two never mix.
 * @param {string} command
 */
async function check(command) {
  const startedAt = Date.now();
  console.log(`Started: ${command}`);
  const { code, output } = await capture(command, [], {
    shell: true,
    env: { npm_config_loglevel: 'silent' },
  });
  console.log(`\n=== ${code === 0 ? 'Passed' : 'FAILED'}: ${command} (${secondsSince(startedAt)})`);
  console.log(output.replace(CLOSING_LINE, '').replace(FAILURE_LINE, '').trim());

  const [, passed = 0, failed = 0] = CLOSING_LINE.exec(output) ?? [];
  return {
    command,
    passed: Number(passed),
    failed: Math.max(Number(failed), code === 0 ? 0 : 1),
    failureLines: output.match(FAILURE_LINE) ?? [],
  };
}

/** @param {string[]} queue shared with the other lane */
async function lane(queue) {
  const tallies = [];
  for (let next = queue.shift(); next; next = queue.shift()) tallies.push(await check(next));
  return tallies;
}

export async function main() {
  await install();
  // Each suite has workers of its own, so two lanes fill a small machine.
  // The longest command is first, so that it does not run alone at the end.
  const queue = [
    'npm run test:browser',
    'npm test',
    'npm run lint',
    'npm run typecheck',
    'npm run test:release',
    'npm run test:postgres',
    'npm run test:android',
    'npm run format -- --check',
  ];
  const tallies = (await Promise.all([lane(queue), lane(queue)])).flat();

  for (const { command, failed } of tallies) if (failed > 0) console.log(`FAILED: ${command}`);
  return conclude(tallies);
}
