import { useTranslation } from 'react-i18next';
import Notice from '@components/ui/Notice';
import { useRecordingActions } from '@hooks/useRecordingActions';

/** Explains what prevents or limits a new recording. */
export default function ReadinessNotices({
  isDenied,
  storage,
  otherEncounterId,
}) {
  const { t } = useTranslation('recording');
  const { stop } = useRecordingActions();

  return (
    <>
      {otherEncounterId && (
        <Notice
          tone="warning"
          message={t('errors:already_recording')}
          actions={[
            {
              label: t('form.stopOtherRecording'),
              disabled: stop.isPending,
              onPress: () => stop.mutate(otherEncounterId),
            },
          ]}
        />
      )}
      {isDenied && (
        <Notice
          tone="danger"
          icon="microphone-off"
          title={t('permission.title')}
          message={t('permission.message')}
        />
      )}
      {(storage === 'low' || storage === 'insufficient') && (
        <Notice
          tone={storage === 'low' ? 'warning' : 'danger'}
          title={t(`storage.${storage}.title`)}
          message={t(`storage.${storage}.message`)}
        />
      )}
    </>
  );
}
