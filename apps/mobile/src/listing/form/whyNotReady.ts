import { FIELD_NAMES, type FieldName, listingFormSchema, type TypedValues } from './values';

export const FIELD_WORDS: Record<FieldName, string> = {
  name: 'app name',
  packageName: 'package name',
  testLink: 'test link',
  admission: 'way in',
  groupLink: 'group link',
  category: 'category',
  description: 'description',
  needs: 'testers’ needs',
  instructions: 'things to try',
};

/** "package name, test link and group link". */
export const nameFields = (names: FieldName[]): string =>
  names
    .map((name) => FIELD_WORDS[name])
    .join(', ')
    .replace(/, (?!.*, )/, ' and ');

/** The sentence under a disabled Save button, or nothing once the form can be saved. */
export const whyNotReady = (values: TypedValues): string | undefined => {
  const issues = listingFormSchema.safeParse(values).error?.issues ?? [];
  const faulty = FIELD_NAMES.filter((name) => issues.some(({ path }) => path[0] === name));
  const wrong = faulty.filter((name) => values[name]);
  if (wrong.length > 0) return `Correct the ${nameFields(wrong)} to save.`;
  return faulty.length > 0 ? `Add the ${nameFields(faulty)}.` : undefined;
};
