import type { Form, WorkflowDefinitionPage } from '../api.types';
import type { ApiClient } from '../createApiClient';
import { encodePath, getJson, type QueryOf, revalidateJson, type Versioned } from '../requests';

/** Lists workflows with their start forms, and returns `previous` when the page has not changed. */
export function revalidateDefinitions(
  client: ApiClient,
  query: QueryOf<'listDefinitions'>,
  previous?: Versioned<WorkflowDefinitionPage>,
): Promise<Versioned<WorkflowDefinitionPage>> {
  return revalidateJson(client, '/definitions', { ...query, include: 'form' }, previous);
}

export function getStartForm(client: ApiClient, definitionId: string): Promise<Form> {
  return getJson(client, encodePath`/forms/${definitionId}`);
}
