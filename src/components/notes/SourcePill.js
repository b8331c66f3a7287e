import { useTranslation } from 'react-i18next';
import StatusPill from '@components/ui/StatusPill';
import { getAdmissionDay } from '@utils/formatDate';
import { formatClock } from '@utils/formatDuration';

/** Names `source` by its day in a note of several encounters, and otherwise by its time. Without one, it reads as deleted. */
export default function SourcePill({ source, spansEncounters }) {
  const { t } = useTranslation('notes');

  function getLabel({ segment, encounter }) {
    const day = getAdmissionDay(encounter);
    if (spansEncounters && day !== null) {
      return t('common:admissionDay', { day });
    }
    return segment.source === 'typed'
      ? t('transcript:segment.typed')
      : formatClock(segment.startMs);
  }

  return source ? (
    <StatusPill tone="info" icon="format-quote-open" label={getLabel(source)} />
  ) : (
    <StatusPill
      tone="warning"
      icon="link-off"
      label={t('sources.deletedTag')}
    />
  );
}
