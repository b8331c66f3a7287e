import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '@hooks/useErrorMessage';
import StateView from './StateView';

export default function ErrorView({ error, onRetry }) {
  const { t } = useTranslation('common');
  const getErrorMessage = useErrorMessage();

  return (
    <StateView
      icon="alert-circle-outline"
      tone="danger"
      title={t('loadFailed')}
      message={getErrorMessage(error)}
      action={{ label: t('retry'), icon: 'refresh', onPress: () => onRetry() }}
    />
  );
}
