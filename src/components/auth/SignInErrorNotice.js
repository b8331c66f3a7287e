import { useTranslation } from 'react-i18next';
import Notice from '@components/ui/Notice';
import { useErrorMessage } from '@hooks/useErrorMessage';
import { useSyncStore } from '@store/syncStore';

const UNREACHABLE_ERROR_CODES = ['network', 'timeout', 'invalid_response'];

/** Shows `error`, or that the server cannot be reached. Renders nothing when online with no `error`. */
export default function SignInErrorNotice({ error }) {
  const { t } = useTranslation('auth');
  const getErrorMessage = useErrorMessage();
  const isOnline = useSyncStore(state => state.isOnline);
  const isUnreachable = error
    ? UNREACHABLE_ERROR_CODES.includes(error.code)
    : !isOnline;

  if (isUnreachable) {
    return (
      <Notice
        tone="warning"
        icon="cloud-off-outline"
        title={t('unreachable.title')}
        message={t('unreachable.message')}
      />
    );
  }
  return error ? (
    <Notice tone="danger" message={getErrorMessage(error)} />
  ) : null;
}
