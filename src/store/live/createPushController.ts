import type { NotificationItem } from '../../api/api.types';
import type { ApiClient } from '../../api/createApiClient';
import { coalesceCalls } from '../../lib/coalesceCalls';
import type { AppServices } from '../../services/AppServices';
import type { Account } from '../account/openAccount';
import { connectionUpdated, selectConnection } from '../app/connectionsSlice';
import type { AppStore } from '../app/createAppStore';
import { notificationsToggled, selectNotificationsEnabled } from '../app/settingsSlice';

/** The text for a connection with biometric unlock, which must not reveal a task title. */
const PRIVATE_BODIES: Record<NotificationItem['kind'], string> = {
  taskAssigned: 'You have a new task.',
  taskDue: 'A task is due.',
  instanceEnded: 'A workflow has finished.',
  commentAdded: 'There is a new comment.',
};

export interface PushController {
  /** Registers or unregisters each account to match the setting and the permission. It never rejects. */
  reconcile(): Promise<void>;
  /** Resolves with the resulting setting, which stays off when the permission is refused. */
  setEnabled(isEnabled: boolean): Promise<boolean>;
  unregister(connectionId: string, client: ApiClient): Promise<void>;
  announce(connectionId: string, notification: NotificationItem): Promise<void>;
}

interface PushControllerOptions {
  services: Pick<AppServices, 'lifecycle' | 'push'>;
  appStore: AppStore;
  listAccounts(): Account[];
}

export function createPushController({
  services,
  appStore,
  listAccounts,
}: PushControllerOptions): PushController {
  const { lifecycle, push } = services;
  const isEnabled = () => selectNotificationsEnabled(appStore.getState());
  const getRegistration = (client: ApiClient) => ({
    client,
    deviceId: appStore.getState().settings.deviceId,
  });

  async function checkPermission(): Promise<void> {
    let permission = await push.getPermission();
    if (permission === 'undetermined' && lifecycle.getState() === 'active')
      permission = await push.requestPermission();
    if (permission === 'denied') appStore.dispatch(notificationsToggled(false));
  }

  async function reconcileAccount({ connectionId, client }: Account): Promise<void> {
    const shouldRegister = isEnabled();
    const isRegistered = selectConnection(appStore.getState(), connectionId)?.pushRegisteredAt !== undefined;
    if (shouldRegister === isRegistered) return;
    await (shouldRegister ? push.register : push.unregister)(connectionId, getRegistration(client));
    const pushRegisteredAt = shouldRegister ? new Date().toISOString() : undefined;
    appStore.dispatch(connectionUpdated({ id: connectionId, changes: { pushRegisteredAt } }));
  }

  // A failed step is retried at the next start or return to the foreground.
  const reconcile = coalesceCalls(async () => {
    const accounts = listAccounts();
    if (accounts.length > 0 && isEnabled()) await checkPermission().catch(() => undefined);
    // The background task also sends the outbox, so it runs while notifications are off.
    await Promise.allSettled([
      push.setBackgroundSyncEnabled(accounts.length > 0),
      ...accounts.map(reconcileAccount),
    ]);
  });

  return {
    reconcile,
    async setEnabled(shouldEnable) {
      const isAllowed = shouldEnable && (await push.requestPermission()) === 'granted';
      appStore.dispatch(notificationsToggled(isAllowed));
      void reconcile();
      return isAllowed;
    },
    unregister: (connectionId, client) => push.unregister(connectionId, getRegistration(client)),
    async announce(connectionId, { id, kind, title, body, taskId, instanceId }) {
      const connection = selectConnection(appStore.getState(), connectionId);
      if (!connection?.isSignedIn || !isEnabled()) return;
      const text = connection.biometricEnabled
        ? { title: connection.name, body: PRIVATE_BODIES[kind] }
        : { title, body };
      await push.present({ id, ...text, target: { connectionId, taskId, instanceId, notificationId: id } });
    },
  };
}
