import { useState } from 'react';

import { useAccount } from '../../../context/AccountContext';
import type { TaskDetail } from '../../api/api.types';
import { claimTask, delegateTask, releaseTask } from '../../api/tasks/tasks.api';
import { useShowToast } from '../../hooks/useShowToast';
import { getTaskKey } from '../../hooks/useTasks';
import { useToastedAction } from '../../hooks/useToastedAction';
import { OverflowMenu } from './OverflowMenu';
import { TransferSheet } from './TransferSheet';

interface TaskMenuProps {
  task: TaskDetail;
  /** The task has left the user's Inbox. */
  onDelegated: () => void;
}

/** The rare actions on a task: claim, release and delegate. */
export function TaskMenu({ task, onDelegated }: TaskMenuProps) {
  const account = useAccount();
  const showToast = useShowToast();
  const { runAction } = useToastedAction();
  const [isDelegating, setIsDelegating] = useState(false);
  const { canClaim, canRelease, canDelegate } = task.actions;
  const groupName = task.groupName ?? 'the group';

  function changeClaim(request: typeof claimTask, confirmation: string) {
    void runAction(async () => {
      // A refusal means that someone else acted first, so the form is refreshed either way.
      const updatedTask = await request(account.client, task.id).finally(account.refreshWorkflowData);
      account.cache.write(getTaskKey(task.id), updatedTask);
      showToast(confirmation);
    });
  }

  return (
    <>
      <OverflowMenu
        title={task.signature}
        actions={[
          canClaim && {
            label: 'Claim',
            description: `Show ${groupName} that you are handling it`,
            icon: 'hand-left-outline',
            onPress: () => changeClaim(claimTask, 'Task claimed'),
          },
          canRelease && {
            label: 'Release',
            description: `Give it back to ${groupName}`,
            icon: 'people-outline',
            onPress: () => changeClaim(releaseTask, 'Task released'),
          },
          canDelegate && {
            label: 'Delegate',
            description: 'Hand it to a colleague, with a note',
            icon: 'arrow-redo-outline',
            onPress: () => setIsDelegating(true),
          },
        ]}
      />
      <TransferSheet
        isVisible={isDelegating}
        title="Delegate this task?"
        message="It leaves your Inbox, and anything you haven’t sent is not passed on."
        confirmLabel="Delegate"
        isOptional
        excludedIds={[account.userId]}
        onSubmit={async ({ id, reason, person }) => {
          await delegateTask(account.client, task.id, { id, userId: person.id, note: reason || undefined });
          showToast(`Delegated to ${person.displayName}`);
          onDelegated();
        }}
        onClose={() => setIsDelegating(false)}
      />
    </>
  );
}
