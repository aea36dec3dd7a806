import { useAppSelector } from '../../../context/DataContext';
import { type Connection, selectConnections } from '../../store/app/connectionsSlice';
import { InitialsAvatar } from '../InitialsAvatar';

const AVATAR_TONES = ['primary', 'success', 'warning'] as const;

/** The tone follows the connection's index, so adjacent connections differ. */
export function ConnectionAvatar({ connection }: { connection: Connection }) {
  const index = useAppSelector((state) =>
    selectConnections(state).findIndex(({ id }) => id === connection.id),
  );
  return <InitialsAvatar name={connection.name} tone={AVATAR_TONES[index % AVATAR_TONES.length]} />;
}
