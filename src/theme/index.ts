export { AppThemeProvider, ColorSchemeScope, ThemeVariables, useAppTheme } from './AppThemeProvider';
export { TONE_COLORS } from './palette';
export type { ColorSchemeName, ColorToken, ThemeColors, Tone } from './palette';
export { default as tokens } from './tokens.json';
export { useNavigationTheme } from './useNavigationTheme';
export { useAppFonts } from './useAppFonts';
