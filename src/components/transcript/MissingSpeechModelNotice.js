import { useTranslation } from 'react-i18next';
import SpeechModelNotice from '@components/speechModels/SpeechModelNotice';
import { listPendingChunkLanguages } from '@database/audioChunkRepository';
import { useDatabaseQuery } from '@hooks/useDatabaseQuery';

/** Renders nothing unless audio of `encounterId` waits for a speech model. */
export default function MissingSpeechModelNotice({ encounterId }) {
  const { t } = useTranslation('transcript');
  const { data: languages = [] } = useDatabaseQuery({
    queryKey: ['pendingChunkLanguages', encounterId],
    tables: ['audio_chunks'],
    queryFn: database => listPendingChunkLanguages(database, encounterId),
  });

  return (
    <SpeechModelNotice
      languages={languages}
      title={t('status.speechModelTitle')}
      message={t('status.speechModelMessage')}
    />
  );
}
