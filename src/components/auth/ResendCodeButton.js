import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import Button from '@components/ui/Button';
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

  return (
    <Button
      variant="plain"
      size="compact"
      label={
        remainingSec > 0
          ? t('code.resendIn', { remainingSec })
          : t('code.resend')
      }
      disabled={remainingSec > 0}
      isLoading={codeRequest.isPending}
      onPress={() => codeRequest.mutate()}
    />
  );
}
