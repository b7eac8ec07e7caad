import { codeAfterEdit, findCode } from '@/auth/codeText';

it.each([
  '12345678',
  ' 1234 5678\n',
  '1234-5678',
  '1234 – 5678',
  '１２３４５６７８',
  '١٢٣٤٥٦٧٨',
  '\u200e1234\u00a05678',
  'Your code is 1234 5678. It works for 10 minutes.',
])('finds the code in %j', (text) => {
  expect(findCode(text)).toBe('12345678');
});

it.each(['', '1234567', '+44 7400 123456'])('finds no code in %j', (text) => {
  expect(findCode(text)).toBeUndefined();
});

it.each([
  ['adds a digit', '12', '123', '123'],
  ['removes a digit', '123', '12', '12'],
  ['ignores a letter', '12', '12a', '12'],
  ['ignores a ninth digit', '12345678', '123456789', '12345678'],
  ['lets a pasted code replace what was typed', '99', '991234 5678', '12345678'],
])('%s', (_, before, text, after) => {
  expect(codeAfterEdit(before, text)).toBe(after);
});
