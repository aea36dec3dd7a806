import { useSyncExternalStore } from 'react';

import type { AccountState } from '../src/store/account/createAccountStore';
import type { Account } from '../src/store/account/openAccount';
import { selectActiveConnection } from '../src/store/app/connectionsSlice';
import { useAccountRegistry, useAppSelector } from './DataContext';

/** Returns the account of the active connection, or null while that connection is signed out. */
export function useActiveAccount(): Account | null {
  const registry = useAccountRegistry();
  return useAppSelector((state) => {
    const connection = selectActiveConnection(state);
    return (connection?.isSignedIn && registry.getAccount(connection.id)) || null;
  });
}

/** Returns the active account, for components that are mounted only while there is one. */
export function useAccount(): Account {
  const account = useActiveAccount();
  if (!account) throw new Error('useAccount requires a signed-in active connection');
  return account;
}

/** Selects from the active account's store. `selector` returns a stored or memoized value. */
export function useAccountSelector<Selected>(selector: (state: AccountState) => Selected): Selected {
  const { store } = useAccount();
  return useSyncExternalStore(store.subscribe, () => selector(store.getState()));
}
