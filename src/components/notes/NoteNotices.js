import { useTranslation } from 'react-i18next';
import Notice from '@components/ui/Notice';
import { getTranscriptVersion } from '@database/segmentRepository';
import { useDatabaseQuery } from '@hooks/useDatabaseQuery';
import { listSourceEncounterIds } from '@notes/citations';
import {
  hasLimitedChecks,
  hasMissingAudio,
  hasTranscriptChanged,
  isMachineTranslation,
} from '@notes/noteNotices';

/** The reasons to read a note with extra care. */
export default function NoteNotices({ details, onRegenerate }) {
  const { t } = useTranslation('notes');
  const { note, user, sourceEncounters, citedSegments } = details;
  const encounterIds = listSourceEncounterIds(note);
  const { data: transcriptVersion, isSuccess } = useDatabaseQuery({
    queryKey: ['transcriptVersion', encounterIds],
    tables: ['segments'],
    queryFn: database => getTranscriptVersion(database, encounterIds),
  });
  const regenerateAction = {
    label: t('regenerate.action'),
    onPress: () => onRegenerate(note.language),
  };

  return (
    <>
      {isSuccess && hasTranscriptChanged(note, transcriptVersion) && (
        <Notice
          tone="warning"
          message={t('transcriptChanged')}
          actions={note.status === 'draft' ? [regenerateAction] : []}
        />
      )}
      {hasMissingAudio(sourceEncounters) && (
        <Notice tone="warning" message={t('missingAudio.notice')} />
      )}
      {isMachineTranslation(note, user) && (
        <Notice
          tone="neutral"
          icon="translate"
          title={t('translation.title')}
          message={t('translation.message')}
        />
      )}
      {hasLimitedChecks(note, citedSegments) && (
        <Notice tone="neutral" message={t('limitedChecks')} />
      )}
    </>
  );
}
