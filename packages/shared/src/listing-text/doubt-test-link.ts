import { pathsOn } from './google-links';
import { readListingText } from './read-listing-text';

export type TestLinkDoubt =
  'console_link' | 'internal_test_link' | 'other_package' | 'store_link' | 'group_link';

/** Why a valid link is probably not this package's opt-in link. A link elsewhere raises no doubt. */
export const doubtTestLink = (link: string, packageName?: string): TestLinkDoubt | undefined => {
  const found = readListingText(link);
  if (found.problem === 'console_link' || found.problem === 'internal_test_link') {
    return found.problem;
  }
  if (!found.packageName) return found.groupLink ? 'group_link' : undefined;
  if (packageName && found.packageName !== packageName) return 'other_package';
  return pathsOn('play', link)[0]?.startsWith('/store/') ? 'store_link' : undefined;
};
