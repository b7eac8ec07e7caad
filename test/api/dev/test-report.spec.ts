import { expect, it } from 'vitest';
import { FAILURE_LINE, formatFailures } from '../../../scripts/lib/test-report.mjs';

const createReport = (failureMessages: string[]) => ({
  testResults: [
    {
      name: '/project/test/chat.spec.ts',
      assertionResults: [{ fullName: 'sends a message', failureMessages }],
    },
  ],
});

it('omits a test that passed', () => {
  expect(formatFailures(createReport([]))).toEqual([]);
});

it('formats a failed test and its error as one line', () => {
  const report = createReport(['\x1b[31mTimeout\x1b[39m\n  waiting for Send']);

  expect(formatFailures(report)).toEqual([
    'Failed test: chat.spec.ts > sends a message: Timeout waiting for Send',
  ]);
});

it('finds a failed test’s line in a command’s output', () => {
  const [line] = formatFailures(createReport(['Timeout']));

  expect(`Before\n${line}\nAfter`.match(FAILURE_LINE)).toEqual([line]);
});
