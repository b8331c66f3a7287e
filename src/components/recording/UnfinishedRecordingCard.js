import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '@components/ui/Button';
import Card from '@components/ui/Card';
import Text from '@components/ui/Text';
import { useConfirm } from '@hooks/useConfirm';
import { useRecordingActions } from '@hooks/useRecordingActions';
import { isResumable } from '@recording/recordingTransitions';
import { spacing } from '@theme';

/** Offers the ways to finish `encounter`. Renders nothing when it needs no action. */
export default function UnfinishedRecordingCard({ encounter }) {
  const { t } = useTranslation('recording');
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { resume, stop } = useRecordingActions({
    onResumed: encounterId => navigation.navigate('Recording', { encounterId }),
  });

  // The other device may be lost, or may be this one before a reinstall.
  const isWaitingForOtherDevice =
    !encounter.isRecordedHere && encounter.status !== 'ready';
  if (!isResumable(encounter) && !isWaitingForOtherDevice) {
    return null;
  }

  const finishEncounter = async () => {
    const isConfirmed = await confirm({
      title: t('unfinished.confirmTitle'),
      message: t('unfinished.confirmMessage'),
      confirmLabel: t('unfinished.confirm'),
    });
    if (isConfirmed) {
      stop.mutate(encounter.id);
    }
  };

  const kind = isWaitingForOtherDevice ? 'otherDevice' : encounter.status;
  const buttonProps = {
    disabled: resume.isPending || stop.isPending,
    style: styles.button,
  };

  return (
    <Card>
      <View style={styles.text}>
        <Text role="heading" variant="bodyStrong">
          {t(`unfinished.${kind}.title`)}
        </Text>
        <Text variant="small" color="textMuted">
          {t(`unfinished.${kind}.message`)}
        </Text>
      </View>
      <View style={styles.buttons}>
        {kind === 'paused' && (
          <Button
            {...buttonProps}
            icon="microphone"
            label={t('resume')}
            onPress={() => resume.mutate(encounter.id)}
          />
        )}
        {kind === 'otherDevice' ? (
          <Button
            {...buttonProps}
            variant="secondary"
            label={t('unfinished.finish')}
            onPress={finishEncounter}
          />
        ) : (
          <Button
            {...buttonProps}
            variant="dangerSecondary"
            icon="stop"
            label={t('stop')}
            onPress={() => stop.mutate(encounter.id)}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { gap: spacing.xs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, maxWidth: '100%' },
});
