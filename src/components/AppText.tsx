import { Text, type TextProps } from 'react-native';

import { useAppTheme, type ColorToken } from '../theme';

const WEIGHT_CLASSES = { regular: 'font-regular', semibold: 'font-semibold', bold: 'font-bold' };
type FontWeight = keyof typeof WEIGHT_CLASSES;

/** Limits buttons, pills, badges and banners, which share a line or stay on screen while it scrolls. */
export const MAX_CONTROL_TEXT_SCALE = 1.5;

// Larger variants scale less, as the system's own text styles do, so that a word still fits on a line.
const VARIANTS = {
  display: { sizeClass: 'text-display', weight: 'bold', maxScale: 1.3 },
  screenTitle: { sizeClass: 'text-screen-title', weight: 'bold', maxScale: 1.4 },
  heading: { sizeClass: 'text-heading', weight: 'bold', maxScale: 1.5 },
  cardTitle: { sizeClass: 'text-card-title', weight: 'semibold', maxScale: 1.75 },
  body: { sizeClass: 'text-body', weight: 'regular', maxScale: 2 },
  label: { sizeClass: 'text-secondary', weight: 'semibold', maxScale: 2 },
  secondary: { sizeClass: 'text-secondary', weight: 'regular', maxScale: 2 },
  caption: { sizeClass: 'text-caption', weight: 'regular', maxScale: 2 },
  tabLabel: { sizeClass: 'text-tab-label', weight: 'regular', maxScale: 1.1 },
} as const;

export interface AppTextProps extends TextProps {
  variant?: keyof typeof VARIANTS;
  color?: ColorToken;
  weight?: FontWeight;
}

/** All text. `className` is for layout; `variant`, `color` and `weight` set the typography. */
export function AppText({
  variant = 'body',
  color = 'text',
  weight = VARIANTS[variant].weight,
  className = '',
  style,
  ...textProps
}: AppTextProps) {
  const { colors } = useAppTheme();
  return (
    <Text
      maxFontSizeMultiplier={VARIANTS[variant].maxScale}
      {...textProps}
      className={`${VARIANTS[variant].sizeClass} ${WEIGHT_CLASSES[weight]} ${className}`}
      style={[{ color: colors[color] }, style]}
    />
  );
}
