import type { NotificationPage, NotificationSelection, PushDevice } from '../api.types';
import type { ApiClient } from '../createApiClient';
import { getJson, postJson, type QueryOf } from '../requests';

export function registerDevice(client: ApiClient, device: PushDevice): Promise<void> {
  return postJson(client, '/push/register', device);
}

export async function unregisterDevice(client: ApiClient, device: PushDevice): Promise<void> {
  await client.delete('/push/register', { data: device });
}

export function listNotifications(
  client: ApiClient,
  query?: QueryOf<'listNotifications'>,
): Promise<NotificationPage> {
  return getJson(client, '/notifications', query);
}

export function markNotificationsRead(client: ApiClient, selection: NotificationSelection): Promise<void> {
  return postJson(client, '/notifications/read', selection);
}

export function getEventsUrl(serverUrl: string): string {
  return `${serverUrl.replace(/^http/, 'ws')}/events`;
}
