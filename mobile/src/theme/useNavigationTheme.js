import { useMemo } from 'react';

import { useTheme } from './ThemeProvider';

export function useNavigationTheme() {
  const { isDark, colors, fonts } = useTheme();

  return useMemo(
    () => ({
      dark: isDark,
      colors: {
        primary: colors.accentText,
        background: colors.page,
        card: colors.page,
        text: colors.text,
        border: colors.border,
        notification: colors.counter,
      },
      fonts: {
        regular: { fontFamily: fonts.regular, fontWeight: 'normal' },
        medium: { fontFamily: fonts.medium, fontWeight: 'normal' },
        bold: { fontFamily: fonts.bold, fontWeight: 'normal' },
        heavy: { fontFamily: fonts.extraBold, fontWeight: 'normal' },
      },
    }),
    [isDark, colors, fonts],
  );
}
