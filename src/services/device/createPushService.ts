import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

import { registerDevice, unregisterDevice } from '../../api/notifications/notifications.api';
import type { NotificationTap, PushPermission, PushService } from '../PushService';

const CHANNEL_ID = 'tasks';
const BACKGROUND_TASK_NAME = 'countersign-background-sync';
const BACKGROUND_INTERVAL_MINUTES = 15;

/** Must run while the entry module loads: the system unregisters a task that is not defined by then. */
export function defineBackgroundSync(synchronize: () => Promise<void>): void {
  TaskManager.defineTask(BACKGROUND_TASK_NAME, () =>
    synchronize().then(
      () => BackgroundTask.BackgroundTaskResult.Success,
      () => BackgroundTask.BackgroundTaskResult.Failed,
    ),
  );
}

function toPushPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PushPermission {
  if (granted) return 'granted';
  // Android 13 reports `denied` before the first request.
  return canAskAgain ? 'undetermined' : 'denied';
}

function readString(value: unknown): string | undefined {
  return typeof value === 'string' ? value : undefined;
}

function toNotificationTap({
  notification,
}: Notifications.NotificationResponse): NotificationTap | undefined {
  const { identifier, content } = notification.request;
  const connectionId = readString(content.data?.connectionId);
  if (!connectionId) return undefined;
  return {
    tapId: identifier,
    connectionId,
    taskId: readString(content.data?.taskId),
    instanceId: readString(content.data?.instanceId),
    notificationId: readString(content.data?.notificationId),
  };
}

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Tasks and updates',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function dismissNotifications(connectionId: string): Promise<void> {
  for (const { request } of await Notifications.getPresentedNotificationsAsync()) {
    if (request.content.data?.connectionId === connectionId) {
      await Notifications.dismissNotificationAsync(request.identifier);
    }
  }
}

export function createPushService(): PushService {
  // Without a handler, a notification raised in the foreground is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    register: (_connectionId, { client, deviceId }) => registerDevice(client, { deviceId }),
    async unregister(connectionId, { client, deviceId }) {
      await Promise.all([dismissNotifications(connectionId), unregisterDevice(client, { deviceId })]);
    },
    onNotificationTap(handler) {
      function handleResponse(response: Notifications.NotificationResponse | null) {
        if (!response) return;
        Notifications.clearLastNotificationResponse();
        const tap = toNotificationTap(response);
        if (tap) handler(tap);
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      handleResponse(Notifications.getLastNotificationResponse());
      return () => subscription.remove();
    },
    getPermission: async () => toPushPermission(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      // Android shows no prompt until the app has a channel.
      await createAndroidChannel();
      return (await Notifications.requestPermissionsAsync()).granted ? 'granted' : 'denied';
    },
    async present({ id, title, body, target }) {
      await createAndroidChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: `${target.connectionId}/${id}`,
        content: { title, body, data: { ...target }, sound: true },
        trigger: Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null,
      });
    },
    setBackgroundSyncEnabled: (isEnabled) =>
      isEnabled
        ? BackgroundTask.registerTaskAsync(BACKGROUND_TASK_NAME, {
            minimumInterval: BACKGROUND_INTERVAL_MINUTES,
          })
        : BackgroundTask.unregisterTaskAsync(BACKGROUND_TASK_NAME),
  };
}
