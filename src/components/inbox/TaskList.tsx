import { useMemo, type ReactNode } from 'react';

import type { TaskPage } from '../../api/api.types';
import type { CachedList } from '../../hooks/useCachedList';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import type { TaskSelection } from '../../hooks/useTaskSelection';
import { formatDueDate, formatRelativeDay } from '../../lib/dates';
import { buildInboxRows, type InboxRow } from '../../lib/inboxRows';
import { CardList } from '../CardList';
import { SectionHeading } from '../SectionHeading';
import { TaskCard } from './TaskCard';

interface TaskListProps {
  list: CachedList<TaskPage>;
  selection: TaskSelection;
  openTaskId?: string;
  /** Must be stable, or every card re-renders with the list. */
  onOpenTask: (taskId: string) => void;
  header: ReactNode;
  fallback: ReactNode;
}

const getRowType = ({ type }: InboxRow) => type;

export function TaskList({ list, selection, openTaskId, onOpenTask, header, fallback }: TaskListProps) {
  const now = useCurrentTime();
  const rows = useMemo(() => buildInboxRows(selection.visibleTasks, now), [selection.visibleTasks, now]);

  function renderRow(row: InboxRow) {
    if (row.type === 'heading') return <SectionHeading title={row.id} />;
    const { task } = row;
    return (
      <TaskCard
        task={task}
        dueText={
          task.dueAt ? formatDueDate(task.dueAt, now) : `Received ${formatRelativeDay(task.receivedAt, now)}`
        }
        isOverdue={row.group === 'Overdue'}
        isOpen={task.id === openTaskId}
        checkState={selection.getCheckState(task)}
        onPress={selection.isActive ? selection.toggleTask : onOpenTask}
        onLongPress={selection.toggleTask}
      />
    );
  }

  return (
    <CardList
      rows={rows}
      renderRow={renderRow}
      getItemType={getRowType}
      source={list}
      header={header}
      fallback={fallback}
    />
  );
}
