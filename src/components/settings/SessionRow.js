import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '@components/ui/Button';
import ListRow from '@components/ui/ListRow';
import { useConfirm } from '@hooks/useConfirm';
import { useErrorSnackbar } from '@hooks/useErrorSnackbar';
import { useRuntime } from '@hooks/useRuntime';
import { useSnackbar } from '@hooks/useSnackbar';
import { spacing } from '@theme';
import { formatDateTime } from '@utils/formatDate';

export default function SessionRow({ session, onRevoked }) {
  const { t, i18n } = useTranslation('settings');
  const { api } = useRuntime();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const showError = useErrorSnackbar();
  const deviceName = session.deviceName || t('devices.unnamed');

  const revocation = useMutation({
    mutationFn: () => api.sessions.revokeSession(session.id),
    onSuccess() {
      showSnackbar(t('devices.revoked'));
      return onRevoked();
    },
    onError: showError,
  });

  const handleRevoke = async () => {
    const isConfirmed = await confirm({
      title: t('devices.revokeTitle', { deviceName }),
      message: t('devices.revokeMessage'),
      confirmLabel: t('devices.revoke'),
      isDestructive: true,
    });
    if (isConfirmed) {
      revocation.mutate();
    }
  };

  if (session.current) {
    return (
      <ListRow
        icon="cellphone-check"
        tone="success"
        label={deviceName}
        description={t('devices.current')}
      />
    );
  }
  return (
    <ListRow
      icon="tablet-cellphone"
      label={deviceName}
      description={t('devices.lastSeen', {
        time: formatDateTime(session.lastSeenAt, i18n.language),
      })}
    >
      <Button
        variant="dangerSecondary"
        size="compact"
        label={t('devices.revoke')}
        accessibilityHint={deviceName}
        isLoading={revocation.isPending}
        onPress={handleRevoke}
        style={styles.revoke}
      />
    </ListRow>
  );
}

const styles = StyleSheet.create({
  revoke: { alignSelf: 'flex-start', maxWidth: '100%', marginTop: spacing.sm },
});
