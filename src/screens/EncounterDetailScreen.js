import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import NotesTab from '@components/notes/NotesTab';
import EncounterSummary from '@components/transcript/EncounterSummary';
import EncounterTabBar from '@components/transcript/EncounterTabBar';
import MissingRowScreen from '@components/transcript/MissingRowScreen';
import TranscriptView from '@components/transcript/TranscriptView';
import IconButton from '@components/ui/IconButton';
import Screen from '@components/ui/Screen';
import { useDeleteEncounter } from '@hooks/useDeleteEncounter';
import { useEncounter } from '@hooks/useEncounter';
import { formatDateTime } from '@utils/formatDate';
import { formatDuration } from '@utils/formatDuration';

const Tabs = createBottomTabNavigator();

export default function EncounterDetailScreen({ navigation, route }) {
  const { encounterId, tab = 'Transcript' } = route.params;
  const { t, i18n } = useTranslation('transcript');
  const deleteEncounter = useDeleteEncounter();
  const query = useEncounter(encounterId);
  const encounter = query.data;

  const handleDelete = async () => {
    if (await deleteEncounter(encounter)) {
      navigation.goBack();
    }
  };

  const renderTabBar = props => (
    <EncounterTabBar {...props} screenParams={route.params} />
  );

  if (!encounter) {
    return (
      <MissingRowScreen
        query={query}
        deletedTitle={t('encounter.deletedTitle')}
      />
    );
  }
  return (
    <Screen
      title={encounter.patientLabel}
      subtitle={[
        formatDateTime(encounter.startedAt, i18n.language),
        formatDuration(encounter.durationSec),
      ].join(' · ')}
      onBack={navigation.goBack}
      headerActions={
        <IconButton
          icon="trash-can-outline"
          color="textMuted"
          label={t('encounter.delete')}
          onPress={handleDelete}
        />
      }
      isScrollable={false}
    >
      <Tabs.Navigator
        initialRouteName={tab}
        backBehavior="none"
        screenOptions={{ headerShown: false }}
        tabBar={renderTabBar}
      >
        <Tabs.Screen name="Transcript" options={{ title: t('tab') }}>
          {() => (
            <TranscriptView
              key={encounter.id}
              encounter={encounter}
              header={<EncounterSummary encounter={encounter} />}
              highlight={route.params}
            />
          )}
        </Tabs.Screen>
        <Tabs.Screen name="Notes" options={{ title: t('notes:tab') }}>
          {() => <NotesTab encounter={encounter} />}
        </Tabs.Screen>
      </Tabs.Navigator>
    </Screen>
  );
}
