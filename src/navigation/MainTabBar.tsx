import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { Pressable, View } from 'react-native';

import { AppIcon, AppText, type IconName } from '../components';
import type { MainTabRoutes } from './types';

interface TabAppearance {
  label: string;
  icon: IconName;
  activeIcon: IconName;
}

const TABS: Record<keyof MainTabRoutes, TabAppearance> = {
  Inbox: { label: 'Inbox', icon: 'file-tray-outline', activeIcon: 'file-tray' },
  Start: { label: 'Start', icon: 'add-circle-outline', activeIcon: 'add-circle' },
  MyWorkflows: { label: 'My workflows', icon: 'git-network-outline', activeIcon: 'git-network' },
  Reports: { label: 'Reports', icon: 'bar-chart-outline', activeIcon: 'bar-chart' },
  Settings: { label: 'Settings', icon: 'settings-outline', activeIcon: 'settings' },
};

interface TabButtonProps extends TabAppearance {
  isActive: boolean;
  onPress: () => void;
}

function TabButton({ label, icon, activeIcon, isActive, onPress }: TabButtonProps) {
  const color = isActive ? 'primaryText' : 'textMuted';
  return (
    <Pressable
      role="tab"
      aria-label={label}
      aria-selected={isActive}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      className="grow items-center gap-0.5 py-2 active:opacity-60"
    >
      {/* Android drops the corner radius of a view that gains a background later, unless it clips. */}
      <View
        className={`h-8 w-12 items-center justify-center overflow-hidden rounded-pill ${isActive ? 'bg-primary-tint' : 'bg-transparent'}`}
      >
        <AppIcon name={isActive ? activeIcon : icon} size={22} color={color} />
      </View>
      <AppText variant="tabLabel" weight={isActive ? 'semibold' : 'regular'} color={color} numberOfLines={1}>
        {label}
      </AppText>
    </Pressable>
  );
}

export function MainTabBar({ state, navigation, insets, isRail }: BottomTabBarProps & { isRail: boolean }) {
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  return (
    <View
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      role="tablist"
      className={isRail ? 'border-r border-border bg-background' : 'border-t border-border bg-surface'}
      style={
        isRail
          ? { paddingTop: insets.top + 8, paddingLeft: insets.left }
          : { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }
      }
    >
      <View className={isRail ? 'max-h-[400px] w-24 flex-1' : 'w-full max-w-readable flex-row self-center'}>
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            {...TABS[route.name as keyof MainTabRoutes]}
            isActive={index === state.index}
            onPress={() => {
              // Lists listen to tabPress to scroll to their top.
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              navigation.navigate(route.name);
            }}
          />
        ))}
      </View>
    </View>
  );
}
