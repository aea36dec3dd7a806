import { useCallback, useMemo, useState } from 'react';

import type { Task } from '../api/api.types';
import { isAtSameStep, MAX_BULK_TASK_COUNT } from '../lib/bulkDecision';

export type TaskCheckState = 'checked' | 'unchecked' | 'unavailable';

interface SelectionState {
  checkedIds: readonly string[];
  /** Set by "Select all", so that the user sees what is selected. */
  hidesOtherSteps?: boolean;
}

/** Selects up to 50 of `tasks`, all at one step. A task that leaves the list is not part of the selection. */
export function useTaskSelection(tasks: readonly Task[]) {
  const [state, setState] = useState<SelectionState>();

  const { selectedTasks, stepTasks } = useMemo(() => {
    const checkedTasks = tasks.filter(({ id }) => state?.checkedIds.includes(id));
    const [firstTask] = checkedTasks;
    // A search can bring back a task that was checked earlier at another step.
    const isAtStep = (task: Task) => !firstTask || isAtSameStep(task, firstTask);
    return { selectedTasks: checkedTasks.filter(isAtStep), stepTasks: tasks.filter(isAtStep) };
  }, [tasks, state]);

  const toggleTask = useCallback((taskId: string) => {
    setState((previousState) => {
      const ids = previousState?.checkedIds ?? [];
      const checkedIds = ids.includes(taskId) ? ids.filter((id) => id !== taskId) : [...ids, taskId];
      return checkedIds.length === 0 ? { checkedIds } : { ...previousState, checkedIds };
    });
  }, []);

  const isBelowLimit = selectedTasks.length < MAX_BULK_TASK_COUNT;

  function getCheckState(task: Task): TaskCheckState | undefined {
    if (!state) return undefined;
    if (selectedTasks.includes(task)) return 'checked';
    return isBelowLimit && stepTasks.includes(task) ? 'unchecked' : 'unavailable';
  }

  function selectAllAtStep() {
    const ids = new Set([...selectedTasks, ...stepTasks].map(({ id }) => id));
    setState({ checkedIds: [...ids].slice(0, MAX_BULK_TASK_COUNT), hidesOtherSteps: true });
  }

  return {
    isActive: state !== undefined,
    visibleTasks: state?.hidesOtherSteps ? stepTasks : tasks,
    selectedTasks: selectedTasks.slice(0, MAX_BULK_TASK_COUNT),
    canSelectAll: isBelowLimit && selectedTasks.length > 0 && selectedTasks.length < stepTasks.length,
    getCheckState,
    toggleTask,
    selectAllAtStep,
    startSelecting: () => setState({ checkedIds: [] }),
    stopSelecting: () => setState(undefined),
  };
}

export type TaskSelection = ReturnType<typeof useTaskSelection>;
