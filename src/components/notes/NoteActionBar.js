import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '@components/ui/Button';
import { reopenNote } from '@database/noteRepository';
import { useDatabaseWrite } from '@hooks/useDatabaseWrite';
import { useFinalizeNote } from '@hooks/useFinalizeNote';
import { useNoteExport } from '@hooks/useNoteExport';
import { countUnresolvedStatements } from '@notes/unresolvedStatements';
import { spacing } from '@theme';
import ActionBarButton from './ActionBarButton';
import ReviewSheet from './ReviewSheet';
import ShareFormatSheet from './ShareFormatSheet';

export default function NoteActionBar({ details, editor, onOpenTranscript }) {
  const { t } = useTranslation('notes');
  const { copyText } = useNoteExport();
  const finalizeNote = useFinalizeNote();
  const reopenFinalNote = useDatabaseWrite(reopenNote);
  const [deferredActionName, setDeferredActionName] = useState(null);
  const [isChoosingFormat, setIsChoosingFormat] = useState(false);
  const actions = {
    copy: copyText,
    share: () => setIsChoosingFormat(true),
    finalize: finalizeNote,
  };
  const isDraft = details.note.status === 'draft';
  // Reopen does not take the position of Finalize, or a double tap would run both.
  const mainActionName = isDraft ? 'finalize' : 'share';
  const closeReview = () => setDeferredActionName(null);

  // Adding an omitted medication opens its section, which the review would cover.
  if (deferredActionName && editor.sectionIndex !== null) {
    closeReview();
  }

  const startAction = actionName =>
    editor.runAfterSave(savedDetails =>
      countUnresolvedStatements(savedDetails.note) > 0
        ? setDeferredActionName(actionName)
        : actions[actionName](savedDetails),
    );
  const handleContinue = () => {
    closeReview();
    editor.runAfterSave(actions[deferredActionName]);
  };
  const handleOpenTranscript = (encounterId, segmentId) => {
    closeReview();
    onOpenTranscript(encounterId, segmentId);
  };

  return (
    <View style={styles.bar}>
      <ActionBarButton
        icon="content-copy"
        label={t('actions.copy')}
        onPress={() => startAction('copy')}
      />
      {isDraft ? (
        <ActionBarButton
          icon="export-variant"
          label={t('actions.share')}
          onPress={() => startAction('share')}
        />
      ) : (
        <ActionBarButton
          icon="lock-open-variant-outline"
          label={t('actions.reopen')}
          onPress={() => reopenFinalNote(details.note.id)}
        />
      )}
      <Button
        label={t(`actions.${mainActionName}`)}
        onPress={() => startAction(mainActionName)}
        style={styles.mainButton}
      />
      {deferredActionName && (
        <ReviewSheet
          actionName={deferredActionName}
          details={details}
          editor={editor}
          onContinue={handleContinue}
          onClose={closeReview}
          onOpenTranscript={handleOpenTranscript}
        />
      )}
      {isChoosingFormat && (
        <ShareFormatSheet
          editor={editor}
          onClose={() => setIsChoosingFormat(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  mainButton: { flex: 1, paddingHorizontal: spacing.xs },
});
