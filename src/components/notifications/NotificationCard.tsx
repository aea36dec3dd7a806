import { memo } from 'react';
import { View } from 'react-native';

import type { NotificationItem } from '../../api/api.types';
import { formatClockTime } from '../../lib/dates';
import type { Tone } from '../../theme';
import type { IconName } from '../AppIcon';
import { AppText } from '../AppText';
import { IconTile } from '../IconTile';
import { PressableCard } from '../SurfaceCard';

const KIND_ICONS: Record<NotificationItem['kind'], { icon: IconName; tone: Tone }> = {
  taskAssigned: { icon: 'file-tray-outline', tone: 'primary' },
  taskDue: { icon: 'alarm-outline', tone: 'warning' },
  instanceEnded: { icon: 'flag-outline', tone: 'neutral' },
  commentAdded: { icon: 'chatbubble-outline', tone: 'primary' },
};

interface NotificationCardProps {
  notification: NotificationItem;
  onPress(notification: NotificationItem): void;
}

export const NotificationCard = memo(function NotificationCard({
  notification,
  onPress,
}: NotificationCardProps) {
  const { kind, title, body, createdAt, isRead } = notification;
  const time = formatClockTime(createdAt);
  return (
    <PressableCard
      accessibilityLabel={[!isRead && 'Unread', title, body, time].filter(Boolean).join(', ')}
      onPress={() => onPress(notification)}
      className="flex-row items-start gap-3"
    >
      <IconTile {...KIND_ICONS[kind]} />
      <View className="flex-1 gap-0.5">
        <AppText variant="cardTitle" weight={isRead ? 'regular' : 'semibold'} numberOfLines={3}>
          {title}
        </AppText>
        <AppText variant="secondary" color="textMuted" numberOfLines={3}>
          {body}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {time}
        </AppText>
      </View>
      {!isRead && <View className="mt-1.5 h-2.5 w-2.5 rounded-pill bg-primary" />}
    </PressableCard>
  );
});
