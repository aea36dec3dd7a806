import type { FieldValues, Task, TaskDetail } from '../api/api.types';
import { buildSubmissionValues, validateFormValues } from './fields';

/** One reauthentication token covers at most this many submissions. */
export const MAX_BULK_TASK_COUNT = 50;

export function isAtSameStep(first: Task, second: Task): boolean {
  return first.definitionId === second.definitionId && first.stepId === second.stepId;
}

/** The values to submit, or the reason, in the user's words, why the task stays in the Inbox. */
export type BulkCheck = { values: FieldValues } | { reason: string };

/** Checks whether `task` can take the path `pathId` without any input from the user. */
export function checkBulkTask(task: TaskDetail, pathId: string, userId: string): BulkCheck {
  if (task.claimedBy && ![userId, task.onBehalfOf?.id].includes(task.claimedBy.id)) {
    return { reason: `${task.claimedBy.displayName} has claimed this task.` };
  }
  const { fields, paths } = task.form;
  // Tasks at one step can belong to different versions of the workflow.
  const path = paths.find(({ id }) => id === pathId);
  if (!path) return { reason: 'This task offers other choices. Open it to decide.' };

  const errors = validateFormValues(fields, task.values, path);
  const invalidLabels = fields.filter(({ key }) => Object.hasOwn(errors, key)).map(({ label }) => label);
  if (invalidLabels.length > 0) return { reason: `Open it and fill in: ${invalidLabels.join(', ')}.` };

  return { values: buildSubmissionValues(fields, task.values) };
}
