import { useCallback, useMemo } from 'react';

import type { NotificationItem } from '../api/api.types';
import { toApiError } from '../api/ApiError';
import {
  CardList,
  IconButton,
  LoadErrorState,
  ScreenFrame,
  SectionHeading,
  SkeletonRows,
  StackHeader,
  StateMessage,
} from '../components';
import { NotificationCard } from '../components/notifications/NotificationCard';
import { OfflineBanner } from '../components/sync/SyncBanners';
import { type NotificationFeed, useNotificationFeed } from '../hooks/useNotifications';
import { useOpenWorkItem } from '../hooks/useOpenWorkItem';
import { useShowToast } from '../hooks/useShowToast';
import { formatRelativeDay } from '../lib/dates';
import type { AppScreenProps } from '../navigation/types';

type FeedRow = NotificationItem | { id: string; heading: string };

const getRowType = (row: FeedRow) => ('heading' in row ? 'heading' : 'notification');

function insertDayHeadings(notifications: NotificationItem[]): FeedRow[] {
  let previousDay: string | undefined;
  return notifications.flatMap((notification) => {
    const day = formatRelativeDay(notification.createdAt);
    if (day === previousDay) return [notification];
    previousDay = day;
    return [{ id: `heading-${notification.id}`, heading: day }, notification];
  });
}

function FeedFallback({ feed }: { feed: NotificationFeed }) {
  if (feed.isLoading) return <SkeletonRows />;
  if (!feed.data && feed.error) {
    return (
      <LoadErrorState
        title="Couldn’t load your notifications"
        message={feed.error.message}
        onRetry={feed.refresh}
      />
    );
  }
  return (
    <StateMessage
      icon="notifications-outline"
      title="No notifications yet"
      message="New tasks, reminders, comments and the outcome of your requests appear here."
    />
  );
}

export function NotificationsScreen({ navigation }: AppScreenProps<'Notifications'>) {
  const feed = useNotificationFeed();
  const { items, markRead } = feed;
  const openWorkItem = useOpenWorkItem();
  const showToast = useShowToast();
  const rows = useMemo(() => insertDayHeadings(items), [items]);

  const openNotification = useCallback(
    ({ id, isRead, taskId, instanceId }: NotificationItem) =>
      void openWorkItem({ taskId, instanceId, notificationId: isRead ? undefined : id }),
    [openWorkItem],
  );

  const renderRow = useCallback(
    (row: FeedRow) =>
      'heading' in row ? (
        <SectionHeading title={row.heading} />
      ) : (
        <NotificationCard notification={row} onPress={openNotification} />
      ),
    [openNotification],
  );

  function markAllRead() {
    markRead().catch((error: unknown) => showToast(toApiError(error).message, 'danger'));
  }

  return (
    <ScreenFrame>
      <StackHeader
        title="Notifications"
        onBack={navigation.goBack}
        actions={
          Boolean(feed.data?.unreadCount) && (
            <IconButton
              icon="checkmark-done"
              label="Mark all read"
              color="primaryText"
              onPress={markAllRead}
            />
          )
        }
      />
      <CardList
        rows={rows}
        renderRow={renderRow}
        getItemType={getRowType}
        source={feed}
        header={<OfflineBanner updatedAt={feed.updatedAt} />}
        fallback={<FeedFallback feed={feed} />}
      />
    </ScreenFrame>
  );
}
