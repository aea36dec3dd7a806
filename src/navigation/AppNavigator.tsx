import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import { useReducedMotion } from 'react-native-reanimated';

import { useActiveAccount } from '../../context/AccountContext';
import { useAppSelector } from '../../context/DataContext';
import { selectActiveConnection } from '../store/app/connectionsSlice';
import { useNavigationTheme } from '../theme';
import { MainTabs } from './MainTabs';
import type { AppStackRoutes } from './types';

const Stack = createNativeStackNavigator<AppStackRoutes>();

/** The first registered screen is the initial route. */
export function AppNavigator() {
  const theme = useNavigationTheme();
  const isMotionReduced = useReducedMotion();
  const account = useActiveAccount();
  const connection = useAppSelector(selectActiveConnection);

  return (
    // The key discards the navigation state, and every screen's data, when the account changes.
    <NavigationContainer key={account?.id ?? connection?.id} theme={theme} documentTitle={{ enabled: false }}>
      <StatusBar style={theme.dark ? 'light' : 'dark'} />
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
      >
        {account && (
          <Stack.Group>
            <Stack.Screen name="Tabs" component={MainTabs} />
          </Stack.Group>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
