import { describe, expect, it } from 'vitest';
import { emailField } from './addresses';
import { blankOr, optionalText, requiredText, textLength } from './text';

const name = requiredText({ max: 5, whenEmpty: 'Enter a name.' });
const note = optionalText({ max: 10, multiline: true });
const messages = (schema, value) => schema.safeParse(value).error?.issues.map((i) => i.message);

describe('text fields', () => {
  it.each([
    ['surrounding spaces', '  abc \n', 3],
    ['an emoji outside the basic plane', '😀😀', 2],
    ['a letter typed as base and accent', 'e\u0301', 1],
    ['a Windows line end', 'a\r\nb', 3],
  ])('counts %s as the clean form', (_, text, length) => {
    expect(textLength(text)).toBe(length);
  });

  it('stores the cleaned text', () => {
    expect(note.parse(' e\u0301\r\nb\t. ')).toBe('é\nb\t.');
  });

  it('takes text at the limit and says how far over it a longer one is', () => {
    expect(name.parse('😀'.repeat(5))).toBe('😀'.repeat(5));
    expect(messages(name, '😀'.repeat(7))).toEqual(['Too long by 2. The limit is 5 characters.']);
  });

  it.each(['', '   ', '\u200b\u200d', '\u3164', '\u2800', undefined, 7])(
    'finds required text %j empty',
    (value) => {
      expect(messages(name, value)).toEqual(['Enter a name.']);
    },
  );

  it('keeps the joiners that emoji and Persian need', () => {
    expect(name.parse('👩‍💻')).toBe('👩‍💻');
    expect(name.parse('می\u200cشد')).toBe('می\u200cشد');
  });

  it.each([
    ['a\0b', 'a null character'],
    ['a\nb', 'a line break'],
    ['a\u0007b', 'U+0007'],
    ['a\ud83d', 'half of an emoji'],
  ])('refuses %j and names the cause', (value, cause) => {
    expect(messages(name, value)[0]).toContain(cause);
  });

  it('turns blank optional text into null and leaves absent text absent', () => {
    expect(note.parse(' \u200b')).toBeNull();
    expect(note.parse(undefined)).toBeUndefined();
  });

  it('checks a blank-able field only when it is filled in', () => {
    expect(blankOr(emailField).parse(' ')).toBeNull();
    expect(messages(blankOr(emailField), 'nope')).toHaveLength(1);
  });
});
