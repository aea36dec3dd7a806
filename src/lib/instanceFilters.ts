import type { InstanceStatus, WorkflowInstance } from '../api/api.types';
import { matchesSearch } from './foldSearchText';

export interface InstanceFilter {
  scope: 'participated' | 'started' | 'owned';
  status: InstanceStatus | 'All';
}

export const DEFAULT_INSTANCE_FILTER: InstanceFilter = { scope: 'participated', status: 'All' };

export const INSTANCE_STATUS_OPTIONS = (['All', 'Active', 'Completed', 'Rejected', 'Cancelled'] as const).map(
  (status) => ({ value: status, label: status }),
);

const SCOPE_OPTIONS = [
  { value: 'participated', label: 'Involving me' },
  { value: 'started', label: 'Started by me' },
  { value: 'owned', label: 'Managed by me' },
] as const;

export function listInstanceScopeOptions(isWorkflowOwner: boolean) {
  return SCOPE_OPTIONS.filter(({ value }) => value !== 'owned' || isWorkflowOwner);
}

/** Applies a filter and a search to cached instances, ignoring case and accents. */
export function filterOfflineInstances(
  instances: readonly WorkflowInstance[],
  { scope, status, query, userId }: InstanceFilter & { query: string; userId: string },
): WorkflowInstance[] {
  return instances.filter(
    (instance) =>
      (status === 'All' || instance.status === status) &&
      (scope !== 'started' || instance.initiator.id === userId) &&
      matchesSearch(query, [instance.title, instance.signature, instance.workflowName]),
  );
}
