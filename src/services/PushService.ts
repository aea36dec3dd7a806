import type { ApiClient } from '../api/createApiClient';
import type { Unsubscribe } from '../lib/emitter';

/** `undetermined` means that the system will still show its prompt. */
export type PushPermission = 'granted' | 'denied' | 'undetermined';

export interface NotificationTarget {
  connectionId: string;
  taskId?: string;
  instanceId?: string;
  /** The entry of the server's feed that a tap marks as read. */
  notificationId?: string;
}

export interface NotificationTap extends NotificationTarget {
  /** The same for a tap that Android replays. */
  tapId: string;
}

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  target: NotificationTarget;
}

export interface PushRegistration {
  /** The authorized client of the connection. */
  client: ApiClient;
  deviceId: string;
}

/** Notifications without a push vendor: the app collects them and raises them locally. */
export interface PushService {
  register(connectionId: string, registration: PushRegistration): Promise<void>;
  /** Also dismisses the connection's notifications, even when the server cannot be reached. */
  unregister(connectionId: string, registration: PushRegistration): Promise<void>;
  /** Calls `handler` with the tap that launched the app, if any, and with every later one. */
  onNotificationTap(handler: (tap: NotificationTap) => void): Unsubscribe;
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  present(notification: LocalNotification): Promise<void>;
  /** Schedules or cancels the task that collects notifications while the app is closed. */
  setBackgroundSyncEnabled(isEnabled: boolean): Promise<void>;
}
