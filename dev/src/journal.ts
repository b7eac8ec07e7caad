import { appendFileSync, closeSync, openSync, readSync, statSync } from 'node:fs';
import type { ZodType } from 'zod';

/** A list that only grows. */
export interface Journal<Entry> {
  append(entry: Entry): void;
  /** Oldest first. */
  entries(): readonly Entry[];
}

export function memoryJournal<Entry>(): Journal<Entry> {
  const entries: Entry[] = [];
  return { append: (entry) => entries.push(entry), entries: () => entries };
}

/** A line of JSON per entry. Appends are atomic, so instances can share the file with no lock. */
export function fileJournal<Entry>(file: string, schema: ZodType<Entry>): Journal<Entry> {
  const entries: Entry[] = [];
  let position = 0;

  function readNewLines(): string[] {
    const size = statSync(file, { throwIfNoEntry: false })?.size ?? 0;
    if (size <= position) return [];
    const bytes = Buffer.alloc(size - position);
    const descriptor = openSync(file, 'r');
    readSync(descriptor, bytes, { position });
    closeSync(descriptor);

    const wholeLines = bytes.subarray(0, bytes.lastIndexOf('\n') + 1);
    position += wholeLines.length;
    return wholeLines.toString().split('\n').filter(Boolean);
  }

  return {
    append(entry) {
      // The leading break keeps this entry apart from one that a full disk cut short.
      appendFileSync(file, `\n${JSON.stringify(entry)}\n`, { mode: 0o600 });
    },
    entries() {
      for (const line of readNewLines()) {
        try {
          entries.push(schema.parse(JSON.parse(line)));
        } catch {
          // Whoever wrote a cut-off entry was told that it failed.
        }
      }
      return entries;
    },
  };
}
