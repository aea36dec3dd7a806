import { useSyncExternalStore } from 'react';

import { useAccountSelector } from '../../context/AccountContext';
import { useServices } from '../../context/ServicesContext';

export function useHasNetwork(): boolean {
  const { network } = useServices();
  return useSyncExternalStore(network.onChange, network.isConnected);
}

/** True when the device has no network or the active account's server does not answer. */
export function useIsOffline(): boolean {
  const hasNetwork = useHasNetwork();
  const isServerReachable = useAccountSelector((state) => state.status.isServerReachable);
  return !hasNetwork || !isServerReachable;
}
