import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Text from '@components/ui/Text';
import { spacing } from '@theme';
import { formatDateTime, formatTime } from '@utils/formatDate';
import { formatDuration } from '@utils/formatDuration';
import EncounterPills from './EncounterPills';

export default function EncounterRowText({ encounter, isToday }) {
  const { i18n } = useTranslation();
  const { patientLabel, reason, status, startedAt, durationSec } = encounter;
  const formatStart = isToday ? formatTime : formatDateTime;

  return (
    <>
      <Text variant="bodyStrong">{patientLabel}</Text>
      {reason ? (
        <Text variant="small" numberOfLines={1}>
          {reason}
        </Text>
      ) : null}
      <Text variant="small" color="textMuted">
        {formatStart(startedAt, i18n.language)}
        {status !== 'recording' && ` · ${formatDuration(durationSec)}`}
      </Text>
      <EncounterPills encounter={encounter} style={styles.pills} />
    </>
  );
}

const styles = StyleSheet.create({
  pills: { marginTop: spacing.sm },
});
