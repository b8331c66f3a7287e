import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import StatusPill from '@components/ui/StatusPill';
import { spacing } from '@theme';
import { getAdmissionDay } from '@utils/formatDate';
import EncounterStatusPill from './EncounterStatusPill';
import SettingPill from './SettingPill';

export default function EncounterPills({ encounter, style }) {
  const { t } = useTranslation('common');
  const admissionDay = getAdmissionDay(encounter);

  return (
    <View style={[styles.pills, style]}>
      <SettingPill setting={encounter.setting} />
      {admissionDay !== null && (
        <StatusPill label={t('admissionDay', { day: admissionDay })} />
      )}
      <EncounterStatusPill status={encounter.status} />
    </View>
  );
}

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
