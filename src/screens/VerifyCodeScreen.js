import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import CodeField from '@components/auth/CodeField';
import ResendCodeButton from '@components/auth/ResendCodeButton';
import SignInErrorNotice from '@components/auth/SignInErrorNotice';
import Button from '@components/ui/Button';
import Screen from '@components/ui/Screen';
import Text from '@components/ui/Text';
import { useConfirm } from '@hooks/useConfirm';
import { useErrorMessage } from '@hooks/useErrorMessage';
import { useRuntime } from '@hooks/useRuntime';
import { SIGN_IN_CODE_LENGTH } from '@utils/signInCode';

export default function VerifyCodeScreen({ navigation, route }) {
  const { email } = route.params;
  const { t } = useTranslation('auth');
  const { account } = useRuntime();
  const confirm = useConfirm();
  const getErrorMessage = useErrorMessage();
  const [code, setCode] = useState('');

  const confirmErase = ({ unsyncedCount }) =>
    confirm({
      title: t('erase.title'),
      message:
        unsyncedCount > 0
          ? t('erase.unsyncedMessage', { count: unsyncedCount })
          : t('erase.message'),
      confirmLabel: t('erase.confirm'),
      isDestructive: true,
    });

  const signIn = useMutation({
    mutationFn: enteredCode =>
      account.signIn({ email, code: enteredCode, confirmErase }),
    // Declining the erase has used up the code.
    onSuccess: isSignedIn => !isSignedIn && navigation.goBack(),
    onError: error => error.code === 'invalid_code' && setCode(''),
  });
  const isCodeRejected = signIn.error?.code === 'invalid_code';

  const handleChangeCode = nextCode => {
    if (signIn.isPending) {
      return;
    }
    setCode(nextCode);
    signIn.reset();
    if (nextCode.length === SIGN_IN_CODE_LENGTH) {
      signIn.mutate(nextCode);
    }
  };

  return (
    <Screen
      title={t('code.title')}
      onBack={navigation.goBack}
      width="form"
      footer={
        <Button
          label={t('code.submit')}
          disabled={code.length < SIGN_IN_CODE_LENGTH}
          isLoading={signIn.isPending}
          onPress={() => signIn.mutate(code)}
        />
      }
    >
      <View>
        <Text color="textMuted">{t('code.sentTo')}</Text>
        <Text variant="bodyStrong">{email}</Text>
      </View>
      <CodeField
        label={t('code.label')}
        error={isCodeRejected && getErrorMessage(signIn.error)}
        value={code}
        onChange={handleChangeCode}
      />
      {!isCodeRejected && <SignInErrorNotice error={signIn.error} />}
      <Text variant="small" color="textMuted">
        {t('code.help')}
      </Text>
      <ResendCodeButton email={email} onResend={() => handleChangeCode('')} />
    </Screen>
  );
}
