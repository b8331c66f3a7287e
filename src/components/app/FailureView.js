import { useTranslation } from 'react-i18next';
import Button from '@components/ui/Button';
import SafeFrame from '@components/ui/SafeFrame';
import Screen from '@components/ui/Screen';
import StateView from '@components/ui/StateView';

/** Fills the window when there is no navigator to show an error in. */
export default function FailureView({ title, message, onRetry }) {
  const { t } = useTranslation('common');

  return (
    <SafeFrame>
      <Screen
        width="form"
        footer={<Button label={t('retry')} icon="refresh" onPress={onRetry} />}
      >
        <StateView
          icon="alert-circle-outline"
          tone="danger"
          title={title}
          message={message}
        />
      </Screen>
    </SafeFrame>
  );
}
