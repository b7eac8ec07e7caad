/** Where a tester opts in to an app's closed test. */
export const optInLinkFor = (packageName: string): string =>
  `https://play.google.com/apps/testing/${packageName}`;

/** Where a tester who has opted in installs or opens the app. Store search does not find it. */
export const storeLinkFor = (packageName: string): string =>
  `https://play.google.com/store/apps/details?id=${packageName}`;

export const PLAY_CONSOLE_LINK = 'https://play.google.com/console';

const GROUP_LINK = /^https:\/\/groups\.google\.com(?:\/u\/\d+)?(?:\/a\/([^/]+))?\/g\/([\w.-]+)/;

/** The Play Console asks for a group's address, where testers need its link. */
export const groupAddressFor = (groupLink: string): string | undefined => {
  const [, domain = 'googlegroups.com', name] = GROUP_LINK.exec(groupLink) ?? [];
  return name && `${name}@${domain}`;
};
