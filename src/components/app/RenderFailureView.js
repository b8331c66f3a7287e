import { useTranslation } from 'react-i18next';
import { useRecordingStore } from '@store/recordingStore';
import FailureView from './FailureView';

export default function RenderFailureView({ onRetry }) {
  const { t } = useTranslation('common');
  const isRecording = useRecordingStore(state => state.status === 'recording');

  return (
    <FailureView
      title={t('renderFailure.title')}
      message={
        isRecording
          ? t('renderFailure.recordingMessage')
          : t('renderFailure.message')
      }
      onRetry={onRetry}
    />
  );
}
