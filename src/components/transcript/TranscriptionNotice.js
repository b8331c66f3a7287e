import { useTranslation } from 'react-i18next';
import SpeechModelNotice from '@components/speechModels/SpeechModelNotice';
import Notice from '@components/ui/Notice';
import { listPendingChunkLanguages } from '@database/audioChunkRepository';
import { useDatabaseQuery } from '@hooks/useDatabaseQuery';
import { useSpeechModelStore } from '@store/speechModelStore';
import { getBaseLanguage } from '@utils/languageTags';

/** Says whether an encounter's audio is being transcribed or waits for a speech model. */
export default function TranscriptionNotice({ encounterId }) {
  const { t } = useTranslation('transcript');
  const speechModels = useSpeechModelStore(state => state.languages);
  const { data: languages = [] } = useDatabaseQuery({
    queryKey: ['pendingChunkLanguages', encounterId],
    tables: ['audio_chunks'],
    queryFn: database => listPendingChunkLanguages(database, encounterId),
  });
  const hasSpeechModels = languages.every(
    language => speechModels[getBaseLanguage(language)]?.status === 'installed',
  );

  if (hasSpeechModels) {
    return (
      <Notice
        icon="waveform"
        title={t('status.transcribingTitle')}
        message={t('status.transcribingMessage')}
      />
    );
  }
  return (
    <SpeechModelNotice
      languages={languages}
      title={t('status.speechModelTitle')}
      message={t('status.speechModelMessage')}
    />
  );
}
