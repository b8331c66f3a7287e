import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import ListGroup from '@components/ui/ListGroup';
import Notice from '@components/ui/Notice';
import Text from '@components/ui/Text';
import { useRuntime } from '@hooks/useRuntime';
import { useSpeechModelStore } from '@store/speechModelStore';
import { useSyncStore } from '@store/syncStore';
import { getLanguageName } from '@utils/languageTags';
import SpeechModelRow from './SpeechModelRow';

function renderRow([language, model]) {
  return <SpeechModelRow key={language} language={language} model={model} />;
}

const isOffered = ([, model]) => model.status !== 'unavailable';

export default function SpeechModelList() {
  const { t, i18n } = useTranslation('speechModels');
  const { speechModels } = useRuntime();
  const isOnline = useSyncStore(state => state.isOnline);
  const modelsByLanguage = useSpeechModelStore(state => state.languages);

  useEffect(() => {
    speechModels.refreshManifest();
  }, [speechModels]);

  const entries = Object.entries(modelsByLanguage);
  const offeredEntries = entries.filter(isOffered);
  const unavailableNames = entries
    .filter(entry => !isOffered(entry))
    .map(([language]) => getLanguageName(language, i18n.language));

  return (
    <>
      <Text color="textMuted">{t('introduction')}</Text>
      {!isOnline && (
        <Notice
          tone="warning"
          icon="cloud-off-outline"
          message={t('offline')}
        />
      )}
      {offeredEntries.length > 0 && (
        <ListGroup>{offeredEntries.map(renderRow)}</ListGroup>
      )}
      {unavailableNames.length > 0 && (
        <Notice
          tone="neutral"
          title={t('status.unavailable')}
          message={t('unavailableHint', {
            languages: unavailableNames.join(', '),
          })}
        />
      )}
    </>
  );
}
