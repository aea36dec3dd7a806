import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { useAccount } from '../../context/AccountContext';
import { toApiError } from '../api/ApiError';
import { getTask } from '../api/tasks/tasks.api';
import { useShowToast } from './useShowToast';
import { getTaskKey } from './useTasks';

export interface WorkItemReference {
  taskId?: string;
  instanceId?: string;
}

/**
 * Returns a function that opens what a notification or link names. A task's form opens without
 * waiting for the server, and gives way to the Inbox if the server says that the task is gone.
 */
export function useOpenWorkItem(): (reference: WorkItemReference) => Promise<void> {
  const navigation = useNavigation();
  const { cache, client } = useAccount();
  const showToast = useShowToast();

  return useCallback(
    async ({ taskId, instanceId }) => {
      if (!taskId) {
        if (instanceId) navigation.navigate('InstanceDetail', { instanceId });
        return;
      }
      navigation.navigate('Form', { taskId });
      try {
        await cache.load(getTaskKey(taskId), () => getTask(client, taskId));
      } catch (error) {
        if (toApiError(error).kind !== 'refused') return;
        navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Inbox' }));
        showToast('Task no longer available', 'neutral');
      }
    },
    [cache, client, navigation, showToast],
  );
}
