import { StyleSheet, useColorScheme } from 'react-native';
import { darkColors, lightColors } from './palettes';

const lightTheme = { isDark: false, colors: lightColors };
const darkTheme = { isDark: true, colors: darkColors };

export function useTheme() {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}

/** Returns a hook that gives the style sheet of `buildStyles(colors)` for the system's color scheme. */
export function createThemedStyles(buildStyles) {
  const lightStyles = StyleSheet.create(buildStyles(lightColors));
  const darkStyles = StyleSheet.create(buildStyles(darkColors));

  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
