import { useMemo } from 'react';

import { useAccount, useAccountSelector } from '../../context/AccountContext';
import type { InstanceDetail, InstancePage } from '../api/api.types';
import { getInstance, listInstances } from '../api/instances/instances.api';
import { filterOfflineInstances, type InstanceFilter } from '../lib/instanceFilters';
import type { CacheEntry } from '../store/cache/cacheSlice';
import { type CachedList, useCachedList } from './useCachedList';
import { type CachedResource, useCachedResource } from './useCachedResource';

const getListKey = ({ scope, status }: InstanceFilter, query: string) =>
  `instances/list/${scope}/${status}/${query}`;

/** Lists My workflows. Offline, a filter or search without a cached answer runs over the cached full list. */
export function useInstanceList(filter: InstanceFilter, query: string): CachedList<InstancePage> {
  const { userId } = useAccount();
  const { scope, status } = filter;
  const list = useCachedList(getListKey(filter, query), (client, cursor) =>
    listInstances(client, {
      scope,
      status: status === 'All' ? undefined : status,
      query: query || undefined,
      cursor,
    }),
  );
  const fullListKey = getListKey({ scope: scope === 'owned' ? 'owned' : 'participated', status: 'All' }, '');
  const needsFullList = list.isOffline && !list.data;
  const fullList = useAccountSelector(({ cache }) =>
    needsFullList ? (cache.entries[fullListKey] as CacheEntry<InstancePage> | undefined) : undefined,
  );
  const items = useMemo(
    () => fullList && filterOfflineInstances(fullList.data.items, { scope, status, query, userId }),
    [fullList, scope, status, query, userId],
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
