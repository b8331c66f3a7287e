import { formatDate, formatTime, getAdmissionDay } from '@utils/formatDate';

// With no offset, the text is parsed in the local time zone.
const parseLocalTime = text => new Date(text).getTime();
const NOW_MS = parseLocalTime('2026-06-01T12:00');

test.each([
  ['en', '2:05 PM'],
  ['es', '14:05'],
])('formatTime in %s returns %s', (language, expectedText) => {
  const timeMs = parseLocalTime('2026-03-05T14:05');

  expect(formatTime(timeMs, language)).toBe(expectedText);
});

test.each([
  ['2026-03-05T14:05', 'en', 'Mar 5'],
  ['2026-03-05T14:05', 'es', '5 mar'],
  ['2025-12-31T23:59', 'en', 'Dec 31, 2025'],
  ['2025-12-31T23:59', 'es', '31 dic 2025'],
])('formatDate of %s in %s returns %s', (time, language, expectedText) => {
  expect(formatDate(parseLocalTime(time), language, NOW_MS)).toBe(expectedText);
});

describe('getAdmissionDay', () => {
  test.each([
    ['2026-03-05T00:05', '2026-03-05T23:55', 1],
    ['2026-03-05T23:55', '2026-03-06T00:05', 2],
    ['2026-03-07T23:30', '2026-03-09T00:10', 3],
    ['2025-12-30T09:00', '2026-01-02T08:00', 4],
  ])('from %s to %s is day %i', (admissionStart, start, expectedDay) => {
    const encounter = {
      admissionStartedAt: parseLocalTime(admissionStart),
      startedAt: parseLocalTime(start),
    };

    expect(getAdmissionDay(encounter)).toBe(expectedDay);
  });

  test('returns null outside an admission', () => {
    const encounter = { admissionStartedAt: null, startedAt: NOW_MS };

    expect(getAdmissionDay(encounter)).toBeNull();
  });
});
