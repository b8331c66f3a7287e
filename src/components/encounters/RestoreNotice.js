import { useTranslation } from 'react-i18next';
import Notice from '@components/ui/Notice';
import { useSyncStore } from '@store/syncStore';

export default function RestoreNotice() {
  const { t } = useTranslation('encounters');
  const { isRestoring, restoredEncounterCount } = useSyncStore();

  if (!isRestoring) {
    return null;
  }
  return (
    <Notice
      icon="cloud-download-outline"
      title={t('restore.title')}
      message={t('restore.progress', { count: restoredEncounterCount })}
    />
  );
}
