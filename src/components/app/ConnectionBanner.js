import { useTranslation } from 'react-i18next';
import Notice from '@components/ui/Notice';
import { useRuntime } from '@hooks/useRuntime';
import { useSyncStore } from '@store/syncStore';

export default function ConnectionBanner() {
  const { t } = useTranslation('common');
  const { services } = useRuntime();
  const isOnline = useSyncStore(state => state.isOnline);

  if (isOnline) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="cloud-off-outline"
      title={t(`offline.${services.deviceInfo.getDeviceKind()}`)}
    />
  );
}
