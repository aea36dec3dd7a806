import tokens from './tokens.json';

export type ThemeColors = typeof tokens.light;
export type ColorToken = keyof ThemeColors;
export type ColorSchemeName = 'light' | 'dark';

/** The meaning of a tinted element such as a badge, a banner or an icon tile. */
export type Tone = 'primary' | 'success' | 'warning' | 'danger' | 'neutral';

export const TONE_COLORS: Record<Tone, { foreground: ColorToken; backgroundClass: string }> = {
  primary: { foreground: 'primaryText', backgroundClass: 'bg-primary-tint' },
  success: { foreground: 'success', backgroundClass: 'bg-success-tint' },
  warning: { foreground: 'warning', backgroundClass: 'bg-warning-tint' },
  danger: { foreground: 'danger', backgroundClass: 'bg-danger-tint' },
  neutral: { foreground: 'textMuted', backgroundClass: 'bg-surface-muted' },
};
