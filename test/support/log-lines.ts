/** A log destination that keeps what it is given. Pass it as the `logStream` adapter. */
export function logLines() {
  const lines: string[] = [];
  return { lines, write: (line: string) => void lines.push(line) };
}
