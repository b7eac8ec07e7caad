import type { PartnerTester } from '@turnabout/shared';
import { isolated } from '../partnerships/wording';

const MAX_NAME_COUNT = 4;

/** "Ada", "Ada and Bo" or "Ada, Bo, Cy and 2 more". */
export const formatNames = (testers: PartnerTester[]): string => {
  const names = testers.map(({ displayName }) => isolated(displayName));
  if (names.length > MAX_NAME_COUNT)
    names.splice(MAX_NAME_COUNT - 1, Infinity, `${names.length - MAX_NAME_COUNT + 1} more`);
  const last = names.pop() ?? '';
  return names.length > 0 ? `${names.join(', ')} and ${last}` : last;
};
