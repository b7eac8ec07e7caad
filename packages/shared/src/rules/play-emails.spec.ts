import { expect, it } from 'vitest';
import { playEmailCsv, playEmailList, sortPlayEmails } from './play-emails';

const FORMULAS = ['=1+1@example.com', '+cmd|x!a@example.com', '-2@example.com'];
const SHARED = [
  ...FORMULAS,
  'ada@gmail.com',
  'ada@googlemail.com',
  'a+b@gmail.com',
  'ada@gmail.com',
];

it('writes an address a line, with no heading, comma or byte-order mark', () => {
  expect(playEmailCsv(SHARED)).toBe('ada@gmail.com\nada@googlemail.com\na+b@gmail.com\n');
});

it('joins a pasted list with commas', () => {
  expect(playEmailList(SHARED)).toBe('ada@gmail.com, ada@googlemail.com, a+b@gmail.com');
});

it('names the addresses that a spreadsheet would run', () => {
  expect(sortPlayEmails(SHARED).heldBack).toEqual(FORMULAS);
});
