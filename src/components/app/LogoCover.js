import { StyleSheet, View } from 'react-native';
import Logo from '@components/ui/Logo';
import { createThemedStyles } from '@theme';

/** Covers the window with a copy of the native launch screen. */
export default function LogoCover() {
  const styles = useStyles();

  return (
    <View accessible role="img" aria-label="Windrow" style={styles.cover}>
      <Logo size={96} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  cover: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
}));
