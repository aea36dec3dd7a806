import type { InstanceAssignee, InstanceDetail, WorkflowInstance } from '../api/api.types';
import { formatElapsedTime, formatRelativeDay } from './dates';

/** "Rejected by Jonas Weber · 4 Jan" */
function describeOutcome({ status, history, endedAt }: WorkflowInstance, now: number): string {
  const lastEntry = history.at(-1);
  const outcome = lastEntry?.kind === 'withdrawn' ? 'Withdrawn' : status;
  return [
    lastEntry ? `${outcome} by ${lastEntry.actorName}` : outcome,
    endedAt && formatRelativeDay(endedAt, now),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** "Finance check · with Finance", or the outcome of an instance that has ended. */
export function describeInstanceState(instance: WorkflowInstance, now = Date.now()): string {
  if (instance.status !== 'Active') return describeOutcome(instance, now);
  const holderName = instance.taskId ? 'you' : instance.holderName;
  return holderName ? `${instance.currentStep} · with ${holderName}` : instance.currentStep;
}

/** "Zoe Martin (Finance)" for a claimed group task, otherwise the user's or the group's name. */
export function formatAssigneeName({ name, claimedBy }: InstanceAssignee): string {
  return claimedBy ? `${claimedBy.displayName} (${name})` : name;
}

/** "With Finance for 3 hours · due tomorrow", or the outcome of an instance that has ended. */
export function describeCurrentHolder(instance: InstanceDetail, now = Date.now()): string {
  const [assignee] = instance.assignees;
  if (!assignee) return describeInstanceState(instance, now);
  const holderName =
    instance.assignees.length > 1 ? `${instance.assignees.length} people` : formatAssigneeName(assignee);
  const holderText = `With ${holderName} for ${formatElapsedTime(assignee.since, now)}`;
  if (!assignee.dueAt) return holderText;
  const dueVerb = Date.parse(assignee.dueAt) < now ? 'was due' : 'due';
  return `${holderText} · ${dueVerb} ${formatRelativeDay(assignee.dueAt, now)}`;
}

/** The text that shares an instance. Its link opens the app for anyone who may see the instance. */
export function buildInstanceShareText(instance: WorkflowInstance, serverUrl: string): string {
  const link = `${serverUrl}/open?instanceId=${encodeURIComponent(instance.id)}`;
  return `${instance.signature}: ${instance.title}\n${link}`;
}
