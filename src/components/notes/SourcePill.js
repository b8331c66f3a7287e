import { useTranslation } from 'react-i18next';
import StatusPill from '@components/ui/StatusPill';
import { getAdmissionDay } from '@utils/formatDate';
import { formatClock } from '@utils/formatDuration';

/** Names `source` by its day in a note of several encounters, and otherwise by its time. */
export default function SourcePill({ source, spansEncounters }) {
  const { t } = useTranslation('transcript');

  function getLabel({ segment, encounter }) {
    const day = getAdmissionDay(encounter);
    if (spansEncounters && day !== null) {
      return t('common:admissionDay', { day });
    }
    return segment.source === 'typed'
      ? t('segment.typed')
      : formatClock(segment.startMs);
  }

  return (
    <StatusPill tone="info" icon="format-quote-open" label={getLabel(source)} />
  );
}
