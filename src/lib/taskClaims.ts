import type { Task } from '../api/api.types';

/** Returns the message for a task claimed by neither `userId` nor the user whom they substitute for. */
export function describeClaimConflict({ claimedBy, onBehalfOf }: Task, userId: string): string | undefined {
  if (!claimedBy || [userId, onBehalfOf?.id].includes(claimedBy.id)) return undefined;
  return `${claimedBy.displayName} has claimed this task.`;
}
