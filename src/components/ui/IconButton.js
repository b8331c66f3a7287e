import { StyleSheet } from 'react-native';
import { radii, sizes } from '@theme';
import Icon from './Icon';
import Touchable from './Touchable';

/** `label` is the name that screen readers announce. */
export default function IconButton({
  icon,
  label,
  color = 'primary',
  style,
  ...touchableProps
}) {
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, style]}
      {...touchableProps}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
