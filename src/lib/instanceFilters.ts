import type { InstanceStatus, WorkflowInstance } from '../api/api.types';
import { matchesSearch } from './foldSearchText';

interface InstanceQuery {
  status?: InstanceStatus;
  scope?: 'started' | 'owned';
}

export const INSTANCE_FILTERS = {
  all: { label: 'All', query: {} },
  active: { label: 'Active', query: { status: 'Active' } },
  started: { label: 'Started by me', query: { scope: 'started' } },
  owned: { label: 'Managed by me', query: { scope: 'owned' } },
  completed: { label: 'Completed', query: { status: 'Completed' } },
  rejected: { label: 'Rejected', query: { status: 'Rejected' } },
  cancelled: { label: 'Cancelled', query: { status: 'Cancelled' } },
} as const satisfies Record<string, { label: string; query: InstanceQuery }>;

export type InstanceFilter = keyof typeof INSTANCE_FILTERS;

export function listInstanceFilterOptions(isWorkflowOwner: boolean) {
  return (Object.keys(INSTANCE_FILTERS) as InstanceFilter[])
    .filter((filter) => filter !== 'owned' || isWorkflowOwner)
    .map((filter) => ({ value: filter, label: INSTANCE_FILTERS[filter].label }));
}

/** Applies a filter and a search to cached instances, ignoring case and accents. */
export function filterOfflineInstances(
  instances: readonly WorkflowInstance[],
  { filter, query, userId }: { filter: InstanceFilter; query: string; userId: string },
): WorkflowInstance[] {
  const { status, scope }: InstanceQuery = INSTANCE_FILTERS[filter].query;
  return instances.filter(
    (instance) =>
      (!status || instance.status === status) &&
      (scope !== 'started' || instance.initiator.id === userId) &&
      matchesSearch(query, [instance.title, instance.signature, instance.workflowName]),
  );
}
