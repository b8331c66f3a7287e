import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '@hooks/useAnnouncement';
import { radii, sizes, spacing, tones, useLayout, useTheme } from '@theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const toneIcons = {
  neutral: 'information-outline',
  info: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

/** An inline banner. Each of `actions` is `{label, onPress}`. */
export default function Notice({
  tone = 'info',
  icon = toneIcons[tone],
  title,
  message,
  actions = [],
  style,
  children,
}) {
  const { colors } = useTheme();
  const { isNarrow } = useLayout();
  const { foreground, background } = tones[tone];
  const isError = tone === 'danger';
  useAnnouncement(isError ? message : null);

  return (
    <View
      style={[styles.notice, { backgroundColor: colors[background] }, style]}
    >
      {!isNarrow && <Icon name={icon} size={20} color={foreground} />}
      <View style={styles.content}>
        {title ? (
          <Text variant="smallStrong" color={foreground}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text variant="small" role={isError ? 'alert' : undefined}>
            {message}
          </Text>
        ) : null}
        {children}
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map(({ label, ...touchableProps }) => (
              <Touchable key={label} style={styles.action} {...touchableProps}>
                <Text
                  variant="smallStrong"
                  color={foreground}
                  style={styles.actionLabel}
                >
                  {label}
                </Text>
              </Touchable>
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.control,
  },
  content: { flex: 1, gap: spacing.xs },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xxl,
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
  },
  action: {
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
});
