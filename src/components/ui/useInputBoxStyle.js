import { createThemedStyles, radii, sizes } from '@theme';

/** Returns `getBoxStyle({isFocused, isInvalid})`, the border and background of a form control. */
export function useInputBoxStyle() {
  const styles = useStyles();

  return ({ isFocused = false, isInvalid = false } = {}) => [
    styles.box,
    isFocused && styles.focused,
    isInvalid && styles.invalid,
    isFocused && isInvalid && styles.focusedInvalid,
  ];
}

const useStyles = createThemedStyles(colors => ({
  box: {
    minHeight: sizes.control,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  focused: {
    borderColor: colors.primary,
    boxShadow: `0 0 0 1px ${colors.primary}`,
  },
  invalid: { borderColor: colors.danger },
  focusedInvalid: { boxShadow: `0 0 0 1px ${colors.danger}` },
}));
