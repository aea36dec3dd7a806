import {
  createContext,
  type PropsWithChildren,
  useContext,
  useEffect,
  useState,
  useSyncExternalStore,
} from 'react';

import { connectionUpdated, selectConnections } from '../src/store/app/connectionsSlice';
import {
  type BiometricSession,
  type BiometricSessionState,
  createBiometricSession,
} from '../src/store/identity/createBiometricSession';
import { useDataRuntime } from './DataContext';
import { useServices } from './ServicesContext';

const BiometricSessionContext = createContext<BiometricSession | null>(null);

export function BiometricSessionProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const { appStore } = useDataRuntime();
  const [session] = useState(() =>
    createBiometricSession({
      services,
      getConnections: () => selectConnections(appStore.getState()),
      updateConnection: (id, changes) => appStore.dispatch(connectionUpdated({ id, changes })),
    }),
  );
  useEffect(() => session.watchBackgroundTimeout(), [session]);
  return <BiometricSessionContext value={session}>{children}</BiometricSessionContext>;
}

export function useBiometricSession(): BiometricSession {
  const session = useContext(BiometricSessionContext);
  if (!session) throw new Error('useBiometricSession requires a BiometricSessionProvider ancestor');
  return session;
}

export function useBiometricSessionState(): BiometricSessionState {
  const session = useBiometricSession();
  return useSyncExternalStore(session.subscribe, session.getState);
}
