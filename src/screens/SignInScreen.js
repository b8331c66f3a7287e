import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import * as z from 'zod';
import { zSignInCodeRequest } from '@api/generated/zod.gen';
import BrandHeading from '@components/auth/BrandHeading';
import SignInErrorNotice from '@components/auth/SignInErrorNotice';
import Button from '@components/ui/Button';
import Card from '@components/ui/Card';
import Notice from '@components/ui/Notice';
import Screen from '@components/ui/Screen';
import TextField from '@components/ui/TextField';
import { useRuntime } from '@hooks/useRuntime';
import { useSessionStore } from '@store/sessionStore';
import { useLayout } from '@theme';

const formSchema = z.object({
  email: zSignInCodeRequest.shape.email
    .trim()
    .toLowerCase()
    .regex(/^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/),
});

export default function SignInScreen({ navigation }) {
  const { t } = useTranslation('auth');
  const { api } = useRuntime();
  const { isTablet } = useLayout();
  const { user, isSessionExpired } = useSessionStore();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: user?.email ?? '' },
  });
  const { field, fieldState } = useController({ control, name: 'email' });

  const codeRequest = useMutation({
    mutationFn: email => api.auth.requestCode(email),
    onSuccess: (_, email) => navigation.navigate('VerifyCode', { email }),
  });
  const requestCode = handleSubmit(({ email }) => {
    if (!codeRequest.isPending) {
      codeRequest.mutate(email);
    }
  });

  const submitButton = (
    <Button
      label={t('signIn.submit')}
      isLoading={codeRequest.isPending}
      onPress={requestCode}
    />
  );

  return (
    <Screen
      width="form"
      contentStyle={styles.content}
      footer={!isTablet && submitButton}
    >
      <BrandHeading title="Windrow" message={t('signIn.tagline')} />
      <Card>
        {isSessionExpired && (
          <Notice
            title={t('sessionExpired.title')}
            message={t('sessionExpired.message')}
          />
        )}
        <SignInErrorNotice error={codeRequest.error} />
        <TextField
          ref={field.ref}
          label={t('signIn.email')}
          hint={t('signIn.emailHint')}
          error={fieldState.invalid && t('signIn.emailInvalid')}
          autoCapitalize="none"
          autoComplete="email"
          autoCorrect={false}
          inputMode="email"
          enterKeyHint="send"
          value={field.value}
          onChangeText={field.onChange}
          onSubmitEditing={requestCode}
        />
        {isTablet && submitButton}
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
});
