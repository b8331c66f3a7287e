import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import Button from '@components/ui/Button';
import Text from '@components/ui/Text';
import { useCountdown } from '@hooks/useCountdown';
import { useErrorSnackbar } from '@hooks/useErrorSnackbar';
import { useRuntime } from '@hooks/useRuntime';
import { useSnackbar } from '@hooks/useSnackbar';

const RESEND_DELAY_SEC = 30;

export default function ResendCodeButton({ email, onResend }) {
  const { t } = useTranslation('auth');
  const { api } = useRuntime();
  const showSnackbar = useSnackbar();
  const showError = useErrorSnackbar();
  const { remainingSec, restartCountdown } = useCountdown(RESEND_DELAY_SEC);

  const codeRequest = useMutation({
    mutationFn: () => api.auth.requestCode(email),
    onSuccess() {
      restartCountdown();
      showSnackbar(t('code.resent'));
      onResend();
    },
    onError: showError,
  });

  if (remainingSec > 0) {
    return (
      <Text variant="smallStrong" color="textMuted">
        {t('code.resendIn', { remainingSec })}
      </Text>
    );
  }
  return (
    <Button
      variant="secondary"
      size="compact"
      label={t('code.resend')}
      isLoading={codeRequest.isPending}
      onPress={() => codeRequest.mutate()}
    />
  );
}
