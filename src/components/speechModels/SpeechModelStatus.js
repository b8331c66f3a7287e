import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import ProgressBar from '@components/ui/ProgressBar';
import Text from '@components/ui/Text';
import { spacing } from '@theme';
import { formatBytes } from '@utils/formatBytes';

/** Describes `model`, an entry of the speech model store, with a progress bar while it downloads. */
export default function SpeechModelStatus({ languageName, model }) {
  const { t, i18n } = useTranslation('speechModels');
  const { status, errorCode, sizeBytes, downloadedBytes } = model;

  return (
    <>
      <Text
        variant="small"
        color={status === 'failed' ? 'warning' : 'textMuted'}
      >
        {t(`status.${status}`, {
          context: errorCode,
          size: formatBytes(sizeBytes, i18n.language),
          downloadedSize: formatBytes(downloadedBytes, i18n.language),
        })}
      </Text>
      {status === 'downloading' && (
        <ProgressBar
          label={t('progress', { language: languageName })}
          progress={downloadedBytes / sizeBytes}
          style={styles.progress}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  progress: { marginTop: spacing.sm },
});
