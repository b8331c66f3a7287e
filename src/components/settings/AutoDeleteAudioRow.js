import { useTranslation } from 'react-i18next';
import { StyleSheet, Switch, View } from 'react-native';
import ListRow from '@components/ui/ListRow';
import { useUpdateProfile } from '@hooks/useUpdateProfile';
import { useSessionStore } from '@store/sessionStore';
import { useTheme } from '@theme';

export default function AutoDeleteAudioRow() {
  const { t } = useTranslation('settings');
  const { colors } = useTheme();
  const storedValue = useSessionStore(state => state.user.autoDeleteAudio);
  const { mutate, isPending, variables } = useUpdateProfile();

  const isEnabled = isPending ? variables.autoDeleteAudio : storedValue;
  const toggleAutoDelete = () => mutate({ autoDeleteAudio: !isEnabled });

  return (
    <ListRow
      role="switch"
      aria-label={t('autoDelete.label')}
      aria-checked={isEnabled}
      icon="delete-clock-outline"
      label={t('autoDelete.label')}
      description={t('autoDelete.description')}
      onPress={toggleAutoDelete}
      trailing={
        // The whole row is the control, so the switch only shows its state.
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={isEnabled}
            trackColor={{ false: colors.controlBorder, true: colors.primary }}
            thumbColor={colors.surface}
            ios_backgroundColor={colors.controlBorder}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
