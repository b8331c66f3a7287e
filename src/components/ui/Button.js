import { ActivityIndicator, StyleSheet } from 'react-native';
import { radii, sizes, spacing, useLayout, useTheme } from '@theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const variantColors = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: { foreground: 'primary', background: 'primaryTint' },
  plain: { foreground: 'primary' },
  danger: { foreground: 'onDanger', background: 'danger' },
  dangerSecondary: { foreground: 'danger', background: 'dangerTint' },
};

const textVariants = { regular: 'bodyStrong', compact: 'smallStrong' };

export default function Button({
  label,
  icon,
  variant = 'primary',
  size = 'regular',
  isLoading = false,
  disabled = false,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const { isNarrow } = useLayout();
  const { foreground, background } = variantColors[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        styles[size],
        { backgroundColor: colors[background] },
        isLoading && styles.loading,
        style,
      ]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator color={colors[foreground]} />}
      {icon && !isLoading && !isNarrow && (
        <Icon name={icon} size={20} color={foreground} />
      )}
      <Text
        variant={textVariants[size]}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  regular: { minHeight: sizes.control, paddingHorizontal: spacing.lg },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  loading: { opacity: 0.85 },
  label: { flexShrink: 1 },
});
