import { Text, type TextProps } from 'react-native';

import { useAppTheme, type ColorToken } from '../theme';

const WEIGHT_CLASSES = { regular: 'font-regular', semibold: 'font-semibold', bold: 'font-bold' };
type FontWeight = keyof typeof WEIGHT_CLASSES;

const VARIANTS = {
  display: { sizeClass: 'text-display', weight: 'bold' },
  screenTitle: { sizeClass: 'text-screen-title', weight: 'bold' },
  heading: { sizeClass: 'text-heading', weight: 'bold' },
  cardTitle: { sizeClass: 'text-card-title', weight: 'semibold' },
  body: { sizeClass: 'text-body', weight: 'regular' },
  label: { sizeClass: 'text-secondary', weight: 'semibold' },
  secondary: { sizeClass: 'text-secondary', weight: 'regular' },
  caption: { sizeClass: 'text-caption', weight: 'regular' },
  tabLabel: { sizeClass: 'text-tab-label', weight: 'regular' },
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
      maxFontSizeMultiplier={2}
      {...textProps}
      className={`${VARIANTS[variant].sizeClass} ${WEIGHT_CLASSES[weight]} ${className}`}
      style={[{ color: colors[color] }, style]}
    />
  );
}
