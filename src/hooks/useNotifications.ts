import { useCallback } from 'react';

import { useAccount } from '../../context/AccountContext';
import { useAppSelector, useDataRuntime } from '../../context/DataContext';
import type { NotificationPage } from '../api/api.types';
import { listNotifications, markNotificationsRead } from '../api/notifications/notifications.api';
import { selectNotificationsEnabled } from '../store/app/settingsSlice';
import { type CachedList, useCachedList } from './useCachedList';
import { useCachedResource } from './useCachedResource';

export interface NotificationFeed extends CachedList<NotificationPage> {
  /** Marks `ids` as read, or every notification without `ids`. Rejects with an `ApiError`. */
  markRead(ids?: string[]): Promise<void>;
}

export interface NotificationsSetting {
  isEnabled: boolean;
  /** Resolves with the resulting setting, which stays off when the system permission is refused. */
  setEnabled(isEnabled: boolean): Promise<boolean>;
}

export function useNotificationFeed(): NotificationFeed {
  const { cache, client } = useAccount();
  const list = useCachedList('notifications/list', (_client, cursor) =>
    listNotifications(client, { cursor }),
  );
  const markRead = useCallback(
    async (ids?: string[]) => {
      await markNotificationsRead(client, { ids });
      cache.invalidate('notifications/');
    },
    [cache, client],
  );
  return { ...list, markRead };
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
