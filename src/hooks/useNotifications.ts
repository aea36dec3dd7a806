import { useCallback } from 'react';

import { useAccount } from '../../context/AccountContext';
import { useAppSelector, useDataRuntime } from '../../context/DataContext';
import type { NotificationPage } from '../api/api.types';
import { listNotifications, markNotificationsRead } from '../api/notifications/notifications.api';
import { selectNotificationsEnabled } from '../store/app/settingsSlice';
import { type CachedList, useCachedList } from './useCachedList';
import { useCachedResource } from './useCachedResource';

export interface NotificationFeed extends CachedList<NotificationPage> {
  markRead: ReturnType<typeof useMarkFeedRead>;
}

export interface NotificationsSetting {
  isEnabled: boolean;
  /** Resolves with the resulting setting, which stays off when the system permission is refused. */
  setEnabled(isEnabled: boolean): Promise<boolean>;
}

export function useNotificationFeed(): NotificationFeed {
  const list = useCachedList('notifications/list', (client, cursor) => listNotifications(client, { cursor }));
  return { ...list, markRead: useMarkFeedRead() };
}

/** The function marks `ids` as read, or every notification without `ids`. It rejects with an `ApiError`. */
export function useMarkFeedRead(): (ids?: string[]) => Promise<void> {
  const { cache, client } = useAccount();
  return useCallback(
    async (ids) => {
      await markNotificationsRead(client, { ids });
      cache.invalidate('notifications/');
    },
    [cache, client],
  );
}

export function useUnreadFeedCount(): number {
  const { data } = useCachedResource('notifications/unread', async (client) => {
    return (await listNotifications(client, { limit: 1 })).unreadCount;
  });
  return data ?? 0;
}

export function useNotificationsSetting(): NotificationsSetting {
  const { pushController } = useDataRuntime();
  return { isEnabled: useAppSelector(selectNotificationsEnabled), setEnabled: pushController.setEnabled };
}
