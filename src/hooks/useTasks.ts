import { useEffect, useMemo } from 'react';

import { useAccount, useAccountSelector } from '../../context/AccountContext';
import type { TaskDetail, TaskPage } from '../api/api.types';
import { getTask, listTasks } from '../api/tasks/tasks.api';
import { getDeviceTimeZone } from '../lib/dates';
import { filterOfflineTasks, type TaskFilter } from '../lib/filterOfflineTasks';
import type { AccountState } from '../store/account/createAccountStore';
import { TASK_LIST_KEY_PREFIX } from '../store/cache/cacheSlice';
import { selectPrefetchedTasks } from '../store/cache/prefetchSlice';
import { type CachedList, useCachedList } from './useCachedList';
import { type CachedResource, useCachedResource, usePrefetchedFallback } from './useCachedResource';

export const getTaskKey = (taskId: string) => `tasks/detail/${taskId}`;

const getListKey = (filter: TaskFilter, query: string) => `${TASK_LIST_KEY_PREFIX}${filter}/${query}`;

const selectInboxUpdatedAt = (state: AccountState) => state.cache.entries[getListKey('all', '')]?.updatedAt;

/** Lists the Inbox. Offline it lists, filters and searches the prefetched tasks. */
export function useTaskList({
  filter,
  query = '',
}: {
  filter: TaskFilter;
  query?: string;
}): CachedList<TaskPage> {
  const searchText = query.trim();
  const list = useCachedList(getListKey(filter, searchText), (client, cursor) => {
    const timeZone = getDeviceTimeZone();
    return listTasks(client, { filter, query: searchText || undefined, timeZone, cursor });
  });
  const needsPrefetch = list.isOffline || !list.data;
  const tasks = useAccountSelector((state) => (needsPrefetch ? selectPrefetchedTasks(state) : undefined));
  const inboxUpdatedAt = useAccountSelector(selectInboxUpdatedAt);

  const prefetchedPage = useMemo(
    () =>
      tasks && {
        items: filterOfflineTasks(tasks, { filter, query: searchText }),
        nextCursor: null,
        totalCount: tasks.length,
        overdueCount: filterOfflineTasks(tasks, { filter: 'overdue' }).length,
        dueTodayCount: filterOfflineTasks(tasks, { filter: 'dueToday' }).length,
      },
    [tasks, filter, searchText],
  );

  // Online, the server may match more than the prefetch does, so an empty local result is not final.
  if (!prefetchedPage || (!list.isOffline && prefetchedPage.items.length === 0)) return list;
  return {
    ...list,
    data: prefetchedPage,
    items: prefetchedPage.items,
    updatedAt: inboxUpdatedAt,
    isLoading: false,
    hasMore: false,
    loadMore: async () => undefined,
  };
}

/** Returns a task with its form, from the prefetch when it has never been opened. */
export function useTask(taskId: string): CachedResource<TaskDetail> {
  const resource = useCachedResource(getTaskKey(taskId), (client) => getTask(client, taskId));
  const prefetchedTask = useAccountSelector((state) =>
    selectPrefetchedTasks(state)?.find(({ id }) => id === taskId),
  );

  // The prefetch drops a task that someone else closes. This copy keeps its draft readable then.
  const { cache, store } = useAccount();
  useEffect(() => {
    const key = getTaskKey(taskId);
    if (prefetchedTask && !cache.read(key))
      cache.write(key, prefetchedTask, selectInboxUpdatedAt(store.getState()));
  }, [cache, prefetchedTask, store, taskId]);

  return usePrefetchedFallback(resource, taskId, prefetchedTask);
}
