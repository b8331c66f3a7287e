import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_SECTION_LENGTH } from '@constants/limits';
import { cancelDraftRequest } from '@database/draftRequestRepository';
import { editNote } from '@database/noteRepository';
import { loadNoteDetails } from '@notes/loadNoteDetails';
import { updateSection } from '@notes/sectionLines';
import { countCharacters } from '@utils/text';
import { useAutosave } from './useAutosave';
import { useDiscardConfirmation } from './useDiscardConfirmation';
import { useErrorSnackbar } from './useErrorSnackbar';
import { useRuntime } from './useRuntime';
import { useSnackbar } from './useSnackbar';

const CLOSED_FIELD = { sectionIndex: null, initialText: '' };

/** `note` must be the stored row, because the rendered one lags behind a commit. */
function buildField(note, sectionIndex) {
  return { sectionIndex, initialText: note.sections[sectionIndex].body };
}

function isSectionTooLong({ body }) {
  return countCharacters(body) > MAX_SECTION_LENGTH;
}

/** Edits one section of a note at a time, and orders every other action after the last keystroke. */
export function useNoteEditor(noteId) {
  const { t } = useTranslation('notes');
  const { database } = useRuntime();
  const showSnackbar = useSnackbar();
  const showError = useErrorSnackbar();
  const [field, setField] = useState(CLOSED_FIELD);

  function saveEdit(getEdit) {
    return database.transaction(async transaction => {
      await editNote(transaction, noteId, getEdit);
      // The clinician agreed to replace only the text from before this edit.
      await cancelDraftRequest(transaction, noteId);
    });
  }

  const autosave = useAutosave({
    maxLength: MAX_SECTION_LENGTH,
    saveText: body =>
      saveEdit(note => updateSection(note, field.sectionIndex, { body })),
    onClose: () => setField(CLOSED_FIELD),
  });
  useDiscardConfirmation(autosave.errorMessage !== null);

  /** Calls `action(noteDetails)` with the stored rows, once the open section is saved and closed. */
  const { mutate: runAfterSave } = useMutation({
    async mutationFn(action) {
      if (await autosave.finishEditing()) {
        await action(await loadNoteDetails(database, noteId));
      }
    },
    onError: showError,
  });

  function openSection(sectionIndex) {
    runAfterSave(({ note }) => setField(buildField(note, sectionIndex)));
  }

  /** Stores `getEdit(note)`, and then opens the section at `nextSectionIndex`, if any. */
  function applyEdit(getEdit, nextSectionIndex = null) {
    runAfterSave(async ({ note }) => {
      const editedNote = getEdit(note);
      if (editedNote.sections.some(isSectionTooLong)) {
        showSnackbar(t('unresolved.sectionFull'), { isError: true });
        return;
      }
      await saveEdit(getEdit);
      if (nextSectionIndex !== null) {
        setField(buildField(editedNote, nextSectionIndex));
      }
    });
  }

  return { ...autosave, ...field, openSection, applyEdit, runAfterSave };
}
