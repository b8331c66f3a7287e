import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useConfirm } from './useConfirm';
import { useErrorSnackbar } from './useErrorSnackbar';
import { useRuntime } from './useRuntime';

/** Returns `signOut()`, which asks first and warns when the wipe would lose unsynced work. */
export function useSignOut() {
  const { t } = useTranslation('settings');
  const { account } = useRuntime();
  const confirm = useConfirm();
  const showError = useErrorSnackbar();

  const getDialogText = unsyncedCount =>
    unsyncedCount > 0
      ? {
          title: t('signOut.unsyncedTitle'),
          message: t('signOut.unsyncedMessage', { count: unsyncedCount }),
          confirmLabel: t('signOut.unsyncedConfirm'),
        }
      : {
          title: t('signOut.title'),
          message: t('signOut.message'),
          confirmLabel: t('signOut.action'),
        };

  const { mutate } = useMutation({
    async mutationFn() {
      const dialogText = getDialogText(await account.countUnsyncedItems());
      if (await confirm({ ...dialogText, isDestructive: true })) {
        await account.signOut();
      }
    },
    onError: showError,
  });

  return () => mutate();
}
