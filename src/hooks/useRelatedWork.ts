import { useMemo } from 'react';

import { useAccountSelector } from '../../context/AccountContext';
import { listInstances } from '../api/instances/instances.api';
import { hasScannedValue } from '../lib/scanMatching';
import { selectPrefetchedTasks } from '../store/cache/prefetchSlice';
import { useCachedResource } from './useCachedResource';

export interface RelatedWorkItem {
  instanceId: string;
  /** The user's own open task on the instance. */
  taskId?: string;
  signature: string;
  title: string;
  stepName: string;
  icon?: string;
}

const MAX_ITEM_COUNT = 5;

/** Lists the open tasks and active instances that hold `code`. Offline it finds the user's own tasks. */
export function useRelatedWork(code: string): RelatedWorkItem[] {
  const tasks = useAccountSelector(selectPrefetchedTasks);
  const { data: page } = useCachedResource(`instances/code/${code}`, (client) =>
    listInstances(client, { code, status: 'Active', limit: MAX_ITEM_COUNT }),
  );

  return useMemo(() => {
    const taskItems = (tasks ?? [])
      .filter(({ form, values }) => hasScannedValue(form.fields, values, code))
      .map((task) => ({ ...task, taskId: task.id }));
    const instanceItems = (page?.items ?? [])
      .filter(({ id }) => !taskItems.some(({ instanceId }) => instanceId === id))
      .map((instance) => ({ ...instance, instanceId: instance.id, stepName: instance.currentStep }));
    return [...taskItems, ...instanceItems].slice(0, MAX_ITEM_COUNT);
  }, [tasks, page, code]);
}
