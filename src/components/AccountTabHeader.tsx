import { useNavigation } from '@react-navigation/native';
import { Pressable } from 'react-native';

import { useAppSelector } from '../../context/DataContext';
import { selectActiveConnection } from '../store/app/connectionsSlice';
import { ConnectionSwitcher } from './identity/ConnectionSwitcher';
import { InitialsAvatar } from './InitialsAvatar';
import { NotificationBell } from './notifications/NotificationBell';
import { TabHeader } from './TabHeader';

/** The header of a tab that shows the active account's data. */
export function AccountTabHeader({ title }: { title: string }) {
  const navigation = useNavigation();
  const userName = useAppSelector((state) => selectActiveConnection(state)?.userDisplayName ?? '');
  return (
    <TabHeader
      title={title}
      switcher={<ConnectionSwitcher />}
      actions={
        <>
          <NotificationBell />
          <Pressable
            role="button"
            aria-label={`Account: ${userName}`}
            onPress={() => navigation.navigate('Tabs', { screen: 'Settings' })}
            className="active:opacity-60"
          >
            <InitialsAvatar name={userName} />
          </Pressable>
        </>
      }
    />
  );
}
