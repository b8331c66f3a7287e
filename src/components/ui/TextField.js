import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useIsLocked } from '@hooks/useIsLocked';
import { MAX_FONT_SCALE, sizes, spacing, textStyles, useTheme } from '@theme';
import Field from './Field';
import Icon from './Icon';
import { useInputBoxStyle } from './useInputBoxStyle';

/** Other props, `ref` included, go to the `TextInput`. `trailing` is an element inside the border. */
export default function TextField({
  label,
  hint,
  error,
  icon,
  trailing,
  editable = true,
  onFocus,
  onBlur,
  style,
  inputStyle,
  ...inputProps
}) {
  const getBoxStyle = useInputBoxStyle();
  const { colors } = useTheme();
  const isLocked = useIsLocked();
  const [isFocused, setIsFocused] = useState(false);

  const handleFocus = event => {
    setIsFocused(true);
    onFocus?.(event);
  };
  const handleBlur = event => {
    setIsFocused(false);
    onBlur?.(event);
  };

  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <View
        style={[
          getBoxStyle({ isFocused, isInvalid: Boolean(error) }),
          styles.box,
        ]}
      >
        {icon && (
          <Icon name={icon} size={20} color="textMuted" style={styles.icon} />
        )}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[
            styles.input,
            { color: colors.text },
            inputProps.multiline && styles.multiline,
            inputStyle,
          ]}
          editable={editable && !isLocked}
          {...inputProps}
        />
        {trailing}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center' },
  icon: { marginLeft: spacing.md, marginRight: -spacing.xs },
  // No line height: iOS draws a single-line input's text off center with one.
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    padding: spacing.md,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontFamily: textStyles.body.fontFamily,
    fontSize: textStyles.body.fontSize,
  },
  multiline: {
    minHeight: 2 * sizes.control,
    lineHeight: textStyles.body.lineHeight,
    textAlignVertical: 'top',
  },
});
