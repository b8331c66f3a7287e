import { createThemedStyles, radii, sizes, spacing } from '@theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

export default function Chip({
  label,
  icon,
  isSelected = false,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';

  return (
    <Touchable
      aria-label={label}
      style={[styles.chip, isSelected && styles.selected, style]}
      {...touchableProps}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text variant="smallStrong" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
  selected: { backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));
