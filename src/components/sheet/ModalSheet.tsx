import { useEffect, useEffectEvent, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { Pressable, ScrollView, View, useWindowDimensions } from 'react-native';
import { KeyboardAvoidingView, KeyboardController } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ThemeVariables, tokens, useAppTheme, type Tone } from '../../theme';
import type { IconName } from '../AppIcon';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { IconTile } from '../IconTile';
import { PrivacyCover } from '../PrivacyCover';
import { SheetStack, useSheetPresentation } from './SheetStack';

const ANIMATION_DURATION_MS = 200;
/** Added to the closing animation, so that the native modal is dismissed before `onClosed`. */
const DISMISSAL_MARGIN_MS = 80;

export interface ModalSheetProps extends PropsWithChildren {
  isVisible: boolean;
  /** The user asked to close: close button, backdrop or Android's back button. */
  onClose: () => void;
  /** The sheet has left the screen. Open a system picker or a browser from here. */
  onClosed?: () => void;
  title: string;
  icon?: IconName;
  tone?: Tone;
  /** False when the content scrolls by itself, such as a list. The sheet then has full height. */
  isScrollable?: boolean;
  /** Actions that stay visible below the scrolling content. */
  footer?: ReactNode;
}

/**
 * A bottom sheet. Its children unmount while the app is locked or another sheet
 * replaces it, so state that must survive belongs in the component that renders the sheet.
 */
export function ModalSheet({ isVisible, onClosed, ...panelProps }: ModalSheetProps) {
  const { colors } = useAppTheme();
  const { isMounted, isOnTop, release } = useSheetPresentation(isVisible);
  const { width, height } = useWindowDimensions();
  const durationMs = useReducedMotion() ? 1 : ANIMATION_DURATION_MS;

  const finishClosing = useEffectEvent(() => {
    release();
    if (!isVisible) onClosed?.();
  });

  // A timer, because onModalHide never fires for a modal that closes before it has opened.
  useEffect(() => {
    if (!isMounted || isOnTop) return;
    const timer = setTimeout(() => finishClosing(), durationMs + DISMISSAL_MARGIN_MS);
    return () => clearTimeout(timer);
  }, [isMounted, isOnTop, durationMs]);

  if (!isMounted) return null;
  return (
    <Modal
      isVisible={isOnTop}
      aria-label={panelProps.title}
      onBackButtonPress={panelProps.onClose}
      // The default backdrop takes the screen reader's focus and has no label.
      customBackdrop={
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={panelProps.onClose}
          style={{ flex: 1, backgroundColor: colors.scrim }}
        />
      }
      // The library measures the window itself only at mount and on a private native event.
      deviceWidth={width}
      deviceHeight={height}
      backdropOpacity={0.55}
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      backdropTransitionInTiming={durationMs}
      backdropTransitionOutTiming={durationMs}
      statusBarTranslucent
      useNativeDriver
      style={{ margin: 0 }}
    >
      <SheetStack>
        <SheetPanel {...panelProps} />
      </SheetStack>
      <PrivacyCover />
    </Modal>
  );
}

function SheetPanel({
  title,
  icon,
  tone,
  isScrollable = true,
  footer,
  onClose,
  children,
}: Omit<ModalSheetProps, 'isVisible'>) {
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<ScrollView>(null);

  // A sheet's input and its error come last, and iOS does not scroll to them when the keyboard shrinks the sheet.
  function scrollToInput() {
    if (KeyboardController.isVisible()) scrollViewRef.current?.scrollToEnd({ animated: false });
  }

  const content = (
    <View className={`gap-card-gap px-screen-gutter ${isScrollable ? '' : 'flex-1'}`}>
      {icon && <IconTile icon={icon} tone={tone} size="sheet" />}
      <AppText role="heading" variant="heading" maxFontSizeMultiplier={1.3} className="px-8 text-center">
        {title}
      </AppText>
      {children}
    </View>
  );
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      pointerEvents="box-none"
      style={{ flex: 1, justifyContent: 'flex-end', paddingTop: insets.top + 24 }}
    >
      <ThemeVariables
        onAccessibilityEscape={onClose}
        className={`w-full max-w-sheet shrink self-center rounded-t-sheet bg-surface pt-6 ${isScrollable ? '' : 'grow'}`}
        style={{ paddingBottom: insets.bottom + tokens.spacing.cardPadding }}
      >
        {isScrollable ? (
          <ScrollView
            ref={scrollViewRef}
            onLayout={scrollToInput}
            onContentSizeChange={scrollToInput}
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
          >
            {content}
          </ScrollView>
        ) : (
          content
        )}
        {footer && <View className="gap-card-gap px-screen-gutter pt-4">{footer}</View>}
        <IconButton
          icon="close"
          label="Close"
          color="textMuted"
          onPress={onClose}
          className="absolute right-2 top-3"
        />
      </ThemeVariables>
    </KeyboardAvoidingView>
  );
}
