import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from './useConfirm';
import { useErrorSnackbar } from './useErrorSnackbar';
import { useRuntime } from './useRuntime';
import { useSnackbar } from './useSnackbar';

/** Returns `deleteEncounter(encounter)`, which asks first. Its promise resolves to whether the encounter was deleted. */
export function useDeleteEncounter() {
  const { t } = useTranslation('encounters');
  const { audioStorage } = useRuntime();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const showError = useErrorSnackbar();

  return useCallback(
    async ({ id, patientLabel }) => {
      const isConfirmed = await confirm({
        title: t('delete.title'),
        message: t('delete.message', { patientLabel }),
        confirmLabel: t('common:delete'),
        isDestructive: true,
      });
      if (!isConfirmed) {
        return false;
      }
      try {
        await audioStorage.deleteEncounter(id);
        showSnackbar(t('delete.done'));
        return true;
      } catch (error) {
        showError(error);
        return false;
      }
    },
    [audioStorage, confirm, showError, showSnackbar, t],
  );
}
