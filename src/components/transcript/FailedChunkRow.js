import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Notice from '@components/ui/Notice';
import { useErrorSnackbar } from '@hooks/useErrorSnackbar';
import { useRuntime } from '@hooks/useRuntime';
import { spacing } from '@theme';
import { formatClock } from '@utils/formatDuration';

export default function FailedChunkRow({ encounterId, chunk }) {
  const { t } = useTranslation('transcript');
  const { transcriptionQueue } = useRuntime();
  const showError = useErrorSnackbar();

  const handleRetry = () =>
    transcriptionQueue.retryFailedChunks(encounterId).catch(showError);

  return (
    <Notice
      tone="warning"
      title={t('failedRange', {
        start: formatClock(chunk.startMs),
        end: formatClock(chunk.endMs),
      })}
      actions={[{ label: t('common:retry'), onPress: handleRetry }]}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: spacing.sm },
});
