import type { Theme } from '@react-navigation/native';
import { useMemo } from 'react';

import { useAppTheme } from './AppThemeProvider';
import tokens from './tokens.json';

const FONTS: Theme['fonts'] = {
  regular: { fontFamily: tokens.fontFamily.regular, fontWeight: 'normal' },
  medium: { fontFamily: tokens.fontFamily.semibold, fontWeight: 'normal' },
  bold: { fontFamily: tokens.fontFamily.bold, fontWeight: 'normal' },
  heavy: { fontFamily: tokens.fontFamily.bold, fontWeight: 'normal' },
};

export function useNavigationTheme(): Theme {
  const { colors, isDark } = useAppTheme();
  return useMemo(
    () => ({
      dark: isDark,
      fonts: FONTS,
      colors: {
        primary: colors.primaryText,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.border,
        notification: colors.danger,
      },
    }),
    [colors, isDark],
  );
}
