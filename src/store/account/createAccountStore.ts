import { combineReducers, configureStore } from '@reduxjs/toolkit';

import { CACHE_FORMAT, cacheSlice } from '../cache/cacheSlice';
import { PREFETCH_FORMAT, prefetchSlice } from '../cache/prefetchSlice';
import { FEED_FORMAT, feedSlice } from '../live/feedSlice';
import type { Persistence } from '../persistence/createPersistence';
import { CACHE_SEGMENT, WORK_KEY_SUFFIX } from '../persistence/storageKeys';
import { MIDDLEWARE_OPTIONS } from '../persistence/storeOptions';
import { WORK_FORMAT, workSlice } from '../work/workSlice';
import { statusSlice } from './statusSlice';

/** Creates the store of one user on one connection. Each persisted slice has its own rows. */
export function createAccountStore(accountPath: string, persistence: Persistence) {
  const cachePath = accountPath + CACHE_SEGMENT;
  const reducer = combineReducers({
    work: persistence.persist(accountPath + WORK_KEY_SUFFIX, WORK_FORMAT, workSlice.reducer),
    cache: persistence.persist(`${cachePath}/responses`, CACHE_FORMAT, cacheSlice.reducer),
    prefetch: persistence.persist(`${cachePath}/prefetch`, PREFETCH_FORMAT, prefetchSlice.reducer),
    feed: persistence.persist(`${cachePath}/feed`, FEED_FORMAT, feedSlice.reducer),
    status: statusSlice.reducer,
  });
  return configureStore({
    reducer,
    middleware: (getDefaultMiddleware) => getDefaultMiddleware(MIDDLEWARE_OPTIONS),
  });
}

export type AccountStore = ReturnType<typeof createAccountStore>;
export type AccountState = ReturnType<AccountStore['getState']>;
