import { Pressable, StyleSheet } from 'react-native';
import { useIsLocked } from '@hooks/useIsLocked';
import { opacities } from '@theme';

/** A `Pressable` that shows its pressed and disabled states. */
export default function Touchable({ disabled, style, ...pressableProps }) {
  // A hardware keyboard can reach the controls under the lock.
  const isLocked = useIsLocked();

  return (
    <Pressable
      role="button"
      disabled={disabled || isLocked}
      style={({ pressed }) => [
        pressed && styles.pressed,
        disabled && styles.disabled,
        style,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});
