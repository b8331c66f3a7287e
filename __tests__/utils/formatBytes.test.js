import { formatBytes } from '@utils/formatBytes';

test.each([
  [0, 'en', '0 MB'],
  [136.4e6, 'en', '136 MB'],
  [999.6e6, 'en', '1 GB'],
  [1.24e9, 'en', '1.2 GB'],
  [1.24e9, 'es', '1,2 GB'],
])('formatBytes(%i, %s) returns %s', (byteCount, language, expectedText) => {
  expect(formatBytes(byteCount, language)).toBe(expectedText);
});
