import { StyleSheet, View } from 'react-native';
import { spacing } from '@theme';
import Chip from './Chip';
import Field from './Field';

/** A single choice among `options`, each `{value, label, icon?}`, as chips that wrap. */
export default function ChoiceGroup({
  label,
  hint,
  error,
  options,
  value,
  onChange,
  disabled,
  chipStyle,
  ...groupProps
}) {
  return (
    <Field label={label} hint={hint} error={error}>
      <View
        role="radiogroup"
        aria-label={label}
        style={styles.options}
        {...groupProps}
      >
        {options.map(option => (
          <Chip
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            isSelected={option.value === value}
            label={option.label}
            icon={option.icon}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={chipStyle}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
