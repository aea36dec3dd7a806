import { parseSetupLink } from '../../lib/serverAddress';
import { ScannerModal } from '../capture/ScannerModal';

interface SetupCodeScannerProps {
  isVisible: boolean;
  onClose(): void;
  /** Receives the unchecked address, which the user must see before the app contacts it. */
  onAddress(address: string): void;
}

export function SetupCodeScanner({ isVisible, onClose, onAddress }: SetupCodeScannerProps) {
  function handleCode(code: string): string | undefined {
    const address = parseSetupLink(code);
    if (!address) return 'This isn’t a setup code. You’ll find it on your portal’s home page.';
    onClose();
    onAddress(address);
  }

  return <ScannerModal isVisible={isVisible} title="Scan setup code" onClose={onClose} onCode={handleCode} />;
}
