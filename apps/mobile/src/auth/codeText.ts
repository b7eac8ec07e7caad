import { SIGN_IN_CODE_DIGITS, signInCodeField, toPlainToken } from '@turnabout/shared';

const DIGIT = /\p{Nd}/gu;
const RUN_OF_DIGITS = /\p{Nd}(?:[ \p{Pd}]{0,3}\p{Nd})*/gu;

/** The code in whatever was copied: itself, with spaces or a dash, or the whole message. */
export const findCode = (text: string): string | undefined =>
  toPlainToken(text)
    .match(RUN_OF_DIGITS)
    ?.map((run) => signInCodeField.safeParse(run).data)
    .find((code) => code !== undefined);

/** What the field holds after an edit. A pasted code replaces the digits that were there. */
export const codeAfterEdit = (before: string, text: string): string => {
  const added = text.startsWith(before) ? text.slice(before.length) : text;
  return findCode(added) ?? (text.match(DIGIT) ?? []).slice(0, SIGN_IN_CODE_DIGITS).join('');
};
