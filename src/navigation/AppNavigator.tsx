import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import { useReducedMotion } from 'react-native-reanimated';

import { useActiveAccount } from '../../context/AccountContext';
import { useAppSelector } from '../../context/DataContext';
import { DocumentViewerScreen } from '../screens/DocumentViewerScreen';
import { FormScreen } from '../screens/FormScreen';
import { AddConnectionScreen } from '../screens/identity/AddConnectionScreen';
import { ConnectionsScreen } from '../screens/identity/ConnectionsScreen';
import { EditConnectionScreen } from '../screens/identity/EditConnectionScreen';
import { SignInScreen } from '../screens/identity/SignInScreen';
import { InstanceDetailScreen } from '../screens/instances/InstanceDetailScreen';
import { NotificationsScreen } from '../screens/NotificationsScreen';
import { OutboxScreen } from '../screens/OutboxScreen';
import { ReportScreen } from '../screens/reports/ReportScreen';
import { ScannerScreen } from '../screens/ScannerScreen';
import { OutOfOfficeScreen } from '../screens/settings/OutOfOfficeScreen';
import { PasswordScreen } from '../screens/settings/PasswordScreen';
import { SignedInDevicesScreen } from '../screens/settings/SignedInDevicesScreen';
import { selectActiveConnection } from '../store/app/connectionsSlice';
import { useNavigationTheme } from '../theme';
import { MainTabs } from './MainTabs';
import type { AppStackRoutes } from './types';
import { useSetupLinks } from './useSetupLinks';

const Stack = createNativeStackNavigator<AppStackRoutes>();

/** The first registered screen is the initial route. */
export function AppNavigator() {
  const theme = useNavigationTheme();
  const isMotionReduced = useReducedMotion();
  const account = useActiveAccount();
  const connection = useAppSelector(selectActiveConnection);
  const navigationRef = useNavigationContainerRef<AppStackRoutes>();
  useSetupLinks(navigationRef);

  return (
    // The key discards the navigation state, and every screen's data, when the account changes.
    <NavigationContainer
      key={account?.id ?? connection?.id}
      ref={navigationRef}
      theme={theme}
      documentTitle={{ enabled: false }}
    >
      <StatusBar style={theme.dark ? 'light' : 'dark'} />
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
      >
        {account && (
          <Stack.Group>
            <Stack.Screen name="Tabs" component={MainTabs} />
            <Stack.Screen name="Outbox" component={OutboxScreen} />
            <Stack.Screen name="Notifications" component={NotificationsScreen} />
            <Stack.Screen name="Form" component={FormScreen} />
            <Stack.Screen name="Scanner" component={ScannerScreen} />
            <Stack.Screen name="InstanceDetail" component={InstanceDetailScreen} />
            <Stack.Screen name="Report" component={ReportScreen} />
            <Stack.Screen name="DocumentViewer" component={DocumentViewerScreen} />
            <Stack.Screen name="OutOfOffice" component={OutOfOfficeScreen} />
            <Stack.Screen name="SignedInDevices" component={SignedInDevicesScreen} />
            <Stack.Screen name="Password" component={PasswordScreen} />
          </Stack.Group>
        )}
        {!account && connection && <Stack.Screen name="SignIn" component={SignInScreen} />}
        <Stack.Screen name="Connections" component={ConnectionsScreen} />
        <Stack.Screen name="AddConnection" component={AddConnectionScreen} />
        <Stack.Screen name="EditConnection" component={EditConnectionScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
