import { useTranslation } from 'react-i18next';
import ListRow from '@components/ui/ListRow';
import { useVisitDay } from '@hooks/useVisitDay';
import { formatTime } from '@utils/formatDate';
import { formatDuration } from '@utils/formatDuration';

/** An encounter in a `ListGroup`. The current one is marked and is not a button. */
export default function VisitRow({ encounter, isCurrent = false, onPress }) {
  const { t, i18n } = useTranslation('transcript');
  const formatVisitDay = useVisitDay();
  const descriptionParts = [
    formatTime(encounter.startedAt, i18n.language),
    encounter.status === 'ready'
      ? formatDuration(encounter.durationSec)
      : t(`encounters:status.${encounter.status}`),
    isCurrent && t('admission.current'),
  ];

  return (
    <ListRow
      icon={isCurrent ? 'calendar-check' : 'calendar-blank-outline'}
      tone={isCurrent ? 'info' : 'neutral'}
      label={formatVisitDay(encounter)}
      description={descriptionParts.filter(Boolean).join(' · ')}
      hasChevron={!isCurrent}
      onPress={isCurrent ? undefined : onPress}
    />
  );
}
