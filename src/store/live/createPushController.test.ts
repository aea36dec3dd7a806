import { StubServer } from '../../../dev/testing/StubServer';
import { TestDevice } from '../../../dev/testing/TestDevice';
import { buildNotification } from '../../../dev/testing/workBuilders';
import type { NotificationItem } from '../../api/api.types';
import { connectionUpdated } from '../app/connectionsSlice';
import { selectNotificationsEnabled } from '../app/settingsSlice';
import { runBackgroundSync } from '../dataRuntime';

let device: TestDevice;
let server: StubServer;
let feed: NotificationItem[];

beforeEach(async () => {
  jest.useFakeTimers();
  feed = [buildNotification('before-sign-in')];
  server = new StubServer();
  server.setHandler('GET /notifications', () => ({
    body: { items: feed, nextCursor: null, unreadCount: 0 },
  }));
  device = await TestDevice.start();
});

afterEach(async () => {
  await device.stop();
  jest.useRealTimers();
});

const isEnabled = () => selectNotificationsEnabled(device.runtime.appStore.getState());
const listPresentedIds = () => device.services.push.state.presented.map(({ id }) => id);

async function signIn() {
  await device.signIn(server);
  await jest.advanceTimersByTimeAsync(0);
}

async function restart() {
  await device.account.persistence.flush();
  await device.restart();
  await jest.advanceTimersByTimeAsync(0);
}

async function pushNotification(notification: NotificationItem) {
  feed.unshift(notification);
  server.sendEvent({ type: 'notification', notification });
  await jest.advanceTimersByTimeAsync(0);
}

describe('registration', () => {
  it('happens once after sign-in, and schedules the background task', async () => {
    await signIn();
    await restart();

    expect(server.listRequests('POST /push/register')).toHaveLength(1);
    expect(device.services.push.state.isBackgroundSyncEnabled).toBe(true);
  });

  it('is retried at the next start, with the same device id', async () => {
    server.setHandler('POST /push/register', () => ({ status: 503 }));
    await signIn();

    await restart();

    const [first, second] = server.listRequests('POST /push/register');
    expect(second?.body).toEqual(first?.body);
  });

  it('is removed when the setting is turned off', async () => {
    await signIn();

    await device.runtime.pushController.setEnabled(false);
    await jest.advanceTimersByTimeAsync(0);

    expect(device.services.push.state.registeredConnectionIds.size).toBe(0);
  });
});

describe('permission', () => {
  it('is not requested before a sign-in', async () => {
    await jest.advanceTimersByTimeAsync(0);

    expect(device.services.push.state.permission).toBe('undetermined');
  });

  it('turns the setting off when it is refused', async () => {
    device.services.push.state.promptAnswer = 'denied';

    await signIn();

    expect(isEnabled()).toBe(false);
    expect(server.listRequests('POST /push/register')).toEqual([]);
  });

  it('keeps the setting from being turned on while it is denied', async () => {
    device.services.push.setPermission('denied');

    await expect(device.runtime.pushController.setEnabled(true)).resolves.toBe(false);
  });
});

describe('delivery', () => {
  beforeEach(signIn);

  it('skips what arrived before the sign-in', () => {
    expect(listPresentedIds()).toEqual([]);
  });

  it('raises a live notification that names its connection and task', async () => {
    await pushNotification(buildNotification('1'));

    expect(device.services.push.state.presented).toMatchObject([
      { title: 'Forklift 1', target: { connectionId: device.account.connectionId, taskId: 'task-1' } },
    ]);
  });

  it('does not repeat a live notification after a restart', async () => {
    await pushNotification(buildNotification('1'));

    await restart();

    expect(listPresentedIds()).toEqual([]);
  });

  it('shows no task title for a connection with biometric unlock', async () => {
    device.runtime.appStore.dispatch(
      connectionUpdated({ id: device.account.connectionId, changes: { biometricEnabled: true } }),
    );

    await pushNotification(buildNotification('1'));

    expect(device.services.push.state.presented).toMatchObject([
      { title: 'harbor.test', body: 'You have a new task.' },
    ]);
  });

  it('raises nothing while the setting is off', async () => {
    await device.runtime.pushController.setEnabled(false);

    await pushNotification(buildNotification('1'));

    expect(listPresentedIds()).toEqual([]);
  });

  it('collects unread notifications in the background task of a closed app, once', async () => {
    await device.stop();
    device.services.lifecycle.setState('background');
    device.services.network.setConnected(true);
    feed.unshift(buildNotification('2'), buildNotification('read', { isRead: true }), buildNotification('1'));

    await runBackgroundSync(device.services);
    await runBackgroundSync(device.services);

    expect(listPresentedIds()).toEqual(['1', '2']);
  });

  it('collects notifications in the background task after an unreported reconnection', async () => {
    const { lifecycle, network } = device.services;
    lifecycle.setState('background');
    network.setConnected(false);
    feed.unshift(buildNotification('1'));

    await runBackgroundSync(device.services);

    expect(listPresentedIds()).toEqual(['1']);
  });

  it('leaves the running app open when the background task ends', async () => {
    const { account } = device;

    await runBackgroundSync(device.services);

    expect(device.account).toBe(account);
  });
});
