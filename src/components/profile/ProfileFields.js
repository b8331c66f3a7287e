import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { zCredential } from '@api/generated/zod.gen';
import Card from '@components/ui/Card';
import ChoiceGroup from '@components/ui/ChoiceGroup';
import TextField from '@components/ui/TextField';
import { MAX_DISPLAY_NAME_LENGTH } from '@constants/limits';
import { spacing } from '@theme';
import LanguageField from './LanguageField';
import SettingField from './SettingField';
import SpokenLanguagesField from './SpokenLanguagesField';

export default function ProfileFields({ control }) {
  const { t } = useTranslation('profile');
  const displayName = useController({ control, name: 'displayName' });
  const credential = useController({ control, name: 'credential' });
  const defaultSetting = useController({ control, name: 'defaultSetting' });
  const spokenLanguages = useController({ control, name: 'spokenLanguages' });
  const outputLanguage = useController({ control, name: 'outputLanguage' });

  const displayNameErrors = {
    too_small: t('displayNameRequired'),
    too_big: t('displayNameTooLong', { maxLength: MAX_DISPLAY_NAME_LENGTH }),
  };
  const credentialOptions = zCredential.options.map(value => ({
    value,
    label: value === 'other' ? t('otherCredential') : value,
  }));

  return (
    <>
      <Card style={styles.card}>
        <TextField
          ref={displayName.field.ref}
          label={t('displayName')}
          error={displayNameErrors[displayName.fieldState.error?.type]}
          autoCapitalize="words"
          autoComplete="name"
          autoCorrect={false}
          enterKeyHint="done"
          value={displayName.field.value}
          onChangeText={displayName.field.onChange}
        />
        <ChoiceGroup
          label={t('credential')}
          options={credentialOptions}
          value={credential.field.value}
          onChange={credential.field.onChange}
          chipStyle={styles.credential}
        />
      </Card>
      <Card style={styles.card}>
        <SettingField
          label={t('defaultSetting')}
          value={defaultSetting.field.value}
          onChange={defaultSetting.field.onChange}
        />
        <SpokenLanguagesField
          label={t('spokenLanguages')}
          error={
            spokenLanguages.fieldState.invalid && t('spokenLanguagesRequired')
          }
          value={spokenLanguages.field.value}
          onChange={spokenLanguages.field.onChange}
        />
        <LanguageField
          label={t('outputLanguage')}
          hint={t('outputLanguageHint')}
          value={outputLanguage.field.value}
          onChange={outputLanguage.field.onChange}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xl },
  credential: { flexGrow: 1, minWidth: '30%' },
});
