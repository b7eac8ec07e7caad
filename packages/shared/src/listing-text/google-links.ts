// Every repeat in these patterns is bounded or anchored, so reading stays linear in the text.

// The lookbehind refuses the host as the tail of another host, or as a path on one.
const GOOGLE_HOST =
  /(?<![a-z\d@]|[a-z][.-]|\w\/)(?:www\.)?(play|groups)\.google\.com(?::443)?(?:\/u\/\d{1,2})?(?=\/)/gi;

const LONGEST_PATH = 1000;

/** What follows each mention of a Google host. Callers match its start, which finds the link's end. */
export const pathsOn = (host: 'play' | 'groups', text: string): string[] =>
  Array.from(text.matchAll(GOOGLE_HOST))
    .filter((match) => match[1]?.toLowerCase() === host)
    .map((match) => match.index + match[0].length)
    .map((start) => text.slice(start, start + LONGEST_PATH));

/** A name that ran to the end of a link, less the sentence's own marks. Nothing if it was cut short. */
export const wholeName = (name: string | undefined): string[] =>
  name === undefined || name.includes('...') ? [] : [name.replace(/--.*|[.-]{1,2}$/, '')];
