import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';

const dateFormats = {
  en: { locale: enUS, patternWithoutYear: 'MMM d' },
  es: { locale: es, patternWithoutYear: 'd MMM' },
};

/** Returns the local time of day: `2:05 PM` in `en`, `14:05` in `es`. */
export function formatTime(timeMs, language) {
  return format(timeMs, 'p', { locale: dateFormats[language].locale });
}

/** Returns the local date, such as `Mar 5`, with the year when it is not that of `nowMs`. */
export function formatDate(timeMs, language, nowMs = Date.now()) {
  const { locale, patternWithoutYear } = dateFormats[language];
  const pattern = isSameYear(timeMs, nowMs) ? patternWithoutYear : 'PP';
  return format(timeMs, pattern, { locale });
}

export function formatDateTime(timeMs, language, nowMs = Date.now()) {
  return `${formatDate(timeMs, language, nowMs)}, ${formatTime(timeMs, language)}`;
}

/** Returns the local calendar day of an encounter within its admission, from 1, or null outside an admission. */
export function getAdmissionDay({ startedAt, admissionStartedAt }) {
  return typeof admissionStartedAt === 'number'
    ? differenceInCalendarDays(startedAt, admissionStartedAt) + 1
    : null;
}
