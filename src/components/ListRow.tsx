import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { Tone } from '../theme';
import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';
import { IconTile } from './IconTile';

// A trailing control moves to its own line when it would leave the title too little width.
const ROW_CLASS = 'min-h-14 flex-row flex-wrap items-center justify-end gap-x-3 gap-y-1 px-card-padding py-3';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon tile, for example with an avatar. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. `null` removes it. */
  trailing?: ReactNode;
  onPress?: () => void;
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading = icon && <IconTile icon={icon} tone={tone} />,
  onPress,
  trailing = onPress && <AppIcon name="chevron-forward" size={18} color="textMuted" />,
  accessibilityLabel = subtitle ? `${title}, ${subtitle}` : title,
}: ListRowProps) {
  const content = (
    <>
      {leading}
      <View className="shrink grow basis-28">
        <AppText variant="cardTitle">{title}</AppText>
        {!!subtitle && (
          <AppText variant="secondary" color="textMuted">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
    </>
  );
  if (!onPress) return <View className={ROW_CLASS}>{content}</View>;
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className={`${ROW_CLASS} active:bg-surface-muted`}
    >
      {content}
    </Pressable>
  );
}

/** A read-only value inside a RowGroup. A long value wraps below its label. */
export function ValueRow({ label, value }: { label: string; value: string }) {
  return (
    <View accessible className="flex-row flex-wrap justify-between gap-x-4 px-card-padding py-3">
      <AppText color="textMuted" className="max-w-full">
        {label}
      </AppText>
      <AppText weight="semibold" className="max-w-full">
        {value}
      </AppText>
    </View>
  );
}
