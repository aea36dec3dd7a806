import type { Task, TaskDetail } from '../api/api.types';
import { validateFormValues } from './fields';
import { describeClaimConflict } from './taskClaims';

/** One reauthentication token covers at most this many submissions. */
export const MAX_BULK_TASK_COUNT = 50;

export function isAtSameStep(first: Task, second: Task): boolean {
  return first.definitionId === second.definitionId && first.stepId === second.stepId;
}

/** Returns why `task` cannot take the path `pathId` without input, in the user's words, or undefined. */
export function findSkipReason(task: TaskDetail, pathId: string, userId: string): string | undefined {
  const claimConflict = describeClaimConflict(task, userId);
  if (claimConflict) return claimConflict;
  const { fields, paths } = task.form;
  // Tasks at one step can belong to different versions of the workflow.
  const path = paths.find(({ id }) => id === pathId);
  if (!path) return 'This task offers other choices. Open it to decide.';

  const errors = validateFormValues(fields, task.values, path);
  const invalidLabels = fields.filter(({ key }) => Object.hasOwn(errors, key)).map(({ label }) => label);
  return invalidLabels.length > 0 ? `Open it and fill in: ${invalidLabels.join(', ')}.` : undefined;
}
