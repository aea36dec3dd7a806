import moment from 'moment';

import type { Task } from '../api/api.types';

const DUE_GROUPS = ['Overdue', 'Today', 'Tomorrow', 'Later', 'No due date'] as const;
type DueGroup = (typeof DUE_GROUPS)[number];

export type InboxRow =
  { type: 'heading'; id: DueGroup } | { type: 'task'; id: string; task: Task; group: DueGroup };

/** Adds a heading before each due-date group. Tasks keep their order within a group. */
export function buildInboxRows(tasks: readonly Task[], now: number): InboxRow[] {
  const endOfToday = moment(now).endOf('day').valueOf();
  const endOfTomorrow = moment(now).add(1, 'day').endOf('day').valueOf();

  function getDueGroup({ dueAt, isOverdue }: Task): DueGroup {
    if (!dueAt) return 'No due date';
    const dueTime = Date.parse(dueAt);
    // A cached task can have become overdue since the server sent it.
    if (isOverdue || dueTime < now) return 'Overdue';
    if (dueTime <= endOfToday) return 'Today';
    return dueTime <= endOfTomorrow ? 'Tomorrow' : 'Later';
  }

  const taskRows = tasks.map((task) => ({
    type: 'task' as const,
    id: task.id,
    task,
    group: getDueGroup(task),
  }));
  return DUE_GROUPS.flatMap((group): InboxRow[] => {
    const groupRows = taskRows.filter((row) => row.group === group);
    return groupRows.length > 0 ? [{ type: 'heading', id: group }, ...groupRows] : [];
  });
}
