import { httpsLinkField } from '@turnabout/shared';

// On Android `URL` is Expo's own parser, and the form has to agree with the server's.

const link = httpsLinkField('Enter a link.');

it.each([
  [' HTTPS://Play.Google.com/apps/testing/a.B', 'https://play.google.com/apps/testing/a.B'],
  ['https://play.google.com:443/store?id=a.b#top', 'https://play.google.com/store?id=a.b#top'],
  ['https://example.com/é', 'https://example.com/%C3%A9'],
])('takes %s', (typed, sent) => {
  expect(link.parse(typed)).toBe(sent);
});

it.each(['http://example.com', 'javascript:alert(1)', 'example.com', 'https://', 'https://a:b'])(
  'refuses %s',
  (typed) => {
    expect(link.safeParse(typed).success).toBe(false);
  },
);
