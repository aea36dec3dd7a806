import { useState } from 'react';

import { useBiometricSession } from '../../../context/BiometricSessionContext';
import { useAccountRegistry, useAppSelector } from '../../../context/DataContext';
import { UnsentWorkSheet } from '../../components/identity/UnsentWorkSheet';
import { useShowToast } from '../../hooks/useShowToast';
import type { AppScreenProps } from '../../navigation/types';
import { selectConnection } from '../../store/app/connectionsSlice';
import type { ConnectionAddress } from '../../store/createAccountRegistry';
import { ConnectionForm } from './ConnectionForm';

export function EditConnectionScreen({ navigation, route }: AppScreenProps<'EditConnection'>) {
  const { connectionId } = route.params;
  const connection = useAppSelector((state) => selectConnection(state, connectionId));
  const registry = useAccountRegistry();
  const session = useBiometricSession();
  const showToast = useShowToast();
  const [unconfirmedDetails, setUnconfirmedDetails] = useState<ConnectionAddress>();
  if (!connection) return null;

  const hasNewAddress = (details: ConnectionAddress) => details.serverUrl !== connection.serverUrl;

  async function saveDetails(details: ConnectionAddress) {
    await registry.editConnection(connectionId, details);
    // A new address for the active connection has already replaced the navigator.
    if (navigation.canGoBack()) navigation.goBack();
    showToast('Connection saved');
    if (hasNewAddress(details)) await session.removeKey(connectionId);
  }

  return (
    <>
      <ConnectionForm
        connection={connection}
        onSubmit={(details) =>
          hasNewAddress(details) && connection.userId ? setUnconfirmedDetails(details) : saveDetails(details)
        }
      />
      <UnsentWorkSheet
        isVisible={!!unconfirmedDetails}
        onClose={() => setUnconfirmedDetails(undefined)}
        connectionId={connectionId}
        icon="swap-horizontal"
        title="Change the address?"
        message={`You will be signed out of ${connection.name} and asked to sign in at the new address.`}
        consequence="Unsent work comes back only if the same account signs in there."
        confirmLabel="Change address"
        onConfirm={async () => unconfirmedDetails && saveDetails(unconfirmedDetails)}
      />
    </>
  );
}
