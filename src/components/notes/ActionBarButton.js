import { StyleSheet } from 'react-native';
import Icon from '@components/ui/Icon';
import Text from '@components/ui/Text';
import Touchable from '@components/ui/Touchable';
import { sizes, spacing, useLayout } from '@theme';

/** An icon above its label. With large text, only screen readers get the label. */
export default function ActionBarButton({ icon, label, onPress }) {
  const { isNarrow } = useLayout();

  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} color="primary" />
      {!isNarrow && (
        <Text variant="caption" color="primary">
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minWidth: sizes.touchTarget,
    minHeight: sizes.control,
    paddingHorizontal: spacing.sm,
  },
});
