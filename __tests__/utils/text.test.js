import { countCharacters, normalizeText, splitText } from '@utils/text';

test('countCharacters counts an emoji as one code point', () => {
  expect(countCharacters('a😀')).toBe(2);
});

test.each([
  ['trims', ' \u00a0JD\n', 'JD'],
  ['composes accents', 'Jose\u0301', 'Jos\u00e9'],
  ['removes NUL', 'J\0D', 'JD'],
  ['removes lone surrogates and keeps pairs', '\ude00😀\ud83d', '😀'],
  ['keeps the character before a lone surrogate', 'a\ude00\ude00b', 'ab'],
])('normalizeText %s', (name, text, expectedText) => {
  expect(normalizeText(text)).toBe(expectedText);
});

test.each([
  ['one two', 7, ['one two']],
  ['one two three', 7, ['one two', 'three']],
  ['😀😀😀', 2, ['😀😀', '😀']],
])('splitText splits %j at %i into %j', (text, maxLength, expectedParts) => {
  expect(splitText(text, maxLength)).toEqual(expectedParts);
});
