import { useMemo } from 'react';

import { useAccount, useAccountSelector } from '../../context/AccountContext';
import type { InstanceDetail, InstancePage } from '../api/api.types';
import { getInstance, listInstances } from '../api/instances/instances.api';
import { filterOfflineInstances, INSTANCE_FILTERS, type InstanceFilter } from '../lib/instanceFilters';
import type { CacheEntry } from '../store/cache/cacheSlice';
import { type CachedList, useCachedList } from './useCachedList';
import { type CachedResource, useCachedResource } from './useCachedResource';

const getListKey = (filter: InstanceFilter, query: string) => `instances/list/${filter}/${query}`;

/** Lists My workflows. Offline, a filter or search without a cached answer runs over the cached full list. */
export function useInstanceList(filter: InstanceFilter, query: string): CachedList<InstancePage> {
  const { userId } = useAccount();
  const list = useCachedList(getListKey(filter, query), (client, cursor) =>
    listInstances(client, { ...INSTANCE_FILTERS[filter].query, query: query || undefined, cursor }),
  );
  const fullListKey = getListKey(filter === 'owned' ? 'owned' : 'all', '');
  const needsFullList = list.isOffline && !list.data;
  const fullList = useAccountSelector(({ cache }) =>
    needsFullList ? (cache.entries[fullListKey] as CacheEntry<InstancePage> | undefined) : undefined,
  );
  const items = useMemo(
    () => fullList && filterOfflineInstances(fullList.data.items, { filter, query, userId }),
    [fullList, filter, query, userId],
  );

  if (!items) return list;
  return {
    ...list,
    items,
    data: { items, nextCursor: null },
    updatedAt: fullList?.updatedAt,
    isLoading: false,
  };
}

export function useInstance(instanceId: string): CachedResource<InstanceDetail> {
  return useCachedResource(`instances/detail/${instanceId}`, (client) => getInstance(client, instanceId));
}
