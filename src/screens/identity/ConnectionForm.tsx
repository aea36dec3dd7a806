import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';

import { useAccountRegistry, useAppSelector } from '../../../context/DataContext';
import { useServices } from '../../../context/ServicesContext';
import {
  AppButton,
  BottomActionBar,
  IconButton,
  LabeledInput,
  NoticeBanner,
  ScreenFrame,
  ScreenScrollView,
  StackHeader,
} from '../../components';
import { SetupCodeScanner } from '../../components/identity/SetupCodeScanner';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { DisplayableError } from '../../lib/DisplayableError';
import { formatServerAddress, normalizeServerAddress } from '../../lib/serverAddress';
import { type Connection, selectConnections } from '../../store/app/connectionsSlice';
import type { ConnectionAddress } from '../../store/createAccountRegistry';
import { checkServerVersion } from '../../store/identity/checkServerVersion';

const MAX_NAME_LENGTH = 60;

interface ConnectionFormProps {
  /** The connection being edited. */
  connection?: Connection;
  /** An address from a setup link or code. */
  suggestedAddress?: string;
  /** Called once the server has passed the version check. */
  onSubmit(details: ConnectionAddress): void | Promise<void>;
}

export function ConnectionForm({ connection, suggestedAddress, onSubmit }: ConnectionFormProps) {
  const navigation = useNavigation();
  const { appInfo } = useServices();
  const registry = useAccountRegistry();
  const connections = useAppSelector(selectConnections);
  const { runAction, isBusy, error, clearError } = useAsyncAction();
  const [isScanning, setIsScanning] = useState(false);
  const [scannedAddress, setScannedAddress] = useState(suggestedAddress);
  const { control, getValues, setValue } = useForm({
    defaultValues: {
      address: connection ? formatServerAddress(connection.serverUrl) : (suggestedAddress ?? ''),
      name: connection?.name ?? '',
    },
  });
  const address = useWatch({ control, name: 'address' });
  const normalizedAddress = normalizeServerAddress(address, appInfo);

  async function submitDetails() {
    if ('error' in normalizedAddress) throw new DisplayableError(normalizedAddress.error);
    const { serverUrl } = normalizedAddress;
    const name = getValues('name').trim();
    const duplicate = connections.find(
      (other) => other.serverUrl === serverUrl && other.id !== connection?.id,
    );
    if (duplicate) throw new DisplayableError(`This server is already saved as ${duplicate.name}.`);

    // Renaming works offline.
    if (connection?.serverUrl === serverUrl && name) {
      return onSubmit({ name, serverUrl, serverVersion: connection.serverVersion });
    }
    const server = await checkServerVersion(registry.createPublicClient(serverUrl));
    const serverName = server.name.trim().slice(0, MAX_NAME_LENGTH) || formatServerAddress(serverUrl);
    // The user may have left while the server was answering.
    if (!navigation.isFocused()) return;
    await onSubmit({ name: name || serverName, serverUrl, serverVersion: server.version });
  }

  function changeAddress(nextAddress: string) {
    clearError();
    setValue('address', nextAddress);
  }

  return (
    <ScreenFrame>
      <StackHeader title={connection ? 'Edit connection' : 'Add connection'} onBack={navigation.goBack} />
      <ScreenScrollView>
        {address === scannedAddress && 'serverUrl' in normalizedAddress && (
          <NoticeBanner
            icon="link-outline"
            message={`This connects you to ${formatServerAddress(normalizedAddress.serverUrl)}. Continue only if that is your organization’s portal.`}
          />
        )}
        <LabeledInput
          label="Server address"
          placeholder="portal.example.com"
          helpText="The address that you open in a browser to use the portal."
          value={address}
          onChangeText={changeAddress}
          error={error?.message}
          errorTitle={error?.title}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="go"
          onSubmitEditing={() => runAction(submitDetails)}
          trailing={
            <IconButton
              icon="qr-code-outline"
              label="Scan setup code"
              color="primaryText"
              onPress={() => setIsScanning(true)}
            />
          }
        />
        <Controller
          control={control}
          name="name"
          render={({ field }) => (
            <LabeledInput
              label="Name (optional)"
              placeholder="Taken from the server"
              value={field.value}
              onChangeText={field.onChange}
              maxLength={MAX_NAME_LENGTH}
              autoCapitalize="words"
              returnKeyType="go"
              onSubmitEditing={() => runAction(submitDetails)}
            />
          )}
        />
      </ScreenScrollView>
      <BottomActionBar variant="plain">
        <AppButton
          label={connection ? 'Save' : 'Connect'}
          isBusy={isBusy}
          onPress={() => runAction(submitDetails)}
        />
      </BottomActionBar>
      <SetupCodeScanner
        isVisible={isScanning}
        onClose={() => setIsScanning(false)}
        onAddress={(nextAddress) => {
          setScannedAddress(nextAddress);
          changeAddress(nextAddress);
        }}
      />
    </ScreenFrame>
  );
}
