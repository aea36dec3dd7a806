import { combineSlices, configureStore } from '@reduxjs/toolkit';

import type { Persistence, SliceFormat } from '../persistence/createPersistence';
import { APP_STATE_KEY } from '../persistence/storageKeys';
import { MIDDLEWARE_OPTIONS } from '../persistence/storeOptions';
import { connectionsSlice } from './connectionsSlice';
import { revocationsSlice } from './revocationsSlice';
import { settingsSlice } from './settingsSlice';

const APP_FORMAT: SliceFormat = { version: 1, migrations: {} };

/** Creates the store for what no single account owns: connections, settings and pending revocations. */
export function createAppStore(persistence: Persistence) {
  return configureStore({
    reducer: persistence.persist(
      APP_STATE_KEY,
      APP_FORMAT,
      combineSlices(connectionsSlice, revocationsSlice, settingsSlice),
    ),
    middleware: (getDefaultMiddleware) => getDefaultMiddleware(MIDDLEWARE_OPTIONS),
  });
}

export type AppStore = ReturnType<typeof createAppStore>;
export type AppState = ReturnType<AppStore['getState']>;
