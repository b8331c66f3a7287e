import { parseSignInCode } from '@utils/signInCode';

test.each([
  '123456',
  '123 456',
  ' 123-456\n',
  '1 2 3 4 5 6',
  '１２３４５６',
  'Within 10 minutes, enter 123456.',
])('reads 123456 from the pasted text %j', pastedText => {
  expect(parseSignInCode(pastedText, '')).toBe('123456');
});

test('a pasted code replaces the digits typed before it', () => {
  expect(parseSignInCode('98123 456', '98')).toBe('123456');
});

test('an autofilled code that starts with the typed digits is kept whole', () => {
  expect(parseSignInCode('123456', '12')).toBe('123456');
});

test.each([
  ['a digit', '123', '123'],
  ['a letter', '12a', '12'],
  ['a backspace', '1', '1'],
])('handles %s typed after 12', (_, inputText, expectedCode) => {
  expect(parseSignInCode(inputText, '12')).toBe(expectedCode);
});
