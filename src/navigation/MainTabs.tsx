import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { PropsWithChildren } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsTabletWidth } from '../hooks/useIsTabletWidth';
import { InboxScreen } from '../screens/inbox/InboxScreen';
import { MyWorkflowsScreen } from '../screens/instances/MyWorkflowsScreen';
import { ReportListScreen } from '../screens/reports/ReportListScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { StartScreen } from '../screens/start/StartScreen';
import { MainTabBar } from './MainTabBar';
import { usePendingOpenRequest } from './OpenRequests';
import type { MainTabRoutes } from './types';

const Tab = createBottomTabNavigator<MainTabRoutes>();

/** Removes the inset of the edge that the tab bar or the side rail already covers. */
function TabSceneInsets({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  const sceneInsets = useIsTabletWidth() ? { ...insets, left: 0 } : { ...insets, bottom: 0 };
  return <SafeAreaInsetsContext value={sceneInsets}>{children}</SafeAreaInsetsContext>;
}

export function MainTabs() {
  usePendingOpenRequest();
  const isTabletWidth = useIsTabletWidth();
  return (
    <Tab.Navigator
      tabBar={(props) => <MainTabBar {...props} isRail={isTabletWidth} />}
      screenLayout={({ children }) => <TabSceneInsets>{children}</TabSceneInsets>}
      screenOptions={{ headerShown: false, tabBarPosition: isTabletWidth ? 'left' : 'bottom' }}
    >
      <Tab.Screen name="Inbox" component={InboxScreen} />
      <Tab.Screen name="Start" component={StartScreen} />
      <Tab.Screen name="MyWorkflows" component={MyWorkflowsScreen} />
      <Tab.Screen name="Reports" component={ReportListScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
