import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { NOTE_TYPES } from '@api/generated/noteTypes';
import AdmissionVisits from '@components/admission/AdmissionVisits';
import EncounterSummary from '@components/transcript/EncounterSummary';
import ErrorView from '@components/ui/ErrorView';
import LoadingView from '@components/ui/LoadingView';
import {
  listDraftRequests,
  listSourceEncounters,
} from '@database/draftRequestRepository';
import { listNotes } from '@database/noteRepository';
import { useDatabaseQuery } from '@hooks/useDatabaseQuery';
import { spacing, useColumnStyle } from '@theme';
import NoteCard from './NoteCard';

async function listNoteEntries(database, encounterId) {
  const draftRequests = await listDraftRequests(database, encounterId);
  const notes = await listNotes(database, encounterId);

  return Promise.all(
    NOTE_TYPES.map(async noteType => ({
      noteType,
      note: notes.find(({ type }) => type === noteType.type),
      draftRequest: draftRequests.find(({ type }) => type === noteType.type),
      sourceEncounters: await listSourceEncounters(
        database,
        encounterId,
        noteType.type,
      ),
    })),
  );
}

/** Returns `openOnArrival(type)`, which opens that note when it arrives, unless the tab loses focus first. */
function useOpenOnArrival(entries) {
  const navigation = useNavigation();
  const [awaitedType, setAwaitedType] = useState(null);
  const entry = entries?.find(({ noteType }) => noteType.type === awaitedType);
  const noteId = entry?.note?.id;

  useFocusEffect(useCallback(() => () => setAwaitedType(null), []));
  useEffect(() => {
    if (noteId && navigation.isFocused()) {
      navigation.navigate('NoteEditor', { noteId });
    }
  }, [navigation, noteId]);

  return setAwaitedType;
}

export default function NotesTab({ encounter }) {
  const columnStyle = useColumnStyle();
  const {
    data: entries,
    error,
    refetch,
  } = useDatabaseQuery({
    queryKey: ['noteEntries', encounter.id],
    tables: ['notes', 'draft_requests', 'encounters'],
    queryFn: database => listNoteEntries(database, encounter.id),
  });
  const openOnArrival = useOpenOnArrival(entries);

  if (!entries) {
    return error ? (
      <ErrorView error={error} onRetry={refetch} />
    ) : (
      <LoadingView />
    );
  }
  return (
    <ScrollView contentContainerStyle={[columnStyle, styles.content]}>
      <EncounterSummary encounter={encounter} />
      {entries.map(entry => (
        <NoteCard
          key={entry.noteType.type}
          encounterId={encounter.id}
          entry={entry}
          onQueued={() => !entry.note && openOnArrival(entry.noteType.type)}
        />
      ))}
      {encounter.setting === 'hospital' && (
        <AdmissionVisits encounter={encounter} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xxl,
  },
});
