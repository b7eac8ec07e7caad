import { z } from 'zod';

const CONTROL_NAMES: Record<string, string> = {
  '\0': 'a null character',
  '\b': 'a backspace character',
  '\t': 'a tab',
  '\n': 'a line break',
  '\u001b': 'an escape character',
  '\u007f': 'a delete character',
};

const CONTROL = /\p{Cc}/u;
const CONTROL_BUT_LAYOUT = /[^\P{Cc}\n\t]/u;
const LONE_SURROGATE = /\p{Cs}/u;
// U+2800, the blank Braille cell, draws nothing although Unicode calls it a symbol.
const VISIBLE = /[^\s\p{Default_Ignorable_Code_Point}\u2800]/u;

/** The form in which every text is counted and stored. */
export const cleanText = (text: string): string =>
  text
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    .normalize('NFC')
    .trim();

/** The length that limits and counters use: code points of the cleaned text. */
export const textLength = (text: string): number => Array.from(cleanText(text)).length;

export const showsSomething = (text: string): boolean => VISIBLE.test(text);

const nameControl = (character: string): string => {
  const code = character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0');
  return CONTROL_NAMES[character] ?? `a hidden control character (U+${code})`;
};

type TextRule = { max: number; multiline?: boolean };

const findFault = (text: string, { max, multiline }: TextRule): string | undefined => {
  const excess = textLength(text) - max;
  if (excess > 0) return `Too long by ${excess}. The limit is ${max} characters.`;
  const control = (multiline ? CONTROL_BUT_LAYOUT : CONTROL).exec(text)?.[0];
  if (control) return `This contains ${nameControl(control)}. Remove it.`;
  if (LONE_SURROGATE.test(text)) return 'This contains half of an emoji. Remove it.';
  return undefined;
};

/** Text that may be empty. Text that shows nothing becomes empty. */
export const plainText = (rule: TextRule, notText = 'This must be text.') =>
  z
    .string(notText)
    .overwrite((text) => (showsSomething(text) ? cleanText(text) : ''))
    .check(({ value, issues }) => {
      const message = findFault(value, rule);
      if (message) issues.push({ code: 'custom', input: value, message });
    })
    .meta({ maxLength: rule.max });

export const requiredText = (rule: TextRule & { whenEmpty: string }) =>
  plainText(rule, rule.whenEmpty)
    .min(1, { error: rule.whenEmpty, abort: true })
    .meta({ maxLength: rule.max });

/** Text that may be left out. Empty text becomes null, which clears a stored value. */
export const optionalText = (rule: TextRule) =>
  plainText(rule)
    .transform((text) => (text === '' ? null : text))
    .pipe(z.string().nullable())
    .nullish();

/** Lets a form send a blank for a field that is checked only when it is filled in. */
export const blankOr = (filled: z.ZodType<string, string>) =>
  z
    .string('This must be text.')
    .nullable()
    .transform((text) => (text !== null && showsSomething(text) ? text : null))
    .pipe(filled.nullable())
    .optional();

/** Drops the zero-width and direction marks that come along when an address is copied. */
export const dropInvisible = (text: string): string =>
  text.replace(/\p{Default_Ignorable_Code_Point}/gu, '').trim();

/** For machine-read values typed on any keyboard: full-width letters become plain ones. */
export const toPlainToken = (text: string): string => dropInvisible(text.normalize('NFKC'));
