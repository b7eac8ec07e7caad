import { z } from 'zod';
import { MAX_LENGTH } from '../limits';
import { dropInvisible, toPlainToken } from './text';

const PACKAGE_NAME = /^[a-zA-Z]\w*(\.[a-zA-Z]\w*)+$/;
const LINK_TOO_LONG = `A link can have at most ${MAX_LENGTH.link} characters.`;

export const packageNameField = z
  .string('Enter the package name.')
  .overwrite(toPlainToken)
  .min(1, { error: 'Enter the package name.', abort: true })
  .max(MAX_LENGTH.packageName, {
    error: `A package name can have at most ${MAX_LENGTH.packageName} characters.`,
    abort: true,
  })
  .regex(PACKAGE_NAME, 'Use two or more parts joined by dots, like com.example.myapp.');

/** An https link, stored as the URL parser writes it, so that its real host is what people see. */
export const httpsLinkField = (whenEmpty: string) =>
  z
    .string(whenEmpty)
    .overwrite(dropInvisible)
    .min(1, { error: whenEmpty, abort: true })
    .max(MAX_LENGTH.link, { error: LINK_TOO_LONG, abort: true })
    .refine((link) => !/[\s\p{C}]/u.test(link), 'A link cannot contain spaces or line breaks.')
    .pipe(z.url({ protocol: /^https$/, error: 'Enter a whole link that starts with https://.' }))
    .transform((link) => new URL(link).href)
    .pipe(z.string().max(MAX_LENGTH.link, LINK_TOO_LONG));
