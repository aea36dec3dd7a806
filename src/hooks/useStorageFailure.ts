import { useSyncExternalStore } from 'react';

import { useAccount } from '../../context/AccountContext';
import { useDataRuntime } from '../../context/DataContext';
import type { StorageFailure } from '../store/persistence/createPersistence';

/** Reports that drafts, connections or settings could not be read or written. */
export function useStorageFailure(): { failure: StorageFailure | null; retry(): Promise<unknown> } {
  const { persistence } = useAccount();
  const { appPersistence } = useDataRuntime();
  const accountFailure = useSyncExternalStore(persistence.onFailureChange, persistence.getFailure);
  const appFailure = useSyncExternalStore(appPersistence.onFailureChange, appPersistence.getFailure);
  return {
    failure: accountFailure ?? appFailure,
    retry: () => Promise.all([persistence.retry(), appPersistence.retry()]),
  };
}
