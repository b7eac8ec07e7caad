import { basename } from 'node:path';
import { stripVTControlCharacters } from 'node:util';

const MAX_MESSAGE_LENGTH = 240;

/** Matches the lines that `formatFailures` returns. */
export const FAILURE_LINE = /^(?:Failed|Flaky) test: .*$/gm;

/**
 * The JSON report of Jest and Vitest. Jest puts the errors of earlier attempts in `retryReasons`.
 * @typedef {{ fullName: string, status: string, failureMessages: string[], retryReasons?: string[] }} TestResult
 * @typedef {{ testResults?: { name: string, assertionResults: TestResult[] }[] }} TestReport
 */

/** @param {string} message */
const shortenMessage = (message) =>
  stripVTControlCharacters(message).replace(/\s+/g, ' ').slice(0, MAX_MESSAGE_LENGTH);

/**
 * Returns one line for each test that failed, or that passed only on a retry.
 * @param {TestReport} report
 */
export function formatFailures({ testResults = [] }) {
  const lines = [];
  for (const { name: filePath, assertionResults } of testResults) {
    for (const { fullName, status, failureMessages, retryReasons = [] } of assertionResults) {
      const [message] = [...failureMessages, ...retryReasons];
      if (message === undefined) continue;
      const label = status === 'passed' ? 'Flaky' : 'Failed';
      lines.push(`${label} test: ${basename(filePath)} > ${fullName}: ${shortenMessage(message)}`);
    }
  }
  return lines;
}
