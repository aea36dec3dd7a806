import { useState } from 'react';

import { useAccount, useAccountSelector } from '../../context/AccountContext';
import type { ApiClient } from '../api/createApiClient';
import type { CacheEntry } from '../store/cache/cacheSlice';
import { useIsOffline } from './useIsOffline';
import { type Revalidation, useRevalidation } from './useRevalidation';

export interface CachedResource<Data> extends Revalidation {
  /** Stays when a refresh fails. With a `refused` error, the resource is gone or forbidden now. */
  data?: Data;
  /** True while there is neither data nor an error. */
  isLoading: boolean;
  isOffline: boolean;
  /** When `data` was received, in milliseconds since the epoch. */
  updatedAt?: number;
}

/** Returns the latest defined `value` seen for `key`, so that an eviction does not blank a screen. */
function useRetainedValue<Value>(key: string, value: Value | undefined): Value | undefined {
  const [retained, setRetained] = useState({ key, value });
  if (value !== undefined && value !== retained.value) setRetained({ key, value });
  return value ?? (retained.key === key ? retained.value : undefined);
}

/**
 * Returns the cached response for `key` at once and revalidates it with `request`. The key names
 * everything that the request depends on, under a prefix such as `instances/`.
 */
export function useCachedResource<Data>(
  key: string,
  request: (client: ApiClient) => Promise<Data>,
): CachedResource<Data> {
  const { cache, client } = useAccount();
  const storedEntry = useAccountSelector((state) => state.cache.entries[key] as CacheEntry<Data> | undefined);
  const entry = useRetainedValue(key, storedEntry);
  const revalidation = useRevalidation(key, () => cache.load(key, () => request(client)));
  const isOffline = useIsOffline();

  return {
    ...revalidation,
    data: entry?.data,
    updatedAt: entry?.updatedAt,
    isLoading: !entry && !revalidation.error,
    isOffline,
  };
}

/** Supplies `prefetched` while `resource` has no data, and offline, when the prefetch is the newer copy. */
export function usePrefetchedFallback<Data>(
  resource: CachedResource<Data>,
  key: string,
  prefetched?: Data,
): CachedResource<Data> {
  const fallback = useRetainedValue(key, prefetched);
  const shouldUseFallback = fallback !== undefined && (resource.data === undefined || resource.isOffline);
  return shouldUseFallback ? { ...resource, data: fallback, isLoading: false } : resource;
}
