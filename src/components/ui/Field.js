import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '@hooks/useAnnouncement';
import { spacing } from '@theme';
import Text from './Text';

/** Lays out a form control with `label` above it, and `error` or else `hint` below it. */
export default function Field({ label, hint, error, style, children }) {
  useAnnouncement(error);

  return (
    <View style={[styles.field, style]}>
      {label ? <Text variant="smallStrong">{label}</Text> : null}
      {children}
      {error ? (
        <Text role="alert" variant="small" color="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="small" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
