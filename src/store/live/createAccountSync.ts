import type { LiveEvent, NotificationItem } from '../../api/api.types';
import type { ApiClient } from '../../api/createApiClient';
import type { Session } from '../../api/createSession';
import { getEventsUrl, listNotifications } from '../../api/notifications/notifications.api';
import { getVersion } from '../../api/system/system.api';
import type { AppServices } from '../../services/AppServices';
import type { AccountStore } from '../account/createAccountStore';
import type { Prefetcher } from '../cache/createPrefetcher';
import type { ResponseCache } from '../cache/createResponseCache';
import { createLiveConnection } from './createLiveConnection';
import { baselineEstablished, notificationsSeen } from './feedSlice';

/** Events within this time share one reload. */
const EVENT_BATCH_MS = 250;
/** The limit for one catch-up. Older unread notifications appear only in the list. */
const MAX_ANNOUNCED_COUNT = 5;

export interface AccountSync {
  /** Reloads what a change to a task or instance can affect. */
  refreshWorkflowData(): void;
  /** Sends the outbox, reloads everything and, in the foreground, opens the socket. It never rejects. */
  synchronize(): Promise<void>;
  /** Closes the socket until the next `synchronize`. */
  suspend(): void;
}

interface AccountSyncOptions {
  serverUrl: string;
  services: Pick<AppServices, 'lifecycle' | 'network'>;
  client: ApiClient;
  session: Session;
  store: AccountStore;
  cache: ResponseCache;
  prefetcher: Prefetcher;
  sendOutbox(): Promise<void>;
  announce(notification: NotificationItem): Promise<void>;
}

/** Keeps one account current. Its failures show as the offline banner, and the next sync repeats the work. */
export function createAccountSync(options: AccountSyncOptions): AccountSync {
  const { client, session, store, cache, prefetcher, announce } = options;
  const { lifecycle, network } = options.services;
  let batchTimer: ReturnType<typeof setTimeout> | undefined;

  function refreshWorkflowData(): void {
    ['tasks/', 'instances/', 'reports/', 'notifications/'].forEach((keyPrefix) =>
      cache.invalidate(keyPrefix),
    );
    prefetcher.syncTasks().catch(() => undefined);
  }

  /** Takes `notifications` newest first, and announces each unread one at most once. */
  async function receiveNotifications(
    notifications: NotificationItem[],
    shouldAnnounce: boolean,
  ): Promise<void> {
    const { seenIds } = store.getState().feed;
    const unseen = notifications.filter(({ id }) => !seenIds.includes(id));
    store.dispatch(notificationsSeen(unseen.map(({ id }) => id)));
    if (!shouldAnnounce) return;
    const unread = unseen.filter(({ isRead }) => !isRead).slice(0, MAX_ANNOUNCED_COUNT);
    await Promise.allSettled(unread.reverse().map(announce));
  }

  async function collectNotifications(): Promise<void> {
    const { items } = await listNotifications(client);
    const { hasBaseline } = store.getState().feed;
    store.dispatch(baselineEstablished());
    await receiveNotifications(items, hasBaseline);
  }

  async function catchUp(): Promise<void> {
    cache.invalidate();
    await Promise.allSettled([
      options.sendOutbox(),
      collectNotifications(),
      prefetcher.syncTasks(),
      prefetcher.syncDefinitions(),
    ]);
  }

  function handleEvent({ type, notification }: LiveEvent): void {
    if (type === 'ready') void catchUp();
    if (notification) void receiveNotifications([notification], true);
    if (type !== 'notification' && type !== 'instanceChanged') return;
    batchTimer ??= setTimeout(() => {
      batchTimer = undefined;
      refreshWorkflowData();
    }, EVENT_BATCH_MS);
  }

  /** Detects that the server is reachable again, even where a proxy blocks the socket. */
  function probeServer(): void {
    if (!store.getState().status.isServerReachable) getVersion(client).then(catchUp, () => undefined);
  }

  const url = getEventsUrl(options.serverUrl);
  const live = createLiveConnection({ url, network, session, onEvent: handleEvent, onDropped: probeServer });

  return {
    refreshWorkflowData,
    async synchronize() {
      if (!network.isConnected()) return;
      if (lifecycle.getState() !== 'background') live.connect();
      await catchUp();
    },
    suspend() {
      live.disconnect();
      clearTimeout(batchTimer);
      batchTimer = undefined;
    },
  };
}
