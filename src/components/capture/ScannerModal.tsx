import { FullScreenModal } from './FullScreenModal';
import { ScannerView, type ScannerViewProps } from './ScannerView';

/** The scanner above the current screen. The caller closes it when `onCode` accepts a code. */
export function ScannerModal({ isVisible, ...viewProps }: ScannerViewProps & { isVisible: boolean }) {
  return (
    <FullScreenModal isVisible={isVisible} label={viewProps.title} onClose={viewProps.onClose}>
      <ScannerView {...viewProps} />
    </FullScreenModal>
  );
}
