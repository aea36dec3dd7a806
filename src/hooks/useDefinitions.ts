import { useAccount, useAccountSelector } from '../../context/AccountContext';
import type { Form, WorkflowDefinition } from '../api/api.types';
import { getStartForm } from '../api/definitions/definitions.api';
import { DEFINITIONS_SYNC_KEY } from '../store/cache/createPrefetcher';
import { selectPrefetchedDefinitions } from '../store/cache/prefetchSlice';
import { type CachedResource, useCachedResource, usePrefetchedFallback } from './useCachedResource';
import { useIsOffline } from './useIsOffline';
import { useRevalidation } from './useRevalidation';

export interface DefinitionList extends CachedResource<WorkflowDefinition[]> {
  items: WorkflowDefinition[];
}

const NO_DEFINITIONS: WorkflowDefinition[] = [];

/** Lists every current workflow, including those that the user may not start. */
export function useDefinitions(): DefinitionList {
  const { prefetcher } = useAccount();
  const definitions = useAccountSelector(selectPrefetchedDefinitions);
  const updatedAt = useAccountSelector((state) => state.cache.entries[DEFINITIONS_SYNC_KEY]?.updatedAt);
  const sync = useRevalidation(DEFINITIONS_SYNC_KEY, prefetcher.syncDefinitions);
  const isOffline = useIsOffline();
  return {
    ...sync,
    updatedAt,
    isOffline,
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
