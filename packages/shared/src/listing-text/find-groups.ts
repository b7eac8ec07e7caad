import { pathsOn, wholeName } from './google-links';

/** Today's `/g/name`, the older forum forms, and either under a Workspace domain. */
const GROUP_PATH =
  /^(\/a\/[a-z\d.-]{1,100})?\/(?:g|group|d\/forum|forum\S{0,100}?#!(?:forum|aboutgroup))\/([a-z\d][\w.-]{0,99})/i;

const GROUP_ADDRESS =
  /(?<![a-z\d+]|[a-z\d][_.-])([a-z\d][\w.-]{0,99})(?:\+[a-z]{1,20})?@googlegroups\.com(?!\.?[a-z\d-])/gi;

const groupLinks = (name: string | undefined, workspace = '') =>
  wholeName(name).map((whole) => `https://groups.google.com${workspace}/g/${whole}`.toLowerCase());

/** The distinct Google Groups that the text names, by link or by address. */
export const findGroups = (text: string): string[] => {
  const linked = pathsOn('groups', text).flatMap((path) => {
    const match = GROUP_PATH.exec(path);
    return groupLinks(match?.[2], match?.[1]);
  });
  const addressed = Array.from(text.matchAll(GROUP_ADDRESS)).flatMap(([, name]) =>
    groupLinks(name),
  );
  return [...new Set([...linked, ...addressed])];
};
