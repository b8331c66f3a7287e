import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Card from '@components/ui/Card';
import Notice from '@components/ui/Notice';
import Text from '@components/ui/Text';
import { retryDraftRequest } from '@database/draftRequestRepository';
import { useErrorMessage } from '@hooks/useErrorMessage';
import { useRequestDraft } from '@hooks/useRequestDraft';
import { useRuntime } from '@hooks/useRuntime';
import { getNoteState } from '@notes/noteState';
import { useSessionStore } from '@store/sessionStore';
import { useSyncStore } from '@store/syncStore';
import { spacing } from '@theme';
import DraftFailureNotice from './DraftFailureNotice';
import NoteButton from './NoteButton';

/** Opens the note of `entry`, or requests it and calls `onQueued()`. */
export default function NoteCard({ encounterId, entry, onQueued }) {
  const { t } = useTranslation('notes');
  const navigation = useNavigation();
  const { database } = useRuntime();
  const getErrorMessage = useErrorMessage();
  const requestDraft = useRequestDraft();
  const isOnline = useSyncStore(state => state.isOnline);
  const language = useSessionStore(state => state.user?.outputLanguage);
  const { noteType, note, draftRequest } = entry;

  const {
    mutate: startDrafting,
    error,
    reset: clearError,
  } = useMutation({
    async mutationFn() {
      if (draftRequest) {
        await retryDraftRequest(database, draftRequest.noteId);
        return true;
      }
      return requestDraft({ encounterId, type: noteType.type, language });
    },
    onSuccess: isQueued => isQueued && onQueued(),
  });
  // The clinician may have lengthened the transcript on the other tab.
  useFocusEffect(clearError);

  const handlePress = () =>
    note
      ? navigation.navigate('NoteEditor', { noteId: note.id })
      : startDrafting();

  return (
    <Card style={styles.card}>
      <NoteButton
        noteType={noteType}
        hasNote={Boolean(note)}
        onPress={handlePress}
        {...getNoteState({ ...entry, isOnline })}
      />
      {error && (
        <Notice
          tone="danger"
          message={getErrorMessage(error)}
          style={styles.notice}
        >
          {error.code === 'transcript_too_short' && (
            <Text variant="small">{t('tooShortHint')}</Text>
          )}
        </Notice>
      )}
      {draftRequest?.status === 'failed' && (
        <DraftFailureNotice
          draftRequest={draftRequest}
          onRetry={() => startDrafting()}
          style={styles.notice}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  notice: { margin: spacing.sm, marginTop: 0 },
});
