import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import NoteEditor from '@components/notes/NoteEditor';
import TranscriptPane from '@components/notes/TranscriptPane';
import MissingRowScreen from '@components/transcript/MissingRowScreen';
import { useDatabaseQuery } from '@hooks/useDatabaseQuery';
import { loadNoteDetails } from '@notes/loadNoteDetails';
import { useLayout } from '@theme';

export default function NoteEditorScreen({ navigation, route }) {
  const { noteId } = route.params;
  const { t } = useTranslation('notes');
  const { isTablet } = useLayout();
  const [openSource, setOpenSource] = useState(null);
  const query = useDatabaseQuery({
    queryKey: ['noteDetails', noteId],
    tables: ['notes', 'draft_requests', 'encounters', 'segments', 'users'],
    queryFn: database => loadNoteDetails(database, noteId),
  });
  const details = query.data;

  const handleOpenTranscript = (encounterId, segmentId) =>
    isTablet
      ? setOpenSource({ encounterId, segmentId })
      : navigation.push('EncounterDetail', {
          encounterId,
          segmentId,
          tab: 'Transcript',
        });

  if (!details) {
    return <MissingRowScreen query={query} deletedTitle={t('deletedTitle')} />;
  }
  const openEncounter = details.sourceEncounters.find(
    ({ id }) => id === openSource?.encounterId,
  );

  return (
    <View style={styles.panes}>
      <NoteEditor details={details} onOpenTranscript={handleOpenTranscript} />
      {isTablet && (
        <TranscriptPane
          encounter={openEncounter ?? details.encounter}
          highlight={openSource}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
});
