import type { z } from 'zod';
import { ApiError } from './api.error';

/** Zod's own wording is not fit to show. */
const whereNoneIsWritten = () => 'This value is not valid.';

/** Returns the cleaned value, or throws a 400 with the first message for each bad field. */
export function parseInput<T>(schema: z.ZodType<T>, value: unknown): T {
  const result = schema.safeParse(value, { error: whereNoneIsWritten });
  if (result.success) return result.data;

  const fields: Record<string, string> = {};
  for (const { path, message } of result.error.issues) {
    if (path.length > 0) fields[path.join('.')] ??= message;
  }
  const [first] = Object.values(fields);
  throw first ? ApiError.badInput(first, fields) : ApiError.badInput('Send a JSON object.');
}
