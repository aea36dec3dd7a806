import type {
  CommentRequest,
  InstanceComment,
  InstanceDetail,
  InstancePage,
  ReassignmentRequest,
  TerminationRequest,
} from '../api.types';
import type { ApiClient } from '../createApiClient';
import { encodePath, getJson, postJson, type QueryOf } from '../requests';

export function listInstances(client: ApiClient, query?: QueryOf<'listInstances'>): Promise<InstancePage> {
  return getJson(client, '/instances', query);
}

export function getInstance(client: ApiClient, instanceId: string): Promise<InstanceDetail> {
  return getJson(client, encodePath`/instances/${instanceId}`);
}

export function createComment(
  client: ApiClient,
  instanceId: string,
  request: CommentRequest,
): Promise<InstanceComment> {
  return postJson(client, encodePath`/instances/${instanceId}/comments`, request);
}

export function withdrawInstance(
  client: ApiClient,
  instanceId: string,
  request: TerminationRequest,
): Promise<void> {
  return postJson(client, encodePath`/instances/${instanceId}/withdraw`, request);
}

export function cancelInstance(
  client: ApiClient,
  instanceId: string,
  request: TerminationRequest,
): Promise<void> {
  return postJson(client, encodePath`/instances/${instanceId}/cancel`, request);
}

export function reassignTask(
  client: ApiClient,
  instanceId: string,
  request: ReassignmentRequest,
): Promise<void> {
  return postJson(client, encodePath`/instances/${instanceId}/reassign`, request);
}
