import type { AppServices } from '../../services/AppServices';
import { removeKeysWithPrefix } from '../persistence/createChunkedStorage';
import { readStoredSlice } from '../persistence/createPersistence';
import {
  CACHE_SEGMENT,
  getAccountPath,
  getConnectionKeyPrefix,
  getSessionKey,
  WORK_KEY_SUFFIX,
} from '../persistence/storageKeys';
import type { WorkState } from '../work/work.types';
import { countUnsentItems } from '../work/workSelectors';
import { WORK_FORMAT } from '../work/workSlice';
import type { SessionOwner } from './sessionStorage';

type StorageServices = Pick<AppServices, 'files' | 'secureStorage' | 'storage'>;

/** Deletes a user's tokens and cache, and keeps their drafts. Each step runs even if another fails. */
export async function deleteSessionData(
  services: StorageServices,
  { connectionId, userId }: SessionOwner,
): Promise<void> {
  const cachePath = getAccountPath(connectionId, userId) + CACHE_SEGMENT;
  await Promise.allSettled([
    services.secureStorage.removeItem(getSessionKey(connectionId)),
    removeKeysWithPrefix(services.storage, `${cachePath}/`),
    services.files.deleteDirectory(cachePath),
  ]);
}

/** Deletes the tokens, and the rows and files of every user of a connection. */
export async function deleteConnectionData(services: StorageServices, connectionId: string): Promise<void> {
  const prefix = getConnectionKeyPrefix(connectionId);
  await services.secureStorage.removeItem(getSessionKey(connectionId));
  await removeKeysWithPrefix(services.storage, prefix);
  await services.files.deleteDirectory(prefix.slice(0, -1));
}

export async function listWorkKeys({ storage }: StorageServices, connectionId: string): Promise<string[]> {
  const prefix = getConnectionKeyPrefix(connectionId);
  return (await storage.getAllKeys()).filter(
    (key) => key.startsWith(prefix) && key.endsWith(WORK_KEY_SUFFIX),
  );
}

/** An unreadable row counts as one item, so that the user is warned before it is deleted. */
export async function countStoredUnsentItems({ storage }: StorageServices, workKey: string): Promise<number> {
  try {
    const work = await readStoredSlice<WorkState>(storage, workKey, WORK_FORMAT);
    return work ? countUnsentItems(work) : 0;
  } catch {
    return 1;
  }
}
