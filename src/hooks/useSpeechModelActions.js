import { useTranslation } from 'react-i18next';
import { useSyncStore } from '@store/syncStore';
import { useErrorSnackbar } from './useErrorSnackbar';
import { useRuntime } from './useRuntime';
import { useSnackbar } from './useSnackbar';

/** Returns `addLanguage(language)` and `removeLanguage(language)`, which show their failures to the user. */
export function useSpeechModelActions() {
  const { t } = useTranslation('speechModels');
  const { speechModels } = useRuntime();
  const isOnline = useSyncStore(state => state.isOnline);
  const showSnackbar = useSnackbar();
  const showError = useErrorSnackbar();

  return {
    addLanguage(language) {
      // Without a manifest the language's status cannot change, so only this confirms the tap.
      const { status } = speechModels.getState().languages[language];
      if (!isOnline || status === 'unknown') {
        showSnackbar(t('willDownload'));
      }
      return speechModels.addLanguages([language]).catch(showError);
    },
    removeLanguage: language =>
      speechModels.removeLanguage(language).catch(showError),
  };
}
