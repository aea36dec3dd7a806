import { Pressable, View } from 'react-native';

import type { ColorToken } from '../theme';
import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';

const VARIANTS = {
  plain: { containerClass: 'bg-transparent', color: 'text' },
  outlined: { containerClass: 'border border-border bg-surface', color: 'text' },
  tinted: { containerClass: 'bg-primary-tint', color: 'primaryText' },
  muted: { containerClass: 'bg-surface-muted', color: 'textMuted' },
  primary: { containerClass: 'bg-primary', color: 'onPrimary' },
} as const;

const MAX_BADGE_COUNT = 99;

interface IconButtonProps {
  icon: IconName;
  /** The accessibility label. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  color?: ColorToken;
  badgeCount?: number;
  isDisabled?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = VARIANTS[variant].color,
  badgeCount = 0,
  isDisabled = false,
  className = '',
}: IconButtonProps) {
  const stateClass = isDisabled ? 'opacity-40' : '';
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`h-touch w-touch items-center justify-center rounded-pill active:opacity-60 ${VARIANTS[variant].containerClass} ${stateClass} ${className}`}
    >
      <AppIcon name={icon} size={22} color={color} />
      {badgeCount > 0 && (
        <View className="absolute -right-1 -top-1 min-w-5 items-center rounded-pill bg-primary px-1 py-0.5">
          <AppText variant="caption" weight="bold" color="onPrimary" maxFontSizeMultiplier={1.2}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </AppText>
        </View>
      )}
    </Pressable>
  );
}
