import { useTranslation } from 'react-i18next';
import Notice from '@components/ui/Notice';
import { listFailedChunks } from '@database/audioChunkRepository';
import { useDatabaseQuery } from '@hooks/useDatabaseQuery';

export default function MissingAudioNotice({ encounterId }) {
  const { t } = useTranslation('transcript');
  const { data: chunks } = useDatabaseQuery({
    queryKey: ['failedChunks', encounterId],
    tables: ['audio_chunks'],
    queryFn: database => listFailedChunks(database, encounterId),
  });

  return (
    <Notice
      tone="warning"
      title={t('status.missingTitle')}
      message={
        chunks?.length === 0
          ? t('status.missingElsewhere')
          : t('status.missingHere')
      }
    />
  );
}
