import { useEffect, type PropsWithChildren } from 'react';
import { Modal } from 'react-native';

import { PrivacyCover } from '../PrivacyCover';
import { useSheetPresentation } from '../sheet/SheetStack';

interface FullScreenModalProps extends PropsWithChildren {
  isVisible: boolean;
  /** The accessibility label. */
  label: string;
  onClose: () => void;
}

/** Covers the screen. It shares the SheetStack with the sheets, and unmounts while the app is locked. */
export function FullScreenModal({ isVisible, label, onClose, children }: FullScreenModalProps) {
  const { isMounted, isOnTop, release } = useSheetPresentation(isVisible);

  useEffect(() => {
    if (isMounted && !isOnTop) release();
  }, [isMounted, isOnTop, release]);

  if (!isMounted) return null;
  return (
    <Modal
      aria-label={label}
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      {children}
      <PrivacyCover />
    </Modal>
  );
}
