import { useTranslation } from 'react-i18next';
import FailureView from './FailureView';
import LogoCover from './LogoCover';

export default function LaunchView({ error, onRetry }) {
  const { t } = useTranslation('common');

  if (!error) {
    return <LogoCover />;
  }
  return (
    <FailureView
      title={t('launchFailure.title')}
      message={t([`errors:${error.code}`, 'launchFailure.message'])}
      onRetry={onRetry}
    />
  );
}
