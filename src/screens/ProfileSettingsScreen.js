import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import ProfileFields from '@components/profile/ProfileFields';
import Button from '@components/ui/Button';
import Screen from '@components/ui/Screen';
import { useDiscardConfirmation } from '@hooks/useDiscardConfirmation';
import { useProfileForm } from '@hooks/useProfileForm';
import { useSnackbar } from '@hooks/useSnackbar';

export default function ProfileSettingsScreen({ navigation }) {
  const { t } = useTranslation('profile');
  const showSnackbar = useSnackbar();
  const { control, isDirty, isSaving, isSaved, saveProfile } = useProfileForm();
  useDiscardConfirmation(isDirty && !isSaved);

  // In an effect, so that the discard confirmation is off before the screen closes.
  useEffect(() => {
    if (isSaved) {
      showSnackbar(t('saved'));
      navigation.goBack();
    }
  }, [isSaved, navigation, showSnackbar, t]);

  return (
    <Screen
      title={t('title')}
      onBack={navigation.goBack}
      width="form"
      footer={
        <Button
          label={t('common:save')}
          isLoading={isSaving}
          onPress={saveProfile}
        />
      }
    >
      <ProfileFields control={control} />
    </Screen>
  );
}
