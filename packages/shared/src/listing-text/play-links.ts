/** Where a tester opts in to an app's closed test. */
export const optInLinkFor = (packageName: string): string =>
  `https://play.google.com/apps/testing/${packageName}`;

/** Where a tester who has opted in installs or opens the app. Store search does not find it. */
export const storeLinkFor = (packageName: string): string =>
  `https://play.google.com/store/apps/details?id=${packageName}`;
