import { basename } from 'node:path';
import { stripVTControlCharacters } from 'node:util';

const MAX_MESSAGE_LENGTH = 240;

/** Matches the lines that `formatFailures` returns. */
export const FAILURE_LINE = /^Failed test: .*$/gm;

/**
 * The JSON report of Jest and Vitest.
 * @typedef {{ fullName: string, failureMessages: string[] }} TestResult
 * @typedef {{ testResults?: { name: string, assertionResults: TestResult[] }[] }} TestReport
 */

/** @param {string} message */
const shortenMessage = (message) =>
  stripVTControlCharacters(message).replace(/\s+/g, ' ').slice(0, MAX_MESSAGE_LENGTH);

/**
 * Returns one line for each test that failed.
 * @param {TestReport} report
 */
export function formatFailures({ testResults = [] }) {
  const lines = [];
  for (const { name: filePath, assertionResults } of testResults) {
    for (const { fullName, failureMessages } of assertionResults) {
      const [message] = failureMessages;
      if (message === undefined) continue;
      lines.push(`Failed test: ${basename(filePath)} > ${fullName}: ${shortenMessage(message)}`);
    }
  }
  return lines;
}
