import { formatClock, formatDuration } from '@utils/formatDuration';

test.each([
  [0, '0:00'],
  [59999, '0:59'],
  [754000, '12:34'],
  [3723000, '1:02:03'],
])('formatClock(%i) returns %s', (elapsedMs, expectedText) => {
  expect(formatClock(elapsedMs)).toBe(expectedText);
});

test.each([
  [0, '0 s'],
  [59, '59 s'],
  [60, '1 min'],
  [3599, '1 h'],
  [3900, '1 h 5 min'],
])('formatDuration(%i) returns %s', (durationSec, expectedText) => {
  expect(formatDuration(durationSec)).toBe(expectedText);
});
