import { View } from 'react-native';

import { useIsLargeText } from '../hooks/useIsLargeText';
import { TONE_COLORS, type Tone } from '../theme';
import { AppIcon, type IconName } from './AppIcon';

const SIZES = {
  row: { containerClass: 'h-10 w-10 rounded-control', iconSize: 20 },
  sheet: { containerClass: 'h-16 w-16 self-center rounded-pill', iconSize: 32 },
  hero: { containerClass: 'h-24 w-24 self-center rounded-pill', iconSize: 46 },
};

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: keyof typeof SIZES;
}

export function IconTile({ icon, tone = 'primary', size = 'row' }: IconTileProps) {
  const { foreground, backgroundClass } = TONE_COLORS[tone];
  const { containerClass, iconSize } = SIZES[size];
  const isLargeText = useIsLargeText();
  if (size === 'row' && isLargeText) return null;
  return (
    <View className={`items-center justify-center ${containerClass} ${backgroundClass}`}>
      <AppIcon name={icon} size={iconSize} color={foreground} />
    </View>
  );
}
