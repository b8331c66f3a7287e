import { useTranslation } from 'react-i18next';
import { getLanguageName } from '@utils/languageTags';
import { useConfirm } from './useConfirm';
import { useRequestDraft } from './useRequestDraft';

/** Returns `regenerateNote(note, language)`, which asks before requesting a replacement. */
export function useRegenerateNote() {
  const { t, i18n } = useTranslation('notes');
  const confirm = useConfirm();
  const requestDraft = useRequestDraft();

  return async function regenerateNote(
    { encounterId, type, updatedAt },
    language,
  ) {
    const isConfirmed = await confirm({
      title: t('regenerate.title'),
      message: t('regenerate.message', {
        language: getLanguageName(language, i18n.language),
      }),
      confirmLabel: t('regenerate.action'),
    });
    if (isConfirmed) {
      await requestDraft({
        encounterId,
        type,
        language,
        baseUpdatedAt: updatedAt,
      });
    }
  };
}
