import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsNarrowWidth } from '../hooks/useIsNarrowWidth';
import { AppText } from './AppText';
import { READABLE_CONTENT_CLASS } from './ScreenFrame';

interface TabHeaderProps {
  title: string;
  /** Shown above the title: the connection switcher. */
  switcher?: ReactNode;
  /** Shown at the trailing edge: the notification bell and the avatar. */
  actions?: ReactNode;
}

export function TabHeader({ title, switcher, actions }: TabHeaderProps) {
  const titleVariant = useIsNarrowWidth() ? 'heading' : 'screenTitle';
  return (
    <View className={`min-h-[76px] flex-row items-end gap-2 pb-2 ${READABLE_CONTENT_CLASS}`}>
      <View className="flex-1 items-start">
        {switcher}
        <AppText
          role="heading"
          variant={titleVariant}

          className="pointer-events-none"
        >
          {title}
        </AppText>
      </View>
      {actions && <View className="flex-row items-center gap-2">{actions}</View>}
    </View>
  );
}
