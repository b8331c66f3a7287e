import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '@components/ui/Button';
import ErrorView from '@components/ui/ErrorView';
import LoadingView from '@components/ui/LoadingView';
import { useTranscriptRows } from '@hooks/useTranscriptRows';
import { spacing, useColumnStyle } from '@theme';
import SegmentSheet from './SegmentSheet';
import TranscriptList from './TranscriptList';
import TypedDetailsSheet from './TypedDetailsSheet';

/** The editable transcript of `encounter`. `header` scrolls with it. Each new `highlight`, a `{segmentId}`, scrolls to that segment. */
export default function TranscriptView({ encounter, header, highlight }) {
  const { t } = useTranslation('transcript');
  const columnStyle = useColumnStyle();
  const isFocused = useIsFocused();
  const [editedSegment, setEditedSegment] = useState(null);
  const [isAddingDetails, setIsAddingDetails] = useState(false);
  const [hasReachedEnd, setHasReachedEnd] = useState(false);
  const [addition, setAddition] = useState(null);
  const {
    data: rows,
    error,
    refetch,
  } = useTranscriptRows(encounter.id, {
    needsAllRows: hasReachedEnd || Boolean(highlight?.segmentId || addition),
    // Each keystroke commits, and would otherwise reload thousands of segments.
    isEnabled: isFocused && !editedSegment && !isAddingDetails,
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
        onEndReached={() => setHasReachedEnd(true)}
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
