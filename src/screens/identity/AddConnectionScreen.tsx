import { useAccountRegistry, useAppDispatch } from '../../../context/DataContext';
import type { AppScreenProps } from '../../navigation/types';
import { connectionActivated } from '../../store/app/connectionsSlice';
import type { ConnectionAddress } from '../../store/createAccountRegistry';
import { ConnectionForm } from './ConnectionForm';

export function AddConnectionScreen({ route }: AppScreenProps<'AddConnection'>) {
  const registry = useAccountRegistry();
  const dispatch = useAppDispatch();
  const suggestedAddress = route.params?.serverUrl;

  /** The navigator shows Sign-in for an active connection without a session. */
  function addConnection(details: ConnectionAddress) {
    dispatch(connectionActivated(registry.addConnection(details).id));
  }

  return (
    <ConnectionForm key={suggestedAddress} suggestedAddress={suggestedAddress} onSubmit={addConnection} />
  );
}
