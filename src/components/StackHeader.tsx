import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { READABLE_CONTENT_CLASS } from './ScreenFrame';

/** Keeps a request number on one line between the back button and two actions. */
const MAX_TEXT_SCALE = 1.25;

interface StackHeaderProps {
  title: string;
  subtitle?: string;
  /** Omitted in a detail pane, which has no back button. */
  onBack?: () => void;
  backIcon?: 'arrow-back' | 'close';
  actions?: ReactNode;
}

export function StackHeader({ title, subtitle, onBack, backIcon = 'arrow-back', actions }: StackHeaderProps) {
  return (
    <View className={`min-h-16 flex-row items-center py-2 ${READABLE_CONTENT_CLASS}`}>
      {onBack && (
        <IconButton
          icon={backIcon}
          label={backIcon === 'close' ? 'Close' : 'Back'}
          onPress={onBack}
          className="-ml-3"
        />
      )}
      <View className="flex-1">
        <AppText role="heading" variant="cardTitle" numberOfLines={2} maxFontSizeMultiplier={MAX_TEXT_SCALE}>
          {title}
        </AppText>
        {!!subtitle && (
          <AppText
            variant="secondary"
            color="textMuted"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_TEXT_SCALE}
          >
            {subtitle}
          </AppText>
        )}
      </View>
      {actions && <View className="-mr-3 ml-2 flex-row items-center">{actions}</View>}
    </View>
  );
}
