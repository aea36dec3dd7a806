import { View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { TONE_COLORS, type Tone } from '../theme';
import { AppButton } from './AppButton';
import { AppIcon, type IconName } from './AppIcon';
import { AppText, MAX_CONTROL_TEXT_SCALE } from './AppText';

export const TONE_ICONS: Record<Tone, IconName> = {
  primary: 'information-circle',
  success: 'checkmark-circle',
  warning: 'alert-circle',
  danger: 'alert-circle',
  neutral: 'information-circle',
};

interface NoticeBannerProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void; accessibilityLabel?: string };
}

/** An inline message. A `danger` banner, or a `warning` that offers a remedy, is announced to screen readers. */
export function NoticeBanner({
  message,
  tone = 'primary',
  icon = TONE_ICONS[tone],
  action,
}: NoticeBannerProps) {
  const { foreground, backgroundClass } = TONE_COLORS[tone];
  const isError = tone === 'danger' || (tone === 'warning' && action !== undefined);
  useAnnouncement(isError ? message : undefined);
  return (
    <View className={`flex-row items-center gap-3 rounded-control px-3.5 ${backgroundClass}`}>
      <AppIcon name={icon} size={18} color={foreground} />
      <AppText
        role={isError ? 'alert' : undefined}
        variant="secondary"
        color={foreground}
        maxFontSizeMultiplier={MAX_CONTROL_TEXT_SCALE}
        className="flex-1 py-3"
      >
        {message}
      </AppText>
      {action && <AppButton {...action} variant="plain" size="compact" className="-mr-2 max-w-[45%]" />}
    </View>
  );
}
