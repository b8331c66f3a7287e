import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import ListRow from '@components/ui/ListRow';
import { useRuntime } from '@hooks/useRuntime';
import { LOCK_TIMEOUT_MINUTES } from '@utils/lockTimeout';

export default function AppLockRow() {
  const { t } = useTranslation('settings');
  const { appState, biometrics } = useRuntime().services;
  const { data: isAvailable, refetch } = useQuery({
    queryKey: ['isLockAvailable'],
    queryFn: () => biometrics.isAvailable(),
  });

  // The user sets a passcode in the system's settings and then returns.
  useEffect(() => appState.subscribe(() => refetch()), [appState, refetch]);

  if (isAvailable === false) {
    return (
      <ListRow
        icon="lock-open-alert-outline"
        tone="warning"
        label={t('lock.label')}
        description={t('lock.unavailable')}
      />
    );
  }
  return (
    <ListRow
      icon="lock-outline"
      label={t('lock.label')}
      description={
        isAvailable && t('lock.enabled', { minutes: LOCK_TIMEOUT_MINUTES })
      }
    />
  );
}
