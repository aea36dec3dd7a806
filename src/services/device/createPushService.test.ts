import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

import { StubServer } from '../../../dev/testing/StubServer';
import { createApiClient } from '../../api/createApiClient';
import { createPushService, defineBackgroundSync } from './createPushService';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const notifications = jest.mocked(Notifications);
const isAndroid = Platform.OS === 'android';

function buildNotification(identifier: string, data: object) {
  return { request: { identifier, content: { data } } } as Notifications.Notification;
}

function buildPermission(granted: boolean, canAskAgain: boolean) {
  return { granted, canAskAgain } as Notifications.NotificationPermissionsStatus;
}

function buildRegistration(server: StubServer) {
  return {
    client: createApiClient({ serverUrl: server.url, isConnected: () => true }),
    deviceId: 'device-1',
  };
}

beforeEach(() => jest.resetAllMocks());

it('posts the device id to register', async () => {
  const server = new StubServer();
  server.intercept = () => ({});

  await createPushService().register('harbor', buildRegistration(server));

  expect(server.requests).toMatchObject([{ route: 'POST /push/register', body: { deviceId: 'device-1' } }]);
});

it("dismisses only the unregistered connection's notifications", async () => {
  const server = new StubServer();
  server.intercept = () => ({});
  notifications.getPresentedNotificationsAsync.mockResolvedValue([
    buildNotification('first', { connectionId: 'harbor' }),
    buildNotification('second', { connectionId: 'northfield' }),
  ]);

  await createPushService().unregister('harbor', buildRegistration(server));

  expect(notifications.dismissNotificationAsync.mock.calls).toEqual([['first']]);
});

it.each([
  [true, true, 'granted'],
  [false, true, 'undetermined'],
  [false, false, 'denied'],
])('reads granted=%s and canAskAgain=%s as %s', async (granted, canAskAgain, expected) => {
  notifications.getPermissionsAsync.mockResolvedValue(buildPermission(granted, canAskAgain));

  await expect(createPushService().getPermission()).resolves.toBe(expected);
});

it('creates the Android channel before it asks for permission', async () => {
  notifications.requestPermissionsAsync.mockImplementation(async () => {
    const hasChannel = notifications.setNotificationChannelAsync.mock.calls.length > 0;
    return buildPermission(hasChannel || !isAndroid, true);
  });

  await expect(createPushService().requestPermission()).resolves.toBe('granted');
});

it('raises a notification at once, with its target as data', async () => {
  const target = { connectionId: 'harbor', taskId: '42' };

  await createPushService().present({ id: '1', title: 'Forklift', body: 'Inspect', target });

  expect(notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'harbor/1',
    content: expect.objectContaining({ data: target }),
    trigger: isAndroid ? { channelId: 'tasks' } : null,
  });
});

it('delivers and clears the tap that launched the app', () => {
  const notification = buildNotification('harbor/1', { connectionId: 'harbor', taskId: '42' });
  notifications.getLastNotificationResponse.mockReturnValue({ notification, actionIdentifier: 'default' });
  const handler = jest.fn();

  createPushService().onNotificationTap(handler);

  expect(handler).toHaveBeenCalledWith({ tapId: 'harbor/1', connectionId: 'harbor', taskId: '42' });
  expect(notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

it('schedules the task that it defines, at the shortest interval', async () => {
  defineBackgroundSync(async () => undefined);

  await createPushService().setBackgroundSyncEnabled(true);

  const definedName = jest.mocked(TaskManager.defineTask).mock.calls[0]?.[0];
  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(definedName, { minimumInterval: 15 });
});
