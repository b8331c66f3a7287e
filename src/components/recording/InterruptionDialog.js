import { useTranslation } from 'react-i18next';
import Dialog from '@components/ui/Dialog';
import { useEncounter } from '@hooks/useEncounter';
import { useRecordingActions } from '@hooks/useRecordingActions';

/** Offers Resume or Stop. `kind` is `interrupted` after the microphone was taken, or `recovered` after a kill. */
export default function InterruptionDialog({
  kind,
  encounterId,
  onResumed,
  onStopped,
  onClose,
}) {
  const { t } = useTranslation('recording');
  const { data: encounter } = useEncounter(encounterId);
  const { resume, stop } = useRecordingActions({
    onResumed() {
      onClose();
      onResumed(encounterId);
    },
    onStopped() {
      onClose();
      onStopped?.(encounterId);
    },
  });
  const disabled = resume.isPending || stop.isPending;

  if (!encounter) {
    return null;
  }
  return (
    <Dialog
      title={t(`notices.${kind}.title`)}
      message={t(`notices.${kind}.message`, {
        patientLabel: encounter.patientLabel,
      })}
      onDismiss={onClose}
      actions={[
        {
          label: t('resume'),
          icon: 'microphone',
          disabled,
          onPress: () => resume.mutate(encounterId),
        },
        {
          label: t('stop'),
          icon: 'stop',
          variant: 'dangerSecondary',
          disabled,
          onPress: () => stop.mutate(encounterId),
        },
        { label: t('notices.later'), variant: 'plain', onPress: onClose },
      ]}
    />
  );
}
