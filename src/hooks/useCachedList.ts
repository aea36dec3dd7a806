import { useRef, useState } from 'react';

import { useAccount } from '../../context/AccountContext';
import { type ApiError, toApiError } from '../api/ApiError';
import type { ApiClient } from '../api/createApiClient';
import type { Page } from '../api/requests';
import { type CachedResource, useCachedResource } from './useCachedResource';

type ItemPage = Page<{ id: string }>;
type PageRequest<Body> = (client: ApiClient, cursor?: string) => Promise<Body>;

export interface CachedList<Body extends ItemPage> extends CachedResource<Body> {
  items: Body['items'];
  hasMore: boolean;
  isLoadingMore: boolean;
  /** The error of the latest `loadMore` call. */
  loadMoreError?: ApiError;
  /** Appends the next page. It never rejects. */
  loadMore(): Promise<void>;
}

const NO_ITEMS: never[] = [];

function appendPage<Body extends ItemPage>(list: Body, page: Body): Body {
  // An item that moved between two requests can be on both pages.
  const knownIds = new Set(list.items.map(({ id }) => id));
  return { ...page, items: [...list.items, ...page.items.filter(({ id }) => !knownIds.has(id))] };
}

/**
 * A `useCachedResource` for a cursor-paged list. `data` holds every loaded item, with the other
 * properties of the latest page. A refresh reloads as many pages as this component has loaded.
 */
export function useCachedList<Body extends ItemPage>(
  key: string,
  requestPage: PageRequest<Body>,
): CachedList<Body> {
  const { cache, client } = useAccount();
  const loadedPages = useRef({ key, count: 1 });
  const isRequestingPage = useRef(false);
  const [paging, setPaging] = useState<{ key: string; isLoading: boolean; error?: ApiError }>();

  const resource = useCachedResource(key, async () => {
    if (loadedPages.current.key !== key) loadedPages.current = { key, count: 1 };
    let list = await requestPage(client);
    for (let count = 1; count < loadedPages.current.count && list.nextCursor; count += 1) {
      list = appendPage(list, await requestPage(client, list.nextCursor));
    }
    return list;
  });

  async function loadMore(): Promise<void> {
    const list = resource.data;
    const cursor = list?.nextCursor;
    if (!list || !cursor || isRequestingPage.current) return;
    isRequestingPage.current = true;
    setPaging({ key, isLoading: true });
    try {
      const page = await requestPage(client, cursor);
      const currentList = cache.read<Body>(key) ?? list;
      // A refresh may have replaced the list that `cursor` continues.
      if (currentList.nextCursor === cursor) {
        cache.write(key, appendPage(currentList, page));
        if (loadedPages.current.key === key) loadedPages.current.count += 1;
      }
      setPaging(undefined);
    } catch (error) {
      setPaging({ key, isLoading: false, error: toApiError(error) });
    }
    isRequestingPage.current = false;
  }

  const currentPaging = paging?.key === key ? paging : undefined;
  return {
    ...resource,
    items: resource.data?.items ?? NO_ITEMS,
    hasMore: Boolean(resource.data?.nextCursor),
    isLoadingMore: currentPaging?.isLoading ?? false,
    loadMoreError: currentPaging?.error,
    loadMore,
  };
}
