import { createContext, useContext, useState, type PropsWithChildren, type Ref } from 'react';
import { View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { tokens } from '../theme';

/** The space that stays visible below a focused input, for its padding and its error line. */
const INPUT_CLEARANCE = 48;

const ActionBarHeightContext = createContext(0);

/** A BottomActionBar reports the height that it covers above an open keyboard. */
export const ReportActionBarHeightContext = createContext<(height: number) => void>(() => undefined);

/** Centres content at a readable width inside the screen gutters. */
export const READABLE_CONTENT_CLASS = 'w-full max-w-readable self-center px-screen-gutter';

/** The root of a screen. The last child (scroll view or action bar) handles the bottom inset. */
export function ScreenFrame({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  const [actionBarHeight, setActionBarHeight] = useState(0);
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <ReportActionBarHeightContext value={setActionBarHeight}>
        <ActionBarHeightContext value={actionBarHeight}>{children}</ActionBarHeightContext>
      </ReportActionBarHeightContext>
    </View>
  );
}

interface ScreenScrollViewProps extends Pick<ScrollViewProps, 'children' | 'refreshControl'> {
  ref?: Ref<KeyboardAwareScrollViewRef>;
}

/** The scrolling body of a screen. Spaces its children and keeps the focused input visible. */
export function ScreenScrollView({ children, ...scrollProps }: ScreenScrollViewProps) {
  const insets = useSafeAreaInsets();
  const actionBarHeight = useContext(ActionBarHeightContext);
  return (
    <KeyboardAwareScrollView
      bottomOffset={actionBarHeight + INPUT_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        flexGrow: 1,
        paddingBottom: insets.bottom + tokens.spacing.sectionGap,
      }}
      {...scrollProps}
    >
      <View className={`grow gap-card-gap pt-1 ${READABLE_CONTENT_CLASS}`}>{children}</View>
    </KeyboardAwareScrollView>
  );
}
