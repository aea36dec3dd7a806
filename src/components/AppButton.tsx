import { ActivityIndicator, Pressable } from 'react-native';

import { useAppTheme } from '../theme';
import { AppIcon, type IconName } from './AppIcon';
import { AppText, MAX_CONTROL_TEXT_SCALE } from './AppText';

const VARIANTS = {
  primary: { containerClass: 'bg-primary', color: 'onPrimary' },
  secondary: { containerClass: 'border border-border bg-surface', color: 'text' },
  tinted: { containerClass: 'bg-primary-tint', color: 'primaryText' },
  destructive: { containerClass: 'bg-danger-tint', color: 'danger' },
  plain: { containerClass: 'bg-transparent', color: 'primaryText' },
} as const;

export type ButtonVariant = keyof typeof VARIANTS;

export interface AppButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** `compact` has small text and narrow padding, for an action inside a row or a banner. */
  size?: 'regular' | 'compact';
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers when the label alone is ambiguous. */
  accessibilityLabel?: string;
  className?: string;
}

export function AppButton({
  label,
  onPress,
  variant = 'primary',
  icon,
  size = 'regular',
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = label,
  className = '',
}: AppButtonProps) {
  const { colors } = useAppTheme();
  const { containerClass, color } = VARIANTS[variant];
  const isCompact = size === 'compact';
  const sizeClass = isCompact ? 'min-h-touch min-w-touch px-2' : 'min-h-[52px] px-3';
  const stateClass = isDisabled ? 'opacity-50' : '';

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-control py-2 active:opacity-70 ${containerClass} ${sizeClass} ${stateClass} ${className}`}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isBusy && <AppIcon name={icon} size={isCompact ? 16 : 20} color={color} />}
      <AppText
        variant={isCompact ? 'label' : 'cardTitle'}
        color={color}
        maxFontSizeMultiplier={MAX_CONTROL_TEXT_SCALE}
        className="shrink text-center"
      >
        {label}
      </AppText>
    </Pressable>
  );
}
