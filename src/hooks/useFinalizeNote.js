import { useTranslation } from 'react-i18next';
import { countUntranscribedChunks } from '@database/audioChunkRepository';
import { cancelDraftRequest } from '@database/draftRequestRepository';
import { finalizeNote } from '@database/noteRepository';
import { useConfirm } from './useConfirm';
import { useRuntime } from './useRuntime';
import { useSnackbar } from './useSnackbar';

/** Returns a function that finalizes the note of a `loadNoteDetails` result and auto-deletes its audio. */
export function useFinalizeNote() {
  const { t } = useTranslation('notes');
  const { database, audioStorage } = useRuntime();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();

  const confirmUntranscribedDeletion = () =>
    confirm({
      title: t('untranscribedAudio.title'),
      message: t('untranscribedAudio.message'),
      confirmLabel: t('untranscribedAudio.confirm'),
      cancelLabel: t('untranscribedAudio.cancel'),
      isDestructive: true,
    });

  async function deleteAudio(encounterId) {
    await audioStorage.deleteAudio(encounterId, {
      includeUntranscribed: false,
    });
    const chunkCount = await countUntranscribedChunks(database, encounterId);
    if (chunkCount > 0 && (await confirmUntranscribedDeletion())) {
      await audioStorage.deleteAudio(encounterId, {
        includeUntranscribed: true,
      });
    }
  }

  return async ({ note, user }) => {
    await database.transaction(async transaction => {
      await finalizeNote(transaction, note.id);
      await cancelDraftRequest(transaction, note.id);
    });
    showSnackbar(t('finalized'));
    if (user.autoDeleteAudio) {
      await deleteAudio(note.encounterId);
    }
  };
}
