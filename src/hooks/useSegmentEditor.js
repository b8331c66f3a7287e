import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_SEGMENT_LENGTH } from '@constants/limits';
import {
  addTypedSegment,
  deleteSegment,
  listSegmentsByIds,
  updateSegment,
} from '@database/segmentRepository';
import { useSessionStore } from '@store/sessionStore';
import { normalizeText } from '@utils/text';
import { useAutosave } from './useAutosave';
import { useConfirm } from './useConfirm';
import { useErrorSnackbar } from './useErrorSnackbar';
import { useRuntime } from './useRuntime';

/**
 * Edits `segment`. Without one, the first keystroke adds a typed segment to
 * `encounterId`, and `onClose` receives its id.
 */
export function useSegmentEditor({ encounterId, segment, onClose }) {
  const { t } = useTranslation('transcript');
  const { database } = useRuntime();
  const confirm = useConfirm();
  const showError = useErrorSnackbar();
  const language = useSessionStore(state => state.user?.outputLanguage);
  const [speaker, setSpeaker] = useState(segment?.speaker);
  const segmentIdRef = useRef(segment?.id ?? null);

  function saveText(typedText) {
    // Emptying the field restores the original, because deleting a segment needs confirmation.
    const text = normalizeText(typedText) || segment?.text;

    return database.transaction(async transaction => {
      const id = segmentIdRef.current;
      // Another device can delete the segment during the edit.
      const [storedSegment] = await listSegmentsByIds(transaction, [id]);
      if (!text) {
        await deleteSegment(transaction, id);
      } else if (storedSegment) {
        await updateSegment(transaction, id, { text });
      } else {
        const addedSegment = await addTypedSegment(transaction, encounterId, {
          text,
          language,
        });
        segmentIdRef.current = addedSegment.id;
      }
    });
  }

  const autosave = useAutosave({
    maxLength: MAX_SEGMENT_LENGTH,
    saveText,
    onClose: () => onClose(segmentIdRef.current),
  });

  const { mutate: changeSpeaker } = useMutation({
    async mutationFn(nextSpeaker) {
      await updateSegment(database, segmentIdRef.current, {
        speaker: nextSpeaker,
      });
      setSpeaker(nextSpeaker);
    },
    onError: showError,
  });

  const { mutate: confirmDelete } = useMutation({
    async mutationFn() {
      const isConfirmed = await confirm({
        title: t('editor.deleteTitle'),
        message: t('editor.deleteMessage'),
        confirmLabel: t('common:delete'),
        isDestructive: true,
      });
      if (isConfirmed) {
        await deleteSegment(database, segmentIdRef.current);
        onClose();
      }
    },
    onError: showError,
  });

  return { ...autosave, speaker, changeSpeaker, confirmDelete };
}
