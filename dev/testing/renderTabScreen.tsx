import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';
import type { ComponentProps } from 'react';
import { Dimensions, Text } from 'react-native';

import { ReauthenticationContext } from '../../src/hooks/useReauthentication';
import { MainTabs } from '../../src/navigation/MainTabs';
import type { AppStackRoutes, MainTabRoutes } from '../../src/navigation/types';
import type { TestDevice } from './TestDevice';

const Stack = createNativeStackNavigator<AppStackRoutes>();

interface TabScreenOptions {
  windowWidth?: number;
  confirmIdentity?: ComponentProps<typeof ReauthenticationContext>['value'];
}

/** Renders the tabs with `tab` open. The Form route shows only its parameters, as JSON. */
export function renderTabScreen(
  device: TestDevice,
  tab: keyof MainTabRoutes,
  { windowWidth = 390, confirmIdentity = async () => null }: TabScreenOptions = {},
) {
  Dimensions.set({ window: { ...Dimensions.get('window'), width: windowWidth } });
  render(
    <ReauthenticationContext value={confirmIdentity}>
      <Stack.Navigator>
        <Stack.Screen name="Tabs" component={MainTabs} initialParams={{ screen: tab }} />
        <Stack.Screen name="Form">{({ route }) => <Text>{JSON.stringify(route.params)}</Text>}</Stack.Screen>
      </Stack.Navigator>
    </ReauthenticationContext>,
    { wrapper: device.Providers },
  );
}
