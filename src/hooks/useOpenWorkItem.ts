import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { useAccount } from '../../context/AccountContext';
import { toApiError } from '../api/ApiError';
import { getTask } from '../api/tasks/tasks.api';
import type { NotificationTarget } from '../services/PushService';
import { useMarkFeedRead } from './useNotifications';
import { useShowToast } from './useShowToast';
import { getTaskKey } from './useTasks';

type WorkItemReference = Omit<NotificationTarget, 'connectionId'>;

/**
 * Returns a function that opens what a notification or link names. A task's form opens without
 * waiting for the server, and is replaced by the Inbox if the server refuses the task.
 */
export function useOpenWorkItem(): (reference: WorkItemReference) => Promise<void> {
  const navigation = useNavigation();
  const { cache, client } = useAccount();
  const markRead = useMarkFeedRead();
  const showToast = useShowToast();

  return useCallback(
    async ({ taskId, instanceId, notificationId }) => {
      // Offline the notification stays unread, which does not keep it from opening.
      if (notificationId) markRead([notificationId]).catch(() => undefined);
      if (!taskId) {
        if (instanceId) navigation.navigate('InstanceDetail', { instanceId });
        return;
      }
      navigation.navigate('Form', { taskId });
      try {
        await cache.load(getTaskKey(taskId), () => getTask(client, taskId));
      } catch (error) {
        // During a slow request the user may have moved on to another screen.
        const openParams = navigation.getState()?.routes.at(-1)?.params;
        const isFormOpen = openParams && 'taskId' in openParams && openParams.taskId === taskId;
        if (toApiError(error).kind !== 'refused' || !isFormOpen) return;
        navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Inbox' }));
        showToast('Task no longer available', 'neutral');
      }
    },
    [cache, client, markRead, navigation, showToast],
  );
}
