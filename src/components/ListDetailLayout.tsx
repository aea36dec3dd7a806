import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useHardwareBackButton } from '../hooks/useHardwareBackButton';
import { useIsTabletWidth } from '../hooks/useIsTabletWidth';
import { tokens } from '../theme';
import { ScreenFrame } from './ScreenFrame';

interface ListDetailLayoutProps {
  /** The list with its header. The layout supplies its ScreenFrame. */
  children: ReactNode;
  /** The selected item's view, with its own ScreenFrame; falsy without a selection. */
  detail: ReactNode;
  /** Fills the detail pane of a wide window while nothing is selected. */
  placeholder: ReactNode;
  onCloseDetail: () => void;
}

/**
 * A list beside its detail at tablet width. In a narrower window the detail covers the list.
 * Both stay mounted across a resize, which keeps the scroll position and an open form.
 */
export function ListDetailLayout({ children, detail, placeholder, onCloseDetail }: ListDetailLayoutProps) {
  const isSplit = useIsTabletWidth();
  const insets = useSafeAreaInsets();
  const isListCovered = !isSplit && !!detail;
  useHardwareBackButton(onCloseDetail, useIsFocused() && isListCovered);

  return (
    <View className="flex-1 flex-row">
      {/* A covered list keeps its layout: FlashList stays blank after it measures rows of height 0. */}
      <View
        aria-hidden={isListCovered}
        className={isSplit ? 'w-2/5 border-r border-border' : 'flex-1'}
        style={{
          opacity: isListCovered ? 0 : 1,
          pointerEvents: isListCovered ? 'none' : 'auto',
          maxWidth: isSplit ? tokens.layout.listPaneWidth : '100%',
        }}
      >
        <SafeAreaInsetsContext value={isSplit ? { ...insets, right: 0 } : insets}>
          <ScreenFrame>{children}</ScreenFrame>
        </SafeAreaInsetsContext>
      </View>
      {(isSplit || isListCovered) && (
        <View className={isListCovered ? 'absolute inset-0' : 'flex-1'}>
          {detail || <ScreenFrame>{placeholder}</ScreenFrame>}
        </View>
      )}
    </View>
  );
}
