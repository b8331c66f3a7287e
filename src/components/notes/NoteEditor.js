import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import IconButton from '@components/ui/IconButton';
import Screen from '@components/ui/Screen';
import { useIsKeyboardVisible } from '@hooks/useIsKeyboardVisible';
import { useNoteEditor } from '@hooks/useNoteEditor';
import { useRegenerateNote } from '@hooks/useRegenerateNote';
import { getNoteTitle } from '@notes/noteTypes';
import NoteActionBar from './NoteActionBar';
import NoteContent from './NoteContent';

/** `details` is a result of `loadNoteDetails`. */
export default function NoteEditor({ details, onOpenTranscript }) {
  const { t, i18n } = useTranslation('notes');
  const navigation = useNavigation();
  const isKeyboardVisible = useIsKeyboardVisible();
  const regenerateNote = useRegenerateNote();
  const { note, encounter } = details;
  const editor = useNoteEditor(note.id);

  const handleRegenerate = language =>
    editor.runAfterSave(savedDetails =>
      regenerateNote(savedDetails.note, language),
    );

  // On a small phone, the field and its error need all the space above the keyboard.
  const isTyping = isKeyboardVisible && editor.sectionIndex !== null;
  const footer = !isTyping && (
    <NoteActionBar
      details={details}
      editor={editor}
      onOpenTranscript={onOpenTranscript}
    />
  );

  return (
    <Screen
      title={getNoteTitle(note.type, i18n.language)}
      subtitle={encounter.patientLabel}
      onBack={navigation.goBack}
      headerActions={
        note.status === 'draft' && (
          <IconButton
            icon="autorenew"
            label={t('regenerate.action')}
            onPress={() => handleRegenerate(note.language)}
          />
        )
      }
      isScrollable={false}
      footer={footer}
    >
      <NoteContent
        details={details}
        editor={editor}
        onRegenerate={handleRegenerate}
        onOpenTranscript={onOpenTranscript}
      />
    </Screen>
  );
}
