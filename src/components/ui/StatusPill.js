import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones, useTheme } from '@theme';
import Icon from './Icon';
import Text from './Text';

export default function StatusPill({ label, icon, tone = 'neutral', style }) {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];

  return (
    <View style={[styles.pill, { backgroundColor: colors[background] }, style]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <Text variant="caption" color={foreground} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
