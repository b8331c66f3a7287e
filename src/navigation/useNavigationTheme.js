import { useMemo } from 'react';
import { fonts, useTheme } from '@theme';

const navigationFonts = {
  regular: { fontFamily: fonts.regular },
  medium: { fontFamily: fonts.medium },
  bold: { fontFamily: fonts.semiBold },
  heavy: { fontFamily: fonts.bold },
};

/** Returns the app's theme in React Navigation's format. */
export function useNavigationTheme() {
  const { isDark, colors } = useTheme();

  return useMemo(
    () => ({
      dark: isDark,
      fonts: navigationFonts,
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.border,
        notification: colors.danger,
      },
    }),
    [isDark, colors],
  );
}
