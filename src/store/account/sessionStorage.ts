import type { SessionTokens } from '../../api/createSession';
import type { SecureStorageService } from '../../services/SecureStorageService';
import { getSessionKey } from '../persistence/storageKeys';

export interface SessionOwner {
  connectionId: string;
  userId: string;
}

/** Returns null unless the stored tokens belong to `owner.userId`. */
export async function loadSessionTokens(
  storage: SecureStorageService,
  owner: SessionOwner,
): Promise<SessionTokens | null> {
  const json = await storage.getItem(getSessionKey(owner.connectionId));
  if (json === null) return null;
  const { userId, ...tokens }: SessionTokens & { userId: string } = JSON.parse(json);
  return userId === owner.userId ? tokens : null;
}

export function saveSessionTokens(
  storage: SecureStorageService,
  owner: SessionOwner,
  tokens: SessionTokens,
): Promise<void> {
  return storage.setItem(
    getSessionKey(owner.connectionId),
    JSON.stringify({ ...tokens, userId: owner.userId }),
  );
}
