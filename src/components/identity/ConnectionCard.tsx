import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { useBiometricSessionState } from '../../../context/BiometricSessionContext';
import { useAccountRegistry } from '../../../context/DataContext';
import { listTasks } from '../../api/tasks/tasks.api';
import { formatCount } from '../../lib/formatCount';
import { formatServerAddress } from '../../lib/serverAddress';
import type { Connection } from '../../store/app/connectionsSlice';
import { isConnectionLocked } from '../../store/identity/createBiometricSession';
import { AppIcon } from '../AppIcon';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { PressableCard, RowDivider } from '../SurfaceCard';
import { ToneBadge } from '../ToneBadge';
import { ConnectionAvatar } from './ConnectionAvatar';

/** Describes the session. An open one shows its task count once the server has answered. */
function useConnectionStatus(connection: Connection) {
  const registry = useAccountRegistry();
  const isLocked = isConnectionLocked(connection, useBiometricSessionState());
  const isOpen = connection.isSignedIn && !isLocked;
  const [taskCount, setTaskCount] = useState<number>();

  useEffect(() => {
    const account = isOpen && registry.getAccount(connection.id);
    if (!account) return;
    listTasks(account.client, { limit: 1 }).then(
      (page) => setTaskCount(page.totalCount),
      () => setTaskCount(undefined),
    );
  }, [registry, connection.id, isOpen]);

  if (!isOpen) return { label: isLocked ? 'Locked' : 'Signed out', tone: 'neutral' } as const;
  if (taskCount === undefined) return { label: 'Signed in', tone: 'primary' } as const;
  return { label: formatCount(taskCount, 'task'), tone: 'primary' } as const;
}

interface ConnectionCardProps {
  connection: Connection;
  onPress(): void;
  onOpenMenu(): void;
}

export function ConnectionCard({ connection, onPress, onOpenMenu }: ConnectionCardProps) {
  const status = useConnectionStatus(connection);
  const address = formatServerAddress(connection.serverUrl);
  const userName = connection.userDisplayName ?? 'Nobody has signed in yet';
  return (
    <View>
      <PressableCard
        accessibilityLabel={`${connection.name}, ${address}, ${userName}, ${status.label}`}
        onPress={onPress}
        className="gap-3"
      >
        <View className="flex-row items-center gap-3 pr-9">
          <ConnectionAvatar connection={connection} />
          <View className="flex-1">
            <AppText variant="cardTitle">{connection.name}</AppText>
            <AppText variant="secondary" color="textMuted">
              {address}
            </AppText>
          </View>
        </View>
        <RowDivider />
        <View className="flex-row items-center gap-1.5">
          <AppIcon name="person-outline" size={14} color="textMuted" />
          <AppText variant="secondary" color="textMuted" className="flex-1">
            {userName}
          </AppText>
          <ToneBadge {...status} />
        </View>
      </PressableCard>
      {/* A sibling of the card, because screen readers skip a button inside a button. */}
      <IconButton
        icon="ellipsis-horizontal"
        label={`Options for ${connection.name}`}
        color="textMuted"
        onPress={onOpenMenu}
        className="absolute right-1 top-4"
      />
    </View>
  );
}
