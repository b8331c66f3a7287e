import { Text as NativeText } from 'react-native';
import { MAX_FONT_SCALE, textStyles, useTheme } from '@theme';

/** `variant` is a key of `textStyles`, and `color` is a color name of the palette. */
export default function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}) {
  const { colors } = useTheme();

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        textStyles[variant],
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}
