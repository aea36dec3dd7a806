import { useCallback, useMemo, useState } from 'react';

import type { Task } from '../api/api.types';
import { isAtSameStep, MAX_BULK_TASK_COUNT } from '../lib/bulkDecision';

export type TaskCheckState = 'checked' | 'unchecked' | 'unavailable';

/** Selects up to 50 of `tasks`, all at the step of the first. A task that leaves the list is deselected. */
export function useTaskSelection(tasks: readonly Task[]) {
  const [checkedIds, setCheckedIds] = useState<readonly string[]>();
  const selectedTasks = useMemo(
    () => tasks.filter(({ id }) => checkedIds?.includes(id)),
    [tasks, checkedIds],
  );
  const [firstTask] = selectedTasks;

  const toggleTask = useCallback((taskId: string) => {
    setCheckedIds((ids = []) =>
      ids.includes(taskId) ? ids.filter((id) => id !== taskId) : [...ids, taskId],
    );
  }, []);

  function getCheckState(task: Task): TaskCheckState | undefined {
    if (!checkedIds) return undefined;
    if (checkedIds.includes(task.id)) return 'checked';
    const isAvailable =
      !firstTask || (isAtSameStep(task, firstTask) && selectedTasks.length < MAX_BULK_TASK_COUNT);
    return isAvailable ? 'unchecked' : 'unavailable';
  }

  function selectAllAtStep() {
    const candidates = tasks.filter((task) => getCheckState(task) === 'unchecked');
    setCheckedIds([...selectedTasks, ...candidates].slice(0, MAX_BULK_TASK_COUNT).map(({ id }) => id));
  }

  return {
    isActive: checkedIds !== undefined,
    selectedTasks,
    getCheckState,
    toggleTask,
    selectAllAtStep,
    startSelecting: () => setCheckedIds([]),
    stopSelecting: () => setCheckedIds(undefined),
  };
}

export type TaskSelection = ReturnType<typeof useTaskSelection>;
