import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import SettingField from '@components/profile/SettingField';
import SpokenLanguagesField from '@components/profile/SpokenLanguagesField';
import SpeechModelNotice from '@components/speechModels/SpeechModelNotice';
import Card from '@components/ui/Card';
import Notice from '@components/ui/Notice';
import TextField from '@components/ui/TextField';
import { MAX_PATIENT_LABEL_LENGTH, MAX_REASON_LENGTH } from '@constants/limits';
import { spacing } from '@theme';
import { formatDate } from '@utils/formatDate';

function getInputProps({ ref, value, onChange, onBlur }) {
  return { ref, value, onChangeText: onChange, onBlur, returnKeyType: 'done' };
}

export default function NewEncounterFields({ control, previousEncounter }) {
  const { t, i18n } = useTranslation('recording');
  const patientLabel = useController({ control, name: 'patientLabel' });
  const setting = useController({ control, name: 'setting' });
  const languages = useController({ control, name: 'spokenLanguages' });
  const reason = useController({ control, name: 'reason' });

  const patientLabelMessages = {
    too_small: t('form.patientLabelRequired'),
    too_big: t('form.tooLong', { maxLength: MAX_PATIENT_LABEL_LENGTH }),
  };

  return (
    <>
      {previousEncounter && (
        <Notice
          icon="hospital-building"
          message={t('form.nextVisit', {
            date: formatDate(
              previousEncounter.admissionStartedAt ??
                previousEncounter.startedAt,
              i18n.language,
            ),
          })}
        />
      )}
      <Card style={styles.card}>
        <TextField
          {...getInputProps(patientLabel.field)}
          label={t('form.patientLabel')}
          hint={t('form.patientLabelHint')}
          error={patientLabelMessages[patientLabel.fieldState.error?.type]}
          autoFocus={!previousEncounter}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
        />
        <TextField
          {...getInputProps(reason.field)}
          label={t('form.reason')}
          error={
            reason.fieldState.error &&
            t('form.tooLong', { maxLength: MAX_REASON_LENGTH })
          }
          autoComplete="off"
        />
        {/* A clinic encounter has no admission, so a next visit keeps its setting. */}
        {!previousEncounter && (
          <SettingField
            label={t('form.setting')}
            value={setting.field.value}
            onChange={setting.field.onChange}
          />
        )}
      </Card>
      <Card>
        <SpokenLanguagesField
          label={t('form.spokenLanguages')}
          value={languages.field.value}
          onChange={languages.field.onChange}
          error={languages.fieldState.error && t('form.languageRequired')}
        />
      </Card>
      <SpeechModelNotice languages={languages.field.value} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xl },
});
