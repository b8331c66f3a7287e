import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import ListGroup from '@components/ui/ListGroup';
import ListRow from '@components/ui/ListRow';
import Notice from '@components/ui/Notice';
import { useConfirm } from '@hooks/useConfirm';
import { useErrorMessage } from '@hooks/useErrorMessage';
import { useRuntime } from '@hooks/useRuntime';
import { useSignOut } from '@hooks/useSignOut';
import { useSessionStore } from '@store/sessionStore';
import { useTheme } from '@theme';

export default function AccountGroup() {
  const { t } = useTranslation('settings');
  const { colors } = useTheme();
  const { account } = useRuntime();
  const email = useSessionStore(state => state.user.email);
  const confirm = useConfirm();
  const getErrorMessage = useErrorMessage();
  const signOut = useSignOut();
  const deletion = useMutation({ mutationFn: () => account.deleteAccount() });

  const handleDelete = async () => {
    const isConfirmed = await confirm({
      title: t('deleteAccount.title'),
      message: t('deleteAccount.message'),
      confirmLabel: t('deleteAccount.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate();
    }
  };

  return (
    <>
      <ListGroup
        title={t('group.account')}
        footnote={t('signedInAs', { email })}
      >
        <ListRow
          icon="logout"
          tone="danger"
          label={t('signOut.action')}
          disabled={deletion.isPending}
          onPress={signOut}
        />
        <ListRow
          icon="account-remove-outline"
          tone="danger"
          label={t('deleteAccount.action')}
          disabled={deletion.isPending}
          trailing={
            deletion.isPending && <ActivityIndicator color={colors.danger} />
          }
          onPress={handleDelete}
        />
      </ListGroup>
      {deletion.isError && (
        <Notice
          tone="danger"
          title={t('deleteAccount.failed')}
          message={getErrorMessage(deletion.error)}
        />
      )}
    </>
  );
}
