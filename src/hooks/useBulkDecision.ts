import { useAccount } from '../../context/AccountContext';
import type { Path, Task } from '../api/api.types';
import { toApiError } from '../api/ApiError';
import { getTask } from '../api/tasks/tasks.api';
import { findSkipReason } from '../lib/bulkDecision';
import { createId } from '../lib/createId';
import { formatCount } from '../lib/formatCount';
import type { Account } from '../store/account/openAccount';
import { selectPrefetchedTasks } from '../store/cache/prefetchSlice';
import { getTaskWorkState } from '../store/work/workSelectors';
import { useReauthentication } from './useReauthentication';

interface QueuedTask {
  task: Task;
  submissionId: string;
}

/** A task went to the outbox under `submissionId`, or stays in the Inbox for `reason`. */
export type BulkOutcome = QueuedTask | { task: Task; reason: string };

export interface BulkResult {
  pathName: string;
  outcomes: BulkOutcome[];
}

const WORK_STATE_REASONS = {
  draft: 'You have a draft for this task. Open it to finish.',
  queued: 'An earlier answer is already waiting to send.',
  failed: 'An earlier answer was not sent. Open it to try again.',
};

async function fetchSkipReason(
  { store, client, userId }: Account,
  taskId: string,
  pathId: string,
): Promise<string | undefined> {
  const workState = getTaskWorkState(store.getState().work, taskId);
  if (workState !== 'none') return WORK_STATE_REASONS[workState];
  try {
    const prefetchedTask = selectPrefetchedTasks(store.getState())?.find(({ id }) => id === taskId);
    return findSkipReason(prefetchedTask ?? (await getTask(client, taskId)), pathId, userId);
  } catch (error) {
    return toApiError(error).message;
  }
}

/**
 * Returns a function that takes `path` on every task that needs no input, with one identity
 * confirmation. It resolves once they are queued, or with null if the user cancels the confirmation.
 */
export function useBulkDecision() {
  const account = useAccount();
  const confirmIdentity = useReauthentication();

  return async function decideTasks(tasks: Task[], path: Path, comment: string): Promise<BulkResult | null> {
    const outcomes = await Promise.all(
      tasks.map(async (task): Promise<BulkOutcome> => {
        const reason = await fetchSkipReason(account, task.id, path.id);
        return reason === undefined ? { task, submissionId: createId() } : { task, reason };
      }),
    );
    const readyTasks = outcomes.filter((outcome) => 'submissionId' in outcome);

    const reauthToken =
      path.requiresReauth && readyTasks.length > 0
        ? await confirmIdentity({
            submissionIds: readyTasks.map(({ submissionId }) => submissionId),
            actionName: path.name,
            subject: formatCount(readyTasks.length, 'task'),
          })
        : undefined;
    if (reauthToken === null) return null;

    for (const { task, submissionId } of readyTasks) {
      const { id: taskId, definitionId, title, workflowName } = task;
      const draftId = createId();
      account.drafts.save({ id: draftId, taskId, definitionId, title, workflowName, values: {}, comment });
      void account.outbox.submit({
        id: submissionId,
        draftId,
        pathId: path.id,
        pathName: path.name,
        reauthToken,
      });
    }
    return { pathName: path.name, outcomes };
  };
}
