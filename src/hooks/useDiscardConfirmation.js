import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConfirm } from './useConfirm';

/** Returns `confirmDiscard()`, whose promise resolves to true when the user gives up unsaved input. */
export function useConfirmDiscard() {
  const { t } = useTranslation('common');
  const confirm = useConfirm();

  return () =>
    confirm({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      isDestructive: true,
    });
}

/** While `hasUnsavedInput`, asks before the screen closes by its Back button, Android Back or a swipe. */
export function useDiscardConfirmation(hasUnsavedInput) {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (await confirmDiscard()) {
      navigation.dispatch(data.action);
    }
  });
}
