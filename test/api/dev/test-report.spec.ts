import { expect, it } from 'vitest';
import { FAILURE_LINE, formatFailures } from '../../../scripts/lib/test-report.mjs';

const createReport = (status: string, failureMessages: string[], retryReasons?: string[]) => ({
  testResults: [
    {
      name: '/project/test/chat.spec.ts',
      assertionResults: [{ fullName: 'sends a message', status, failureMessages, retryReasons }],
    },
  ],
});

it('omits a test that passed on its first attempt', () => {
  expect(formatFailures(createReport('passed', []))).toEqual([]);
});

it('formats a failed test and its error as one line', () => {
  const report = createReport('failed', ['\x1b[31mTimeout\x1b[39m\n  waiting for Send']);

  expect(formatFailures(report)).toEqual([
    'Failed test: chat.spec.ts > sends a message: Timeout waiting for Send',
  ]);
});

it('reports a test that passed on a retry as flaky', () => {
  expect(formatFailures(createReport('passed', ['Timeout']))).toEqual([
    'Flaky test: chat.spec.ts > sends a message: Timeout',
  ]);
});

it('reads the first attempt’s error from Jest’s retryReasons', () => {
  expect(formatFailures(createReport('passed', [], ['Timeout']))).toEqual([
    'Flaky test: chat.spec.ts > sends a message: Timeout',
  ]);
});

it.for(['failed', 'passed'])('finds the line of a %s test in a command’s output', (status) => {
  const [line] = formatFailures(createReport(status, ['Timeout']));

  expect(`Before\n${line}\nAfter`.match(FAILURE_LINE)).toEqual([line]);
});
