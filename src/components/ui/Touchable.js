import { Pressable, StyleSheet } from 'react-native';
import { opacities } from '@theme';

/** A `Pressable` that shows its pressed and disabled states. */
export default function Touchable({ disabled, style, ...pressableProps }) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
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
