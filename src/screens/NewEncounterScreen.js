import { useTranslation } from 'react-i18next';
import NewEncounterForm from '@components/recording/NewEncounterForm';
import MissingRowScreen from '@components/transcript/MissingRowScreen';
import { useEncounter } from '@hooks/useEncounter';

export default function NewEncounterScreen({ route }) {
  const { t } = useTranslation('transcript');
  const previousEncounterId = route.params?.previousEncounterId ?? null;
  const query = useEncounter(previousEncounterId);

  if (previousEncounterId && !query.data) {
    return (
      <MissingRowScreen
        query={query}
        deletedTitle={t('encounter.deletedTitle')}
      />
    );
  }
  return <NewEncounterForm previousEncounter={query.data} />;
}
