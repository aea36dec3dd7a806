import { createContext, type ReactNode, useContext, useEffect, useState } from 'react';
import { Provider, useDispatch, useSelector } from 'react-redux';

import type { AppState, AppStore } from '../src/store/app/createAppStore';
import type { AccountRegistry } from '../src/store/createAccountRegistry';
import { type DataRuntime, leaseDataRuntime } from '../src/store/dataRuntime';
import { useServices } from './ServicesContext';

const DataContext = createContext<DataRuntime | null>(null);

export const useAppSelector = useSelector.withTypes<AppState>();
export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();

/** Renders its children once storage has been read, and throws to the error boundary if it cannot be. */
export function DataProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const [{ runtime, error }, setOutcome] = useState<{ runtime?: DataRuntime; error?: unknown }>({});

  useEffect(() => {
    const lease = leaseDataRuntime(services);
    let isMounted = true;
    void lease.runtime
      .then(
        (openedRuntime) => ({ runtime: openedRuntime }),
        (openError: unknown) => ({ error: openError }),
      )
      .then((outcome) => isMounted && setOutcome(outcome));
    return () => {
      isMounted = false;
      void lease.release();
    };
  }, [services]);

  useEffect(() => {
    void runtime?.synchronize();
  }, [runtime]);

  if (error) throw error;
  if (!runtime) return null;
  return (
    <DataContext value={runtime}>
      <Provider store={runtime.appStore}>{children}</Provider>
    </DataContext>
  );
}

export function useDataRuntime(): DataRuntime {
  const runtime = useContext(DataContext);
  if (!runtime) throw new Error('useDataRuntime requires a DataProvider ancestor');
  return runtime;
}

export function useAccountRegistry(): AccountRegistry {
  return useDataRuntime().registry;
}
