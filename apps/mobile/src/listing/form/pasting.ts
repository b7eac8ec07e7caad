import {
  httpsLinkField,
  type ListingText,
  packageNameField,
  readListingText,
} from '@turnabout/shared';

const PASTED_FIELDS = ['packageName', 'testLink', 'groupLink'] as const;
export type PastedField = (typeof PASTED_FIELDS)[number];

export type Offer = { field: PastedField; typed: string; pasted: string };

const anyLink = httpsLinkField('');
const hasFinds = (found: ListingText) => PASTED_FIELDS.some((field) => found[field]);

/** What one change put into a text, and whether it took anything out. */
const describeChange = (before: string, after: string) => {
  const shared = Math.min(before.length, after.length);
  let start = 0;
  while (start < shared && before[start] === after[start]) start += 1;
  let end = 0;
  while (start + end < shared && before.at(-1 - end) === after.at(-1 - end)) end += 1;
  return { added: after.slice(start, after.length - end), replaces: start + end < before.length };
};

/** A package name in its own field, or a link to a site of the developer's, needs no reading. */
const standsAsItIs = (field: PastedField, text: string): boolean => {
  if (field === 'packageName') return packageNameField.safeParse(text).success;
  const link = anyLink.safeParse(text).data;
  return link !== undefined && !new URL(link).hostname.endsWith('.google.com');
};

/**
 * A phone reports no paste, only new text, so several letters at once count as one. Gives what was
 * found and what is left of the field's own text, or nothing for ordinary typing.
 */
export const readFieldChange = (field: PastedField, before: string, after: string) => {
  const { added, replaces } = describeChange(before, after);
  if (added.length < 2 || standsAsItIs(field, after)) return undefined;

  const inAdded = replaces ? {} : readListingText(added);
  if (hasFinds(inAdded)) return { found: inAdded, remaining: before };
  const found = readListingText(after);
  if (hasFinds(found)) return { found, remaining: '' };

  // The link field has its own warning for a wrong kind of link.
  const isWorthSaying =
    found.problem === 'several_apps' || (found.problem !== 'nothing_found' && field !== 'testLink');
  return isWorthSaying ? { found, remaining: after } : undefined;
};

/** Sorts what was found into what fills a blank, and what would replace something typed. */
export const planPaste = (
  current: Record<PastedField, string>,
  found: ListingText,
  pastedInto?: PastedField,
) => {
  const offers = PASTED_FIELDS.flatMap((field): Offer[] => {
    const [typed, pasted] = [current[field].trim(), found[field]];
    return pasted && pasted !== typed ? [{ field, typed, pasted }] : [];
  });
  // Links that belong to another package wait for the answer about that package.
  const isOtherApp = offers.some(({ field, typed }) => field === 'packageName' && typed);
  const needsAsking = ({ field, typed }: Offer) =>
    typed !== '' || (isOtherApp && field !== pastedInto);
  return {
    fills: offers.filter((offer) => !needsAsking(offer)),
    questions: offers.filter(needsAsking),
  };
};
