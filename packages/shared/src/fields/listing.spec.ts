import { describe, expect, it } from 'vitest';
import { httpsLinkField, packageNameField } from './listing';

describe('package names', () => {
  it('keeps letter case and drops what a paste brings along', () => {
    expect(packageNameField.parse(' com.Example.\u200bmy_app2\n')).toBe('com.Example.my_app2');
  });

  it.each(['myapp', 'com..app', 'com.1app', 'com.my-app', 'com.app.', `a.${'b'.repeat(254)}`])(
    'refuses %s',
    (name) => {
      expect(packageNameField.safeParse(name).success).toBe(false);
    },
  );
});

describe('links', () => {
  const link = httpsLinkField('Enter a link.');

  it('stores a link as parsed, so that a look-alike host shows what it is', () => {
    expect(link.parse(' HTTPS://Play.Google.com/apps/testing/a.B')).toBe(
      'https://play.google.com/apps/testing/a.B',
    );
    expect(link.parse('https://plаy.google.com/')).toBe('https://xn--ply-7cd.google.com/');
  });

  it.each([
    '',
    'http://example.com',
    'javascript:alert(1)',
    'example.com',
    'https://',
    'https://example.com/a b',
    `https://example.com/${'é'.repeat(400)}`,
  ])('refuses %s', (value) => {
    expect(link.safeParse(value).success).toBe(false);
  });
});
