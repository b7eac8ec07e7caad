import { resolve } from 'node:path';
import { z } from 'zod';
import { StartupError } from './startup.error';

export type Environment = Record<string, string | undefined>;

const text = z.string('is required');

/** The kinds of value that a setting can have. Each message follows the setting's name. */
export const setting = {
  text,
  path: text.transform((value) => resolve(value)),
  wholeNumber: (min: number, max = Number.MAX_SAFE_INTEGER) =>
    z.coerce
      .number('must be a number')
      .int('must be a whole number')
      .min(min, `must be at least ${min}`)
      .max(max, `must be at most ${max}`),
  webAddress: (example: string) =>
    text.pipe(z.url({ protocol: /^https?$/, error: `must be an address such as ${example}` })),
};

/** A blank setting counts as unset. */
export const withoutBlanks = (source: Environment): Environment =>
  Object.fromEntries(Object.entries(source).filter(([, value]) => value?.trim()));

/** Names every bad setting in a single error, and never a value, which may be a secret. */
export function parseEnvironment<Schema extends z.ZodType<object>>(
  schema: Schema,
  environment: Environment,
  otherProblems: (string | false)[] = [],
): z.output<Schema> {
  const { data, error } = schema.safeParse(environment);
  const problems = [
    ...(error?.issues ?? []).map((issue) => `${String(issue.path[0])} ${issue.message}`),
    ...otherProblems.filter((problem) => problem !== false),
  ];
  if (!data || problems.length > 0) throw StartupError.listing(problems);
  return data;
}
