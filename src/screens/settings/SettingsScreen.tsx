import { useState } from 'react';

import { useBiometricSession } from '../../../context/BiometricSessionContext';
import { useAccountRegistry, useAppDispatch, useAppSelector } from '../../../context/DataContext';
import { useServices } from '../../../context/ServicesContext';
import type { AbsenceSetting, DeviceSessionPage } from '../../api/api.types';
import {
  AppButton,
  AppText,
  InitialsAvatar,
  ListRow,
  PillGroup,
  RowGroup,
  ScreenFrame,
  ScreenScrollView,
  SectionHeading,
  TabHeader,
} from '../../components';
import { UnsentWorkSheet } from '../../components/identity/UnsentWorkSheet';
import {
  useAbsenceSetting,
  useDeviceSessions,
  useUserProfile,
} from '../../hooks/identity/useAccountSettings';
import { formatDayAndMonth } from '../../lib/dates';
import type { TabScreenProps } from '../../navigation/types';
import { type Connection, selectActiveConnection } from '../../store/app/connectionsSlice';
import { selectThemePreference, themePreferenceChanged } from '../../store/app/settingsSlice';
import { BiometricUnlockRow } from './BiometricUnlockRow';
import { NotificationsRow } from './NotificationsRow';

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

function describeAbsence(setting?: AbsenceSetting): string {
  if (!setting) return 'Name a substitute';
  if (!setting.absence) return 'No substitute set';
  const { substitute, startsOn, endsOn } = setting.absence;
  return `${substitute.displayName}, ${formatDayAndMonth(startsOn)} to ${formatDayAndMonth(endsOn)}`;
}

function describeDevices(page?: DeviceSessionPage): string {
  if (!page) return 'Where you are signed in';
  if (page.nextCursor) return `More than ${page.items.length} devices`;
  return page.items.length === 1 ? 'Only this device' : `${page.items.length} devices`;
}

function SignOutButton({ connection }: { connection: Connection }) {
  const registry = useAccountRegistry();
  const session = useBiometricSession();
  const [isConfirming, setIsConfirming] = useState(false);

  async function signOut() {
    await registry.signOut(connection.id);
    await session.removeKey(connection.id);
  }

  return (
    <>
      <AppButton
        label="Sign out"
        icon="log-out-outline"
        variant="destructive"
        onPress={() => setIsConfirming(true)}
      />
      <UnsentWorkSheet
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        connectionId={connection.id}
        userId={connection.userId}
        icon="log-out-outline"
        title={`Sign out of ${connection.name}?`}
        message="Its tasks are removed from this device and its notifications stop."
        consequence="Unsent work stays on this device and waits until you sign in again."
        confirmLabel="Yes, sign out"
        onConfirm={signOut}
      />
    </>
  );
}

export function SettingsScreen({ navigation }: TabScreenProps<'Settings'>) {
  const { appInfo } = useServices();
  const dispatch = useAppDispatch();
  const connection = useAppSelector(selectActiveConnection);
  const themePreference = useAppSelector(selectThemePreference);
  const profile = useUserProfile().data;
  const absenceSetting = useAbsenceSetting().data;
  const sessionPage = useDeviceSessions().data;
  if (!connection) return null;

  const userName = profile?.displayName ?? connection.userDisplayName ?? '';
  return (
    <ScreenFrame>
      <TabHeader title="Settings" />
      <ScreenScrollView>
        <RowGroup className="py-1">
          <ListRow
            title={userName}
            subtitle={connection.name}
            leading={<InitialsAvatar name={userName} size="large" />}
            trailing={
              <AppButton
                label="Switch"
                accessibilityLabel="Switch connection"
                variant="plain"
                size="compact"
                className="-mr-2"
                onPress={() => navigation.navigate('Connections')}
              />
            }
          />
        </RowGroup>

        <SectionHeading title="Theme" />
        <PillGroup
          label="Theme"
          options={THEME_OPTIONS}
          value={themePreference}
          onChange={(preference) => dispatch(themePreferenceChanged(preference))}
        />

        <SectionHeading title="This connection" />
        <RowGroup>
          <BiometricUnlockRow connection={connection} />
          <ListRow
            title="Out of office"
            subtitle={describeAbsence(absenceSetting)}
            icon="airplane-outline"
            onPress={() => navigation.navigate('OutOfOffice')}
          />
          <ListRow
            title="Signed-in devices"
            subtitle={describeDevices(sessionPage)}
            icon="phone-portrait-outline"
            onPress={() => navigation.navigate('SignedInDevices')}
          />
          {profile?.hasPassword && (
            <ListRow
              title="Change password"
              subtitle={profile.email}
              icon="key-outline"
              onPress={() => navigation.navigate('Password')}
            />
          )}
        </RowGroup>

        <SectionHeading title="All connections" />
        <RowGroup>
          <NotificationsRow />
        </RowGroup>

        <SignOutButton connection={connection} />
        <AppText variant="secondary" color="textMuted" className="text-center">
          Countersign {appInfo.version} · Server {connection.serverVersion}
        </AppText>
      </ScreenScrollView>
    </ScreenFrame>
  );
}
