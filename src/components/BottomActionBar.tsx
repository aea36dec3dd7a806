import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { READABLE_CONTENT_CLASS, ReportActionBarHeightContext } from './ScreenFrame';

interface BottomActionBarProps extends PropsWithChildren {
  /** `plain` has the screen's background and no border. */
  variant?: 'surface' | 'plain';
}

/** The last child of a ScreenFrame: a column of actions above the keyboard and home indicator. */
export function BottomActionBar({ variant = 'surface', children }: BottomActionBarProps) {
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext) ?? 0;
  const reportHeight = useContext(ReportActionBarHeightContext);
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom + tabBarHeight }}>
      <View
        className={variant === 'surface' ? 'border-t border-border bg-surface' : 'bg-background'}
        style={{ paddingBottom: insets.bottom }}
      >
        <View
          onLayout={(event) => reportHeight(event.nativeEvent.layout.height)}
          className={`gap-card-gap py-3 ${READABLE_CONTENT_CLASS}`}
        >
          {children}
        </View>
      </View>
    </KeyboardStickyView>
  );
}
