import { getAbsence, getProfile, listSessions } from '../../api/account/account.api';
import { useCachedList } from '../useCachedList';
import { useCachedResource } from '../useCachedResource';

export const ABSENCE_CACHE_KEY = 'account/absence';
export const SESSIONS_CACHE_KEY = 'account/sessions';

export function useUserProfile() {
  return useCachedResource('account/profile', getProfile);
}

export function useAbsenceSetting() {
  return useCachedResource(ABSENCE_CACHE_KEY, getAbsence);
}

export function useDeviceSessions() {
  return useCachedList(SESSIONS_CACHE_KEY, (client, cursor) => listSessions(client, { cursor }));
}
