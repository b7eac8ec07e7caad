import { dropInvisible } from '../fields/text';
import { findGroups } from './find-groups';
import { findPackages } from './find-packages';
import { pathsOn } from './google-links';
import { optInLinkFor } from './play-links';

export type ListingTextProblem =
  'several_apps' | 'internal_test_link' | 'console_link' | 'nothing_found';

export type ListingText = {
  packageName?: string;
  testLink?: string;
  groupLink?: string;
  problem?: ListingTextProblem;
};

/** Undoes what Markdown, HTML, redirects and East Asian keyboards do to a link. */
const unwrapLinks = (text: string): string =>
  dropInvisible(text)
    .replace(/[\uff01-\uff5e]{5,}|…/g, (typed) => typed.normalize('NFKC'))
    .replace(/(?<![\w\\./=-])(_{1,2})([^\n]{1,1000}?)\1(?![\w@]|[.-]\w)/g, ' $2 ')
    .replace(/\\(?=[_./&#!=+-])/g, '')
    .replace(/&amp;|&#0?38;/gi, '&')
    .replace(/%[2-7][\da-f]/gi, decodeURIComponent)
    .replace(/(?:https?|market):\/\//gi, ' $&');

const wrongKindOfLink = (text: string): ListingTextProblem | undefined => {
  const paths = pathsOn('play', text);
  if (paths.some((path) => /^\/apps\/(?:internaltest|test)\//i.test(path))) {
    return 'internal_test_link';
  }
  if (paths.some((path) => /^\/(?:console|apps\/publish)\b/i.test(path))) return 'console_link';
  return undefined;
};

/**
 * Finds an app's package name, opt-in link and Google Group in whatever its developer pasted:
 * a link, a Gradle file or a whole recruiting post. It never chooses between two candidates.
 */
export const readListingText = (pasted: string): ListingText => {
  const text = unwrapLinks(pasted);
  const [packageName, otherPackage] = findPackages(text);
  const [groupLink, otherGroup] = findGroups(text);
  const group = groupLink && !otherGroup ? { groupLink } : undefined;

  if (otherPackage) return { ...group, problem: 'several_apps' };
  if (packageName) return { packageName, testLink: optInLinkFor(packageName), ...group };

  const problem = wrongKindOfLink(text);
  if (problem) return { ...group, problem };
  return group ?? { problem: 'nothing_found' };
};
