import type { DelegationRequest, TaskDetail, TaskPage } from '../api.types';
import type { ApiClient } from '../createApiClient';
import { encodePath, getJson, postJson, type QueryOf, revalidateJson, type Versioned } from '../requests';

export type TaskDetailPage = Omit<TaskPage, 'items'> & { items: TaskDetail[] };

export function listTasks(client: ApiClient, query?: QueryOf<'listTasks'>): Promise<TaskPage> {
  return getJson(client, '/tasks', query);
}

/** Lists tasks with their forms, and returns `previous` when the page has not changed. */
export function revalidateTaskDetails(
  client: ApiClient,
  query: QueryOf<'listTasks'>,
  previous?: Versioned<TaskDetailPage>,
): Promise<Versioned<TaskDetailPage>> {
  return revalidateJson(client, '/tasks', { ...query, include: 'form' }, previous);
}

export function getTask(client: ApiClient, taskId: string): Promise<TaskDetail> {
  return getJson(client, encodePath`/tasks/${taskId}`);
}

export function claimTask(client: ApiClient, taskId: string): Promise<TaskDetail> {
  return postJson(client, encodePath`/tasks/${taskId}/claim`);
}

export function releaseTask(client: ApiClient, taskId: string): Promise<TaskDetail> {
  return postJson(client, encodePath`/tasks/${taskId}/release`);
}

export function delegateTask(client: ApiClient, taskId: string, request: DelegationRequest): Promise<void> {
  return postJson(client, encodePath`/tasks/${taskId}/delegate`, request);
}
