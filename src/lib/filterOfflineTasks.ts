import moment from 'moment';

import { matchesSearch } from './foldSearchText';

export type TaskFilter = 'all' | 'overdue' | 'dueToday';

interface SearchableTask {
  title: string;
  workflowName: string;
  stepName: string;
  signature: string;
  dueAt?: string;
}

function matchesFilter({ dueAt }: SearchableTask, filter: TaskFilter, now: number): boolean {
  if (filter === 'all') return true;
  if (!dueAt) return false;
  const isOverdue = Date.parse(dueAt) < now;
  return filter === 'overdue' ? isOverdue : !isOverdue && moment(dueAt).isSame(now, 'day');
}

/** Applies the Inbox filter and search to prefetched tasks, ignoring case and accents. */
export function filterOfflineTasks<Item extends SearchableTask>(
  tasks: readonly Item[],
  { filter, query = '' }: { filter: TaskFilter; query?: string },
  now: number = Date.now(),
): Item[] {
  const searchText = query.trim();
  const matchesQuery = ({ title, workflowName, stepName, signature }: Item) =>
    matchesSearch(searchText, [title, workflowName, stepName, signature]);
  return tasks.filter((task) => matchesFilter(task, filter, now) && (!searchText || matchesQuery(task)));
}
