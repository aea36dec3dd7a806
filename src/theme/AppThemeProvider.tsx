import { ThemeProvider, createTheme } from '@rneui/themed';
import { colorScheme as nativeColorScheme, vars } from 'nativewind';
import { createContext, useContext, useEffect, type PropsWithChildren } from 'react';
import { View, useColorScheme, type ViewProps } from 'react-native';

import type { ColorSchemeName, ThemeColors } from './palette';
import tokens from './tokens.json';

function createAppTheme(scheme: ColorSchemeName) {
  const colors: ThemeColors = tokens[scheme];
  const elementColors = {
    primary: colors.primary,
    background: colors.background,
    white: colors.surface,
    black: colors.text,
    divider: colors.border,
    disabled: colors.surfaceMuted,
    success: colors.success,
    warning: colors.warning,
    error: colors.danger,
    grey4: colors.surfaceMuted,
    grey5: colors.border,
  };
  return {
    scheme,
    isDark: scheme === 'dark',
    colors,
    variables: vars(Object.fromEntries(Object.entries(colors).map(([name, color]) => [`--${name}`, color]))),
    elementTheme: createTheme({
      mode: scheme,
      lightColors: elementColors,
      darkColors: elementColors,
    }),
  };
}

const THEMES = { light: createAppTheme('light'), dark: createAppTheme('dark') };
const AppThemeContext = createContext(THEMES.light);

export function useAppTheme() {
  return useContext(AppThemeContext);
}

/** A view that defines the colour variables. Modal content needs its own. */
export function ThemeVariables({ style, ...viewProps }: ViewProps) {
  return <View {...viewProps} style={[useAppTheme().variables, style]} />;
}

/** Fixes the colour scheme of a subtree, such as a camera view that is always dark. */
export function ColorSchemeScope({ scheme, children }: PropsWithChildren<{ scheme: ColorSchemeName }>) {
  return (
    <AppThemeContext value={THEMES[scheme]}>
      <ThemeProvider theme={THEMES[scheme].elementTheme}>
        <ThemeVariables className="flex-1 bg-background">{children}</ThemeVariables>
      </ThemeProvider>
    </AppThemeContext>
  );
}

export function AppThemeProvider({
  preference,
  children,
}: PropsWithChildren<{ preference: ColorSchemeName | 'system' }>) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  // The keyboard, system dialogs and native pickers follow the app's preference too.
  useEffect(() => nativeColorScheme.set(preference), [preference]);

  return (
    <ColorSchemeScope scheme={preference === 'system' ? systemScheme : preference}>
      {children}
    </ColorSchemeScope>
  );
}
