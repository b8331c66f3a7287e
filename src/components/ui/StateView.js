import { StyleSheet, View } from 'react-native';
import { spacing } from '@theme';
import Button from './Button';
import IconTile from './IconTile';
import Text from './Text';

/** A centered empty or error state. `action` holds the props of a `Button`. */
export default function StateView({ icon, tone, title, message, action }) {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size={72} />
      <View style={styles.text}>
        {title ? (
          <Text role="heading" variant="subheading" align="center">
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text color="textMuted" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button variant="secondary" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
  },
  text: { width: '100%', maxWidth: 360, gap: spacing.xs },
});
