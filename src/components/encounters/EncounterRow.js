import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Card from '@components/ui/Card';
import IconButton from '@components/ui/IconButton';
import Notice from '@components/ui/Notice';
import StatusPill from '@components/ui/StatusPill';
import Text from '@components/ui/Text';
import Touchable from '@components/ui/Touchable';
import { useErrorSnackbar } from '@hooks/useErrorSnackbar';
import { useRuntime } from '@hooks/useRuntime';
import { spacing } from '@theme';
import { formatDateTime, formatTime, getAdmissionDay } from '@utils/formatDate';
import { formatDuration } from '@utils/formatDuration';
import EncounterStatusPill from './EncounterStatusPill';
import SettingPill from './SettingPill';
import SwipeToDelete from './SwipeToDelete';
import SyncStateIcon from './SyncStateIcon';

function EncounterRow({ encounter, isToday, onOpen, onOpenMenu, onDelete }) {
  const { t, i18n } = useTranslation('encounters');
  const { syncEngine } = useRuntime();
  const showError = useErrorSnackbar();

  const { id, patientLabel, reason, syncState } = encounter;
  const admissionDay = getAdmissionDay(encounter);
  const formatStart = isToday ? formatTime : formatDateTime;
  const startText = formatStart(encounter.startedAt, i18n.language);
  const retryAction = {
    label: t('common:retry'),
    onPress: () => syncEngine.retry(id).catch(showError),
  };

  return (
    <View style={styles.row}>
      <SwipeToDelete rowId={id} onDelete={() => onDelete(encounter)}>
        <Card style={styles.card}>
          <View style={styles.columns}>
            <Touchable onPress={() => onOpen(encounter)} style={styles.summary}>
              <Text variant="bodyStrong">{patientLabel}</Text>
              {reason ? (
                <Text variant="small" numberOfLines={1}>
                  {reason}
                </Text>
              ) : null}
              <Text variant="small" color="textMuted">
                {startText} · {formatDuration(encounter.durationSec)}
              </Text>
              <View style={styles.pills}>
                <SettingPill setting={encounter.setting} />
                {admissionDay !== null && (
                  <StatusPill
                    label={t('common:admissionDay', { day: admissionDay })}
                  />
                )}
                <EncounterStatusPill status={encounter.status} />
              </View>
            </Touchable>
            <View style={styles.trailing}>
              <IconButton
                icon="dots-horizontal"
                color="textMuted"
                label={t('menu.open')}
                accessibilityHint={patientLabel}
                onPress={() => onOpenMenu(encounter)}
              />
              <SyncStateIcon syncState={syncState} />
            </View>
          </View>
          {syncState === 'failed' && (
            <Notice
              tone="danger"
              title={t('syncFailed')}
              actions={[retryAction]}
              style={styles.syncFailure}
            />
          )}
        </Card>
      </SwipeToDelete>
    </View>
  );
}

export default memo(EncounterRow);

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.md },
  card: { gap: 0, padding: 0 },
  columns: { flexDirection: 'row' },
  summary: { flex: 1, padding: spacing.lg, paddingRight: 0 },
  pills: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    marginTop: spacing.sm,
  },
  trailing: {
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.xs,
    paddingLeft: 0,
    paddingBottom: spacing.lg,
  },
  syncFailure: { margin: spacing.sm, marginTop: 0 },
});
