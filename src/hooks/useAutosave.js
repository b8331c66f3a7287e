import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { countCharacters } from '@utils/text';
import { useConfirmDiscard } from './useDiscardConfirmation';

/**
 * Calls `saveText(text)` on every keystroke. There is no debounce, so an
 * unmount, backgrounding or a kill has nothing to flush.
 */
export function useAutosave({ maxLength, saveText, onClose }) {
  const { t } = useTranslation('transcript');
  const confirmDiscard = useConfirmDiscard();
  const [errorMessage, setErrorMessage] = useState(null);
  const lastAttemptRef = useRef(null);

  /** Resolves to an error message, or to null when `text` is saved. */
  async function attemptSave(text) {
    const excessCount = countCharacters(text) - maxLength;
    if (excessCount > 0) {
      return t('autosave.tooLong', { count: excessCount, maxLength });
    }
    try {
      await saveText(text);
      return null;
    } catch {
      return t('autosave.failed');
    }
  }

  /** Resolves to whether `text` is saved. */
  async function changeText(text) {
    const attempt = { text, result: attemptSave(text) };
    lastAttemptRef.current = attempt;
    const message = await attempt.result;
    if (lastAttemptRef.current === attempt) {
      setErrorMessage(message);
    }
    return message === null;
  }

  /** Retries a failed save, and asks before discarding unsaved text. Resolves to whether the text is saved. */
  async function finishEditing() {
    const attempt = lastAttemptRef.current;
    const hasFailed = Boolean(await attempt?.result);
    const isSaved = !hasFailed || (await changeText(attempt.text));
    if (isSaved || (await confirmDiscard())) {
      lastAttemptRef.current = null;
      setErrorMessage(null);
      onClose();
    }
    return isSaved;
  }

  return { errorMessage, changeText, finishEditing };
}
