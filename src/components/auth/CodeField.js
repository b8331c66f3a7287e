import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import Field from '@components/ui/Field';
import Text from '@components/ui/Text';
import { useInputBoxStyle } from '@components/ui/useInputBoxStyle';
import { spacing } from '@theme';
import { parseSignInCode, SIGN_IN_CODE_LENGTH } from '@utils/signInCode';

const MAX_DIGIT_FONT_SCALE = 1.4;

/** One transparent input lies over the boxes, so paste, autofill and screen readers see a single field. */
export default function CodeField({ label, error, value, onChange }) {
  const getBoxStyle = useInputBoxStyle();
  const [isFocused, setIsFocused] = useState(false);
  const cursorIndex = Math.min(value.length, SIGN_IN_CODE_LENGTH - 1);

  return (
    <Field label={label} error={error}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                getBoxStyle({
                  isFocused: isFocused && index === cursorIndex,
                  isInvalid: Boolean(error),
                }),
                styles.box,
              ]}
            >
              <Text
                variant="title"
                maxFontSizeMultiplier={MAX_DIGIT_FONT_SCALE}
              >
                {value[index]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={label}
          autoFocus
          autoComplete="one-time-code"
          inputMode="numeric"
          selectionColor="transparent"
          value={value}
          onChangeText={text => onChange(parseSignInCode(text, value))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
  },
  input: {
    ...StyleSheet.absoluteFill,
    color: 'transparent',
    // iOS sends no touches to a view with an opacity of 0.01 or less.
    opacity: 0.02,
  },
});
