import { View } from 'react-native';

import { TONE_COLORS, type Tone } from '../theme';
import { AppText } from './AppText';

const SIZES = {
  small: { containerClass: 'h-8 w-8', textVariant: 'caption' },
  regular: { containerClass: 'h-touch w-touch', textVariant: 'cardTitle' },
  large: { containerClass: 'h-14 w-14', textVariant: 'heading' },
} as const;

function formatInitials(name: string): string {
  const letters = name
    .trim()
    .split(/\s+/)
    .map(([firstCodePoint = '']) => firstCodePoint);
  return [letters.shift(), letters.pop()].join('').toUpperCase();
}

interface InitialsAvatarProps {
  name: string;
  size?: keyof typeof SIZES;
  tone?: Tone;
}

/** Decorative: the name is shown or announced beside it. */
export function InitialsAvatar({ name, size = 'regular', tone = 'primary' }: InitialsAvatarProps) {
  const { foreground, backgroundClass } = TONE_COLORS[tone];
  const { containerClass, textVariant } = SIZES[size];
  return (
    <View
      aria-hidden
      className={`items-center justify-center rounded-pill ${containerClass} ${backgroundClass}`}
    >
      <AppText variant={textVariant} weight="bold" color={foreground} allowFontScaling={false}>
        {formatInitials(name)}
      </AppText>
    </View>
  );
}
