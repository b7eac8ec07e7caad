import { describe, expect, it } from 'vitest';
import { emailField, phoneField, signInCodeField, signInEmailField } from './addresses';

describe('email addresses', () => {
  it('trims and lower-cases a sign-in address, and keeps its dots and tag', () => {
    expect(signInEmailField.parse(' Noor.R+play@Example.COM\n')).toBe('noor.r+play@example.com');
  });

  it('keeps the letter case of any other address', () => {
    expect(emailField.parse('\u200eNoor@GoogleMail.com ')).toBe('Noor@GoogleMail.com');
  });

  it.each(["o'neil@example.ie", 'jürgen@müller.example', '太郎@例え.テスト'])(
    'takes %s',
    (address) => {
      expect(signInEmailField.parse(address)).toBe(address);
    },
  );

  it.each([
    '',
    'noor',
    'noor@example',
    'a b@example.com',
    'a@b.co\r\nbcc:c@d.co',
    'a,b@example.com',
  ])('refuses %j', (address) => {
    expect(signInEmailField.safeParse(address).success).toBe(false);
  });
});

describe('phone numbers', () => {
  it.each(['+44 7400 123456', '0044 7400-123456', '+44 (0)7400 123.456', '+٤٤٧٤٠٠١٢٣٤٥٦'])(
    'reads %s as one number',
    (typed) => {
      expect(phoneField.parse(typed)).toBe('+447400123456');
    },
  );

  it('asks for the country code instead of guessing it', () => {
    expect(phoneField.safeParse('07400 123456').error.issues[0].message).toContain('country code');
  });
});

describe('sign-in codes', () => {
  it.each(['01234567', ' 0123 4567\n', '0123-4567', '0123–4567', '０１２３４５６７', '٠١٢٣٤٥٦٧'])(
    'reads %j as one code',
    (typed) => {
      expect(signInCodeField.parse(typed)).toBe('01234567');
    },
  );

  it.each(['0123456', '012345678', '0123456a', 1234567])('refuses %j', (typed) => {
    expect(signInCodeField.safeParse(typed).success).toBe(false);
  });
});
