import { View } from 'react-native';
import { createThemedStyles, radii, sizes, spacing, useLayout } from '@theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** A single choice among two or three short `options`, each `{value, label, icon?}`. `label` is for screen readers. */
export default function SegmentedControl({
  label,
  options,
  value,
  onChange,
  style,
}) {
  const styles = useStyles();
  const { isNarrow } = useLayout();

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, !isNarrow && styles.row, style]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? 'onPrimary' : 'textMuted';

        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.content, isSelected && styles.selected]}>
              {option.icon && (
                <Icon name={option.icon} size={18} color={color} />
              )}
              <Text variant="smallStrong" color={color}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  segment: { flexGrow: 1, minHeight: sizes.touchTarget, padding: spacing.xs },
  content: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control - spacing.xs,
  },
  selected: { backgroundColor: colors.primary },
}));
