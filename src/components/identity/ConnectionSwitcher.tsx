import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Pressable } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../../context/DataContext';
import { formatServerAddress } from '../../lib/serverAddress';
import {
  connectionActivated,
  selectActiveConnection,
  selectConnections,
} from '../../store/app/connectionsSlice';
import { AppButton } from '../AppButton';
import { AppIcon } from '../AppIcon';
import { AppText } from '../AppText';
import { ListRow } from '../ListRow';
import { ModalSheet } from '../sheet/ModalSheet';
import { RowGroup } from '../SurfaceCard';
import { ConnectionAvatar } from './ConnectionAvatar';

/** The active connection's name, which opens a sheet of the saved connections. */
export function ConnectionSwitcher() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const connections = useAppSelector(selectConnections);
  const activeConnection = useAppSelector(selectActiveConnection);
  const [isOpen, setIsOpen] = useState(false);

  function switchConnection(connectionId: string) {
    setIsOpen(false);
    dispatch(connectionActivated(connectionId));
  }

  function openConnections() {
    setIsOpen(false);
    navigation.navigate('Connections');
  }

  if (!activeConnection) return null;
  return (
    <>
      <Pressable
        role="button"
        aria-label={`Switch connection, current: ${activeConnection.name}`}
        onPress={() => setIsOpen(true)}
        className="-mb-1.5 min-h-touch max-w-full flex-row items-center gap-1 pt-6 active:opacity-60"
      >
        <AppText
          variant="label"
          color="primaryText"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          className="shrink"
        >
          {activeConnection.name}
        </AppText>
        <AppIcon name="chevron-down" size={14} color="primaryText" />
      </Pressable>
      <ModalSheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title="Switch connection"
        footer={<AppButton label="Manage connections" variant="secondary" onPress={openConnections} />}
      >
        <RowGroup>
          {connections.map((connection) => {
            const { id, name, serverUrl, isSignedIn, userDisplayName } = connection;
            const isActive = id === activeConnection.id;
            const details = [formatServerAddress(serverUrl), isSignedIn ? userDisplayName : 'Signed out'];
            return (
              <ListRow
                key={id}
                title={name}
                subtitle={details.join('\n')}
                accessibilityLabel={`${name}, ${details.join(', ')}${isActive ? ', current' : ''}`}
                leading={<ConnectionAvatar connection={connection} />}
                trailing={isActive && <AppIcon name="checkmark-circle" size={24} color="primaryText" />}
                onPress={() => switchConnection(id)}
              />
            );
          })}
        </RowGroup>
      </ModalSheet>
    </>
  );
}
