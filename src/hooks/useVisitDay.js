import { useTranslation } from 'react-i18next';
import { formatDate, getAdmissionDay } from '@utils/formatDate';

/** Returns `formatVisitDay(encounter)`: `Day 2 · Mar 3` in an admission, and `Mar 3` outside one. */
export function useVisitDay() {
  const { t, i18n } = useTranslation('common');

  return function formatVisitDay(encounter) {
    const day = getAdmissionDay(encounter);
    const date = formatDate(encounter.startedAt, i18n.language);
    return day === null ? date : `${t('admissionDay', { day })} · ${date}`;
  };
}
