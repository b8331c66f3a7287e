import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, StyleSheet } from 'react-native';
import BrandHeading from '@components/auth/BrandHeading';
import Button from '@components/ui/Button';
import SafeFrame from '@components/ui/SafeFrame';
import Screen from '@components/ui/Screen';
import StatusPill from '@components/ui/StatusPill';
import { useAndroidBack } from '@hooks/useAndroidBack';
import { useRuntime } from '@hooks/useRuntime';
import { useRecordingStore } from '@store/recordingStore';
import { createThemedStyles } from '@theme';
import LogoCover from './LogoCover';

export default function LockView({ isActive, onUnlock }) {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  const { biometrics } = useRuntime().services;
  const isRecording = useRecordingStore(state => state.status === 'recording');
  const [hasPrompted, setHasPrompted] = useState(false);

  const authenticateUser = async () => {
    // A device with no passcode has nothing to authenticate against.
    if (!(await biometrics.isAvailable())) {
      return true;
    }
    setHasPrompted(true);
    return biometrics.authenticate({
      promptMessage: t('lock.prompt'),
      cancelLabel: t('common:cancel'),
      passcodeLabel: t('lock.usePasscode'),
    });
  };
  const { mutate, status } = useMutation({
    mutationFn: authenticateUser,
    onSuccess: isAuthenticated => isAuthenticated && onUnlock(),
  });

  // Only the first prompt is automatic: closing a prompt makes the app active again.
  useEffect(() => {
    if (isActive && status === 'idle') {
      Keyboard.dismiss();
      mutate();
    }
  }, [isActive, status, mutate]);
  useAndroidBack(() => BackHandler.exitApp());

  if (!hasPrompted && status !== 'error') {
    return <LogoCover />;
  }
  return (
    <SafeFrame style={styles.cover}>
      <Screen
        width="form"
        contentStyle={styles.content}
        footer={
          <Button
            label={t('lock.unlock')}
            icon="lock-open-outline"
            isLoading={status === 'pending'}
            onPress={() => mutate()}
          />
        }
      >
        <BrandHeading title={t('lock.title')} message={t('lock.message')} />
        {isRecording && (
          <StatusPill
            tone="danger"
            icon="record-circle-outline"
            label={t('lock.stillRecording')}
          />
        )}
      </Screen>
    </SafeFrame>
  );
}

const useStyles = createThemedStyles(colors => ({
  cover: { ...StyleSheet.absoluteFill, backgroundColor: colors.background },
  content: { alignItems: 'center', justifyContent: 'center' },
}));
