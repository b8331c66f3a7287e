import { StyleSheet } from 'react-native';
import { spacing } from '@theme';
import Text from './Text';

export default function GroupTitle({ style, children }) {
  return (
    <Text
      role="heading"
      variant="smallStrong"
      color="textMuted"
      style={[styles.title, style]}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: spacing.xs, paddingTop: spacing.sm },
});
