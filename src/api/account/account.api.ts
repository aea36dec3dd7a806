import type {
  AbsenceRequest,
  AbsenceSetting,
  DeviceSessionPage,
  PasswordChange,
  PersonPage,
  UserProfile,
} from '../api.types';
import type { ApiClient } from '../createApiClient';
import { encodePath, getJson, postJson, type QueryOf } from '../requests';

export function getProfile(client: ApiClient): Promise<UserProfile> {
  return getJson(client, '/me');
}

export function changeOwnPassword(client: ApiClient, change: PasswordChange): Promise<void> {
  return postJson(client, '/me/password', change);
}

export function listSessions(client: ApiClient, query?: QueryOf<'listSessions'>): Promise<DeviceSessionPage> {
  return getJson(client, '/me/sessions', query);
}

export async function deleteSession(client: ApiClient, sessionId: string): Promise<void> {
  await client.delete(encodePath`/me/sessions/${sessionId}`);
}

export function getAbsence(client: ApiClient): Promise<AbsenceSetting> {
  return getJson(client, '/me/absence');
}

export async function setAbsence(client: ApiClient, absence: AbsenceRequest): Promise<AbsenceSetting> {
  return (await client.put<AbsenceSetting>('/me/absence', absence)).data;
}

export async function deleteAbsence(client: ApiClient): Promise<void> {
  await client.delete('/me/absence');
}

export function listPeople(client: ApiClient, query?: QueryOf<'listPeople'>): Promise<PersonPage> {
  return getJson(client, '/people', query);
}
