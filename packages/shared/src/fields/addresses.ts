import { parseDigits, parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { z } from 'zod';
import { MAX_LENGTH, SIGN_IN_CODE_DIGITS } from '../limits';
import { toPlainToken } from './text';

const EMAIL_HELP = 'Enter an email address, like name@example.com.';
const PHONE_HELP = 'Enter the number with its country code, like +44 7400 123456.';
const CODE_HELP = `Enter the ${SIGN_IN_CODE_DIGITS}-digit code.`;

// Any script is welcome; what could end an address in a mail header or a CSV line is not.
const EMAIL =
  /^[^\s\p{C}@,;:<>()[\]\\".]+(\.[^\s\p{C}@,;:<>()[\]\\".]+)*@([\p{L}\p{M}\p{N}-]+\.)+[\p{L}\p{M}\p{N}-]{2,}$/u;

/** An email address with its letter case kept. */
export const emailField = z
  .string(EMAIL_HELP)
  .overwrite(toPlainToken)
  .max(MAX_LENGTH.email, { error: 'This address is too long.', abort: true })
  .refine((address) => EMAIL.test(address), EMAIL_HELP);

export const signInEmailField = emailField.toLowerCase();

/** A number as people type it, stored in E.164 form. */
export const phoneField = z
  .string(PHONE_HELP)
  .max(50, { error: PHONE_HELP, abort: true })
  .overwrite((typed) => {
    const phone = parsePhoneNumberFromString(toPlainToken(typed).replace(/^\(?00/, '+'));
    return phone?.isPossible() ? phone.number : '';
  })
  .min(1, PHONE_HELP);

export const signInCodeField = z
  .string(CODE_HELP)
  .overwrite((typed) => toPlainToken(typed).replace(/[\s\p{Pd}]/gu, ''))
  .refine((code) => code.length === SIGN_IN_CODE_DIGITS, { error: CODE_HELP, abort: true })
  .overwrite(parseDigits)
  .length(SIGN_IN_CODE_DIGITS, CODE_HELP);
