import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '@components/ui/Button';
import ErrorView from '@components/ui/ErrorView';
import LoadingView from '@components/ui/LoadingView';
import { listFailedChunks } from '@database/audioChunkRepository';
import { listSegments } from '@database/segmentRepository';
import { useDatabaseQuery } from '@hooks/useDatabaseQuery';
import { spacing, useColumnStyle } from '@theme';
import SegmentSheet from './SegmentSheet';
import TranscriptList from './TranscriptList';
import TypedDetailsSheet from './TypedDetailsSheet';

async function listTranscriptRows(database, encounterId) {
  const chunks = await listFailedChunks(database, encounterId);
  return [
    ...chunks.map(chunk => ({ ...chunk, isFailedChunk: true })),
    ...(await listSegments(database, encounterId)),
  ].sort((first, second) => first.startMs - second.startMs);
}

/** The editable transcript of `encounter`. `header` scrolls with it. Each new `highlight`, a `{segmentId}`, scrolls to that segment. */
export default function TranscriptView({ encounter, header, highlight }) {
  const { t } = useTranslation('transcript');
  const columnStyle = useColumnStyle();
  const isFocused = useIsFocused();
  const [editedSegment, setEditedSegment] = useState(null);
  const [isAddingDetails, setIsAddingDetails] = useState(false);
  const [addition, setAddition] = useState(null);
  const {
    data: rows,
    error,
    refetch,
  } = useDatabaseQuery({
    queryKey: ['transcriptRows', encounter.id],
    tables: ['segments', 'audio_chunks'],
    queryFn: database => listTranscriptRows(database, encounter.id),
    // Each keystroke commits, and would otherwise reload thousands of segments.
    enabled: isFocused && !editedSegment && !isAddingDetails,
  });

  const handleCloseDetails = segmentId => {
    setIsAddingDetails(false);
    setAddition({ segmentId });
  };

  if (!rows) {
    return error ? (
      <ErrorView error={error} onRetry={refetch} />
    ) : (
      <LoadingView />
    );
  }
  return (
    <>
      <TranscriptList
        encounter={encounter}
        rows={rows}
        header={header}
        highlight={highlight}
        addition={addition}
        onPressSegment={setEditedSegment}
      />
      <View style={[columnStyle, styles.footer]}>
        <Button
          variant="secondary"
          size="compact"
          icon="keyboard-outline"
          label={t('addDetails')}
          onPress={() => setIsAddingDetails(true)}
        />
      </View>
      {editedSegment && (
        <SegmentSheet
          segment={editedSegment}
          onClose={() => setEditedSegment(null)}
        />
      )}
      {isAddingDetails && (
        <TypedDetailsSheet
          encounterId={encounter.id}
          onClose={handleCloseDetails}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  footer: { paddingVertical: spacing.sm },
});
