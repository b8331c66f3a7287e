import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Card from '@components/ui/Card';
import IconButton from '@components/ui/IconButton';
import Notice from '@components/ui/Notice';
import Touchable from '@components/ui/Touchable';
import { useErrorSnackbar } from '@hooks/useErrorSnackbar';
import { useRuntime } from '@hooks/useRuntime';
import { spacing } from '@theme';
import EncounterRowText from './EncounterRowText';
import SwipeToDelete from './SwipeToDelete';
import SyncStateIcon from './SyncStateIcon';

function EncounterRow({ encounter, isToday, onOpen, onOpenMenu, onDelete }) {
  const { t } = useTranslation('encounters');
  const { syncEngine } = useRuntime();
  const showError = useErrorSnackbar();

  const retryAction = {
    label: t('common:retry'),
    onPress: () => syncEngine.retry(encounter.id).catch(showError),
  };

  return (
    <SwipeToDelete rowId={encounter.id} onDelete={() => onDelete(encounter)}>
      {({ isRevealed }) => (
        <Card style={styles.card}>
          <View style={styles.columns}>
            <Touchable
              onPress={() => !isRevealed && onOpen(encounter)}
              style={styles.summary}
            >
              <EncounterRowText encounter={encounter} isToday={isToday} />
            </Touchable>
            <View style={styles.trailing}>
              <IconButton
                icon="dots-horizontal"
                color="textMuted"
                label={t('menu.open')}
                accessibilityHint={encounter.patientLabel}
                onPress={() => onOpenMenu(encounter)}
              />
              <SyncStateIcon syncState={encounter.syncState} />
            </View>
          </View>
          {encounter.syncState === 'failed' && (
            <Notice
              tone="danger"
              title={t('syncFailed')}
              actions={[retryAction]}
              style={styles.syncFailure}
            />
          )}
        </Card>
      )}
    </SwipeToDelete>
  );
}

export default memo(EncounterRow);

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  columns: { flexDirection: 'row' },
  summary: { flex: 1, padding: spacing.lg, paddingRight: 0 },
  trailing: {
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.xs,
    paddingLeft: 0,
    paddingBottom: spacing.lg,
  },
  syncFailure: { margin: spacing.sm, marginTop: 0 },
});
