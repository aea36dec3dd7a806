import { useCallback, useRef, type PropsWithChildren } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastContainer from 'react-native-toast-notifications';

import { ShowToastContext } from '../hooks/useShowToast';
import { TONE_COLORS, useAppTheme, type Tone } from '../theme';
import { AppIcon } from './AppIcon';
import { AppText, MAX_CONTROL_TEXT_SCALE } from './AppText';
import { TONE_ICONS } from './NoticeBanner';

const TOAST_DURATION_MS = 4000;

function ToastContent({ message, tone }: { message: string; tone: Tone }) {
  const { colors } = useAppTheme();
  return (
    <View className="w-full max-w-sheet px-3 pt-2">
      <View
        accessible
        role="alert"
        className="min-h-16 flex-row items-center gap-3 rounded-card px-4 py-3"
        style={{ backgroundColor: colors[TONE_COLORS[tone].foreground] }}
      >
        <AppIcon name={TONE_ICONS[tone]} size={22} color="surface" />
        <AppText
          weight="semibold"
          color="surface"
          maxFontSizeMultiplier={MAX_CONTROL_TEXT_SCALE}
          className="shrink"
        >
          {message}
        </AppText>
      </View>
    </View>
  );
}

export function ToastHost({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const containerRef = useRef<ToastContainer>(null);

  const showToast = useCallback((message: string, tone: Tone = 'success') => {
    AccessibilityInfo.announceForAccessibility(message);
    containerRef.current?.show(<ToastContent message={message} tone={tone} />);
  }, []);

  return (
    <ShowToastContext value={showToast}>
      {children}
      <ToastContainer
        ref={containerRef}
        renderToast={(toast) => <>{toast.message}</>}
        placement="top"
        offset={insets.top}
        duration={TOAST_DURATION_MS}
        animationDuration={isMotionReduced ? 1 : 200}
      />
    </ShowToastContext>
  );
}
