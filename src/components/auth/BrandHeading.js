import { StyleSheet, View } from 'react-native';
import Logo from '@components/ui/Logo';
import Text from '@components/ui/Text';
import { spacing } from '@theme';

export default function BrandHeading({ title, message }) {
  return (
    <View style={styles.heading}>
      <Logo />
      <Text
        role="heading"
        variant="largeTitle"
        align="center"
        style={styles.title}
      >
        {title}
      </Text>
      <Text color="textMuted" align="center">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.xl,
    paddingBottom: spacing.sm,
  },
  title: { marginTop: spacing.sm },
});
