import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import RecordingLayout from '@components/recording/RecordingLayout';
import MissingRowScreen from '@components/transcript/MissingRowScreen';
import { useEncounter } from '@hooks/useEncounter';
import { usePartialResultsWhileVisible } from '@hooks/usePartialResultsWhileVisible';
import { isResumable } from '@recording/recordingTransitions';

export default function RecordingScreen({ navigation, route }) {
  const { t } = useTranslation('transcript');
  const { encounterId } = route.params;
  const query = useEncounter(encounterId);
  const encounter = query.data;
  usePartialResultsWhileVisible();

  // Stop, the 3-hour limit and a full disk all leave the screen this way.
  const hasEnded = Boolean(encounter) && !isResumable(encounter);
  useEffect(() => {
    if (hasEnded) {
      navigation.popTo('EncounterDetail', { encounterId, tab: 'Notes' });
    }
  }, [encounterId, hasEnded, navigation]);

  if (!encounter) {
    return (
      <MissingRowScreen
        query={query}
        deletedTitle={t('encounter.deletedTitle')}
      />
    );
  }
  return <RecordingLayout encounter={encounter} onBack={navigation.goBack} />;
}
