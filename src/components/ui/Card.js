import { View } from 'react-native';
import { createThemedStyles, radii, spacing } from '@theme';
import Touchable from './Touchable';

/** With `onPress`, the whole card is a button. */
export default function Card({ style, ...containerProps }) {
  const styles = useStyles();
  const Container = containerProps.onPress ? Touchable : View;

  return <Container style={[styles.card, style]} {...containerProps} />;
}

const useStyles = createThemedStyles(colors => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: '0 1px 3px rgba(12, 26, 31, 0.05)',
  },
}));
