import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import ConnectionBanner from '@components/app/ConnectionBanner';
import EncounterFilters from '@components/encounters/EncounterFilters';
import EncounterList from '@components/encounters/EncounterList';
import EncounterMenu from '@components/encounters/EncounterMenu';
import NoEncountersView from '@components/encounters/NoEncountersView';
import RestoreNotice from '@components/encounters/RestoreNotice';
import SpeechModelNotice from '@components/speechModels/SpeechModelNotice';
import Button from '@components/ui/Button';
import IconButton from '@components/ui/IconButton';
import Screen from '@components/ui/Screen';
import { useDeleteEncounter } from '@hooks/useDeleteEncounter';
import { useEncounterPages } from '@hooks/useEncounterPages';
import { useRecordingStore } from '@store/recordingStore';
import { useSessionStore } from '@store/sessionStore';

const NO_FILTERS = { setting: null, searchText: '' };

export default function EncountersScreen({ navigation }) {
  const { t } = useTranslation('encounters');
  const spokenLanguages = useSessionStore(state => state.user.spokenLanguages);
  const recordingEncounterId = useRecordingStore(state => state.encounterId);
  const [filters, setFilters] = useState(NO_FILTERS);
  const [menuEncounter, setMenuEncounter] = useState(null);
  const query = useEncounterPages(filters);
  const deleteEncounter = useDeleteEncounter();

  const encounters = query.data ?? [];
  const isFiltered = filters.setting !== null || filters.searchText !== '';
  const hasFilterControls =
    encounters.length > 0 || isFiltered || query.isPlaceholderData;

  const openEncounter = useCallback(
    ({ id }) =>
      navigation.navigate(
        id === recordingEncounterId ? 'Recording' : 'EncounterDetail',
        { encounterId: id },
      ),
    [navigation, recordingEncounterId],
  );
  const recordNextVisit = ({ id }) =>
    navigation.navigate('NewEncounter', { previousEncounterId: id });
  const loadNextPage = () => query.hasNextPage && query.fetchNextPage();

  return (
    <Screen
      title={t('title')}
      isScrollable={false}
      headerActions={
        <IconButton
          icon="cog-outline"
          label={t('settings:title')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
      footer={
        <Button
          icon="microphone"
          label={t('newEncounter')}
          onPress={() => navigation.navigate('NewEncounter')}
        />
      }
    >
      <EncounterList
        encounters={encounters}
        header={
          <>
            <ConnectionBanner />
            <RestoreNotice />
            <SpeechModelNotice languages={spokenLanguages} />
            {hasFilterControls && (
              <EncounterFilters filters={filters} onChange={setFilters} />
            )}
          </>
        }
        emptyView={
          <NoEncountersView
            query={query}
            isFiltered={isFiltered}
            onClearFilters={() => setFilters(NO_FILTERS)}
          />
        }
        onEndReached={loadNextPage}
        onOpen={openEncounter}
        onOpenMenu={setMenuEncounter}
        onDelete={deleteEncounter}
      />
      {menuEncounter && (
        <EncounterMenu
          encounter={menuEncounter}
          onRecordNextVisit={recordNextVisit}
          onDelete={deleteEncounter}
          onClose={() => setMenuEncounter(null)}
        />
      )}
    </Screen>
  );
}
