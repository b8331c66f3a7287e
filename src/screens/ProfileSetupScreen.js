import { useTranslation } from 'react-i18next';
import ProfileFields from '@components/profile/ProfileFields';
import Button from '@components/ui/Button';
import Screen from '@components/ui/Screen';
import Text from '@components/ui/Text';
import { useProfileForm } from '@hooks/useProfileForm';
import { useSignOut } from '@hooks/useSignOut';

export default function ProfileSetupScreen() {
  const { t } = useTranslation('profile');
  const { control, isSaving, saveProfile } = useProfileForm();
  const signOut = useSignOut();

  return (
    <Screen
      title={t('setup.title')}
      width="form"
      footer={
        <Button
          label={t('setup.submit')}
          isLoading={isSaving}
          onPress={saveProfile}
        />
      }
    >
      <Text color="textMuted">{t('setup.message')}</Text>
      <ProfileFields control={control} />
      <Button
        variant="plain"
        size="compact"
        label={t('setup.changeAccount')}
        onPress={signOut}
      />
    </Screen>
  );
}
