export const APP_STATE_KEY = 'app';

export function getConnectionKeyPrefix(connectionId: string): string {
  return `connections/${connectionId}/`;
}

/** The directory of one user on one connection, and the prefix of their storage keys. */
export function getAccountPath(connectionId: string, userId: string): string {
  // The server chooses `userId`, so it must not be able to name another directory.
  const segment = encodeURIComponent(userId).replace(/[.%]/g, '_');
  return `${getConnectionKeyPrefix(connectionId)}${segment}`;
}

export const WORK_KEY_SUFFIX = '/work';

/** Marks the keys and the directory whose content the server can supply again. */
export const CACHE_SEGMENT = '/cache';

export function isCacheKey(key: string): boolean {
  return /^connections\/[^/]+\/[^/]+\/cache\//.test(key);
}

export function getSessionKey(connectionId: string): string {
  return `session.${connectionId}`;
}
