import { useAccount, useAccountSelector } from '../../context/AccountContext';
import type { Form, WorkflowDefinition } from '../api/api.types';
import { getStartForm } from '../api/definitions/definitions.api';
import { selectPrefetchedDefinitions } from '../store/cache/prefetchSlice';
import { type CachedResource, useCachedResource, usePrefetchedFallback } from './useCachedResource';

export interface DefinitionList extends CachedResource<WorkflowDefinition[]> {
  items: WorkflowDefinition[];
}

const NO_DEFINITIONS: WorkflowDefinition[] = [];

/** Lists every current workflow, including those that the user may not start. */
export function useDefinitions(): DefinitionList {
  const { prefetcher } = useAccount();
  const definitions = useAccountSelector(selectPrefetchedDefinitions);
  // The prefetch holds the data; the cache entry records when it was last confirmed.
  const sync = useCachedResource('definitions/list', () => prefetcher.syncDefinitions().then(() => true));
  return {
    ...sync,
    data: definitions,
    items: definitions ?? NO_DEFINITIONS,
    isLoading: !definitions && !sync.error,
  };
}

export function useStartForm(definitionId: string): CachedResource<Form> {
  const resource = useCachedResource(`definitions/form/${definitionId}`, (client) =>
    getStartForm(client, definitionId),
  );
  const prefetchedForm = useAccountSelector(
    (state) => selectPrefetchedDefinitions(state)?.find(({ id }) => id === definitionId)?.form,
  );
  return usePrefetchedFallback(resource, definitionId, prefetchedForm);
}
