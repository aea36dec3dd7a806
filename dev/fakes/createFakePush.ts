import { registerDevice, unregisterDevice } from '../../src/api/notifications/notifications.api';
import { createEmitter } from '../../src/lib/emitter';
import { createId } from '../../src/lib/createId';
import type {
  LocalNotification,
  NotificationTap,
  NotificationTarget,
  PushPermission,
  PushService,
} from '../../src/services/PushService';

export interface FakePush extends PushService {
  state: {
    permission: PushPermission;
    /** What the user answers at the system prompt. */
    promptAnswer: 'granted' | 'denied';
    isBackgroundSyncEnabled: boolean;
    registeredConnectionIds: Set<string>;
    /** The notification tray, oldest first. */
    presented: LocalNotification[];
  };
  setPermission(permission: PushPermission): void;
  /** Taps a notification. While the app is closed, the tap is delivered at its next launch. */
  tap(target: NotificationTarget, tapId?: string): void;
}

export function createFakePush(): FakePush {
  const taps = createEmitter<NotificationTap>();
  let launchTap: NotificationTap | undefined;
  const state: FakePush['state'] = {
    permission: 'undetermined',
    promptAnswer: 'granted',
    isBackgroundSyncEnabled: false,
    registeredConnectionIds: new Set(),
    presented: [],
  };

  return {
    state,
    tap(target, tapId = createId()) {
      launchTap = { ...target, tapId };
      taps.emit(launchTap);
    },
    onNotificationTap(handler) {
      function deliverTap(tap: NotificationTap) {
        launchTap = undefined;
        handler(tap);
      }
      if (launchTap) deliverTap(launchTap);
      return taps.subscribe(deliverTap);
    },
    async register(connectionId, { client, deviceId }) {
      await registerDevice(client, { deviceId });
      state.registeredConnectionIds.add(connectionId);
    },
    async unregister(connectionId, { client, deviceId }) {
      state.presented = state.presented.filter(({ target }) => target.connectionId !== connectionId);
      await unregisterDevice(client, { deviceId });
      state.registeredConnectionIds.delete(connectionId);
    },
    setPermission: (permission) => void (state.permission = permission),
    getPermission: async () => state.permission,
    async requestPermission() {
      if (state.permission === 'undetermined') state.permission = state.promptAnswer;
      return state.permission;
    },
    present: async (notification) => void state.presented.push(notification),
    setBackgroundSyncEnabled: async (isEnabled) => void (state.isBackgroundSyncEnabled = isEnabled),
  };
}
