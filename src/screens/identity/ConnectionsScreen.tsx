import { useState } from 'react';
import { View } from 'react-native';

import { useActiveAccount } from '../../../context/AccountContext';
import { useBiometricSession } from '../../../context/BiometricSessionContext';
import { useAccountRegistry, useAppDispatch, useAppSelector } from '../../../context/DataContext';
import {
  ActionMenuSheet,
  AppButton,
  AppText,
  BottomActionBar,
  ScreenFrame,
  ScreenScrollView,
  StackHeader,
  TabHeader,
} from '../../components';
import { BrandMark } from '../../components/BrandMark';
import { ConnectionCard } from '../../components/identity/ConnectionCard';
import { SetupCodeScanner } from '../../components/identity/SetupCodeScanner';
import { UnsentWorkSheet } from '../../components/identity/UnsentWorkSheet';
import { useShowToast } from '../../hooks/useShowToast';
import type { AppScreenProps } from '../../navigation/types';
import { type Connection, connectionActivated, selectConnections } from '../../store/app/connectionsSlice';

type Navigation = AppScreenProps<'Connections'>['navigation'];

function WelcomeView({ navigation }: { navigation: Navigation }) {
  const [isScanning, setIsScanning] = useState(false);
  return (
    <ScreenFrame>
      <ScreenScrollView>
        <View className="max-w-sm grow items-center justify-center gap-2 self-center py-8">
          <BrandMark />
          <AppText role="heading" variant="screenTitle" className="mt-4">
            Countersign
          </AppText>
          <AppText color="textMuted" className="text-center">
            Approve, report and track your organization’s work, wherever you are.
          </AppText>
        </View>
      </ScreenScrollView>
      <BottomActionBar variant="plain">
        <AppButton label="Add connection" icon="add" onPress={() => navigation.navigate('AddConnection')} />
        <AppButton
          label="Scan setup code"
          icon="qr-code-outline"
          variant="secondary"
          onPress={() => setIsScanning(true)}
        />
      </BottomActionBar>
      <SetupCodeScanner
        isVisible={isScanning}
        onClose={() => setIsScanning(false)}
        onAddress={(serverUrl) => navigation.navigate('AddConnection', { serverUrl })}
      />
    </ScreenFrame>
  );
}

function ConnectionItem({ connection, navigation }: { connection: Connection; navigation: Navigation }) {
  const { id, name } = connection;
  const dispatch = useAppDispatch();
  const registry = useAccountRegistry();
  const session = useBiometricSession();
  const activeAccount = useActiveAccount();
  const showToast = useShowToast();
  const [openSheet, setOpenSheet] = useState<'menu' | 'delete'>();
  const closeSheet = () => setOpenSheet(undefined);

  function openConnection() {
    if (activeAccount?.connectionId === id) navigation.goBack();
    else dispatch(connectionActivated(id));
  }

  async function deleteConnection() {
    await registry.deleteConnection(id);
    showToast(`${name} deleted`);
    await session.removeKey(id);
  }

  return (
    <>
      <ConnectionCard
        connection={connection}
        onPress={openConnection}
        onOpenMenu={() => setOpenSheet('menu')}
      />
      <ActionMenuSheet
        isVisible={openSheet === 'menu'}
        onClose={closeSheet}
        title={name}
        actions={[
          {
            label: 'Edit',
            description: 'Change the name or the address',
            icon: 'create-outline',
            onPress: () => navigation.navigate('EditConnection', { connectionId: id }),
          },
          {
            label: 'Delete',
            description: 'Remove it from this device',
            icon: 'trash-outline',
            isDestructive: true,
            onPress: () => setOpenSheet('delete'),
          },
        ]}
      />
      <UnsentWorkSheet
        isVisible={openSheet === 'delete'}
        onClose={closeSheet}
        connectionId={id}
        icon="trash-outline"
        title={`Delete ${name}?`}
        message="This signs you out and removes its tasks, drafts and files from this device. What you already sent stays on the server."
        consequence="Unsent work is lost for good."
        confirmLabel="Delete connection"
        onConfirm={deleteConnection}
      />
    </>
  );
}

export function ConnectionsScreen({ navigation }: AppScreenProps<'Connections'>) {
  const connections = useAppSelector(selectConnections);
  const activeAccount = useActiveAccount();
  if (connections.length === 0) return <WelcomeView navigation={navigation} />;
  return (
    <ScreenFrame>
      {activeAccount ? (
        <StackHeader title="Connections" onBack={navigation.goBack} />
      ) : (
        <TabHeader title="Connections" />
      )}
      <ScreenScrollView>
        <AppText color="textMuted">Choose the portal to work in.</AppText>
        {connections.map((connection) => (
          <ConnectionItem key={connection.id} connection={connection} navigation={navigation} />
        ))}
      </ScreenScrollView>
      <BottomActionBar variant="plain">
        <AppButton label="Add connection" icon="add" onPress={() => navigation.navigate('AddConnection')} />
      </BottomActionBar>
    </ScreenFrame>
  );
}
