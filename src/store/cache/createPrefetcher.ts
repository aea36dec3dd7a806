import { shallowEqual } from 'react-redux';

import { listPeople } from '../../api/account/account.api';
import type { FormField } from '../../api/api.types';
import type { ApiClient } from '../../api/createApiClient';
import { revalidateDefinitions } from '../../api/definitions/definitions.api';
import type { Page, Versioned } from '../../api/requests';
import { revalidateTaskDetails } from '../../api/tasks/tasks.api';
import { coalesceCalls } from '../../lib/coalesceCalls';
import { isEditableField } from '../../lib/fields';
import type { AccountState, AccountStore } from '../account/createAccountStore';
import type { ResponseCache } from './createResponseCache';
import { pagesPrefetched, selectPrefetchedDefinitions, selectPrefetchedTasks } from './prefetchSlice';

const MAX_PREFETCHED_TASK_COUNT = 500;
const MAX_PREFETCHED_PERSON_COUNT = 2000;
const PEOPLE_MAX_AGE_MS = 24 * 60 * 60_000;
const MAX_PAGE_SIZE = 200;

/** The cache entry whose `updatedAt` is the time of the last successful `syncDefinitions`. */
export const DEFINITIONS_SYNC_KEY = 'definitions/list';

export interface Prefetcher {
  /** Stores the most urgent tasks with their forms. */
  syncTasks(): Promise<void>;
  /** Stores every workflow with its start form. */
  syncDefinitions(): Promise<void>;
}

type PageRequest<Body> = (
  query: { cursor?: string; limit: number },
  previous?: Versioned<Body>,
) => Promise<Versioned<Body>>;

/** Follows the cursor up to `maxItemCount` items, revalidating each page by its ETag. */
async function revalidatePages<Body extends Page<unknown>>(
  requestPage: PageRequest<Body>,
  previousPages: Versioned<Body>[] | null,
  maxItemCount: number,
): Promise<Versioned<Body>[]> {
  const pages: Versioned<Body>[] = [];
  let cursor: string | undefined;
  do {
    const limit = Math.min(MAX_PAGE_SIZE, maxItemCount - pages.length * MAX_PAGE_SIZE);
    const page = await requestPage({ cursor, limit }, previousPages?.[pages.length]);
    pages.push(page);
    cursor = page.body.nextCursor ?? undefined;
  } while (cursor && pages.length * MAX_PAGE_SIZE < maxItemCount);
  return pages;
}

function hasPersonInput(field: FormField): boolean {
  return isEditableField(field) && (field.type === 'person' || (field.columns ?? []).some(hasPersonInput));
}

function shouldFetchPeople(state: AccountState): boolean {
  const { people } = state.prefetch;
  if (people && Math.abs(Date.now() - people.fetchedAt) < PEOPLE_MAX_AGE_MS) return false;
  const formOwners = [...(selectPrefetchedTasks(state) ?? []), ...(selectPrefetchedDefinitions(state) ?? [])];
  return formOwners.some(({ form }) => form?.fields.some(hasPersonInput));
}

async function prefetchPeople(store: AccountStore, client: ApiClient): Promise<void> {
  if (!shouldFetchPeople(store.getState())) return;
  const pages = await revalidatePages(
    async (query) => ({ body: await listPeople(client, query) }),
    null,
    MAX_PREFETCHED_PERSON_COUNT,
  );
  const items = pages.flatMap(({ body }) => body.items);
  const nextCursor = pages.at(-1)?.body.nextCursor ?? null;
  store.dispatch(pagesPrefetched({ people: { items, nextCursor, fetchedAt: Date.now() } }));
}

export function createPrefetcher(store: AccountStore, client: ApiClient, cache: ResponseCache): Prefetcher {
  // A failure must not fail the sync of the forms. The next sync repeats the request.
  const syncPeople = coalesceCalls(() => prefetchPeople(store, client).catch(() => undefined));

  return {
    syncTasks: coalesceCalls(async () => {
      const previousPages = store.getState().prefetch.taskPages;
      const taskPages = await revalidatePages(
        (query, previous) => revalidateTaskDetails(client, query, previous),
        previousPages,
        MAX_PREFETCHED_TASK_COUNT,
      );
      if (!shallowEqual(taskPages, previousPages)) store.dispatch(pagesPrefetched({ taskPages }));
      await syncPeople();
    }),
    syncDefinitions: coalesceCalls(async () => {
      const previousPages = store.getState().prefetch.definitionPages;
      const definitionPages = await revalidatePages(
        (query, previous) => revalidateDefinitions(client, query, previous),
        previousPages,
        Infinity,
      );
      if (!shallowEqual(definitionPages, previousPages)) store.dispatch(pagesPrefetched({ definitionPages }));
      cache.write(DEFINITIONS_SYNC_KEY, true);
      await syncPeople();
    }),
  };
}
