import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useConfirm } from './useConfirm';
import { useErrorSnackbar } from './useErrorSnackbar';
import { useRuntime } from './useRuntime';

/**
 * Returns the mutations `pause`, `resume` and `stop`; the last two take an encounter id. A failure
 * is shown to the user, and a success calls `onResumed(encounterId)` or `onStopped(encounterId)`.
 */
export function useRecordingActions({ onResumed, onStopped } = {}) {
  const { t } = useTranslation('recording');
  const { services, recorder } = useRuntime();
  const confirm = useConfirm();
  const onError = useErrorSnackbar();

  async function offerSystemSettings() {
    const isConfirmed = await confirm({
      title: t('permission.title'),
      message: t('permission.message'),
      confirmLabel: t('permission.openSettings'),
    });
    if (isConfirmed) {
      await services.permissions.openSettings();
    }
  }

  async function resumeRecording(encounterId) {
    // Revoking the permission kills the app, which is one way to get a paused encounter.
    if ((await services.permissions.requestRecording()) !== 'granted') {
      await offerSystemSettings();
      return;
    }
    await recorder.resume(encounterId);
    onResumed?.(encounterId);
  }

  async function stopRecording(encounterId) {
    await recorder.stop(encounterId);
    onStopped?.(encounterId);
  }

  return {
    pause: useMutation({ mutationFn: () => recorder.pause(), onError }),
    resume: useMutation({ mutationFn: resumeRecording, onError }),
    stop: useMutation({ mutationFn: stopRecording, onError }),
  };
}
