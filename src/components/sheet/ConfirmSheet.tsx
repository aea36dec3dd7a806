import { AppButton } from '../AppButton';
import { AppText, MAX_CONTROL_TEXT_SCALE } from '../AppText';
import { ModalSheet, type ModalSheetProps } from './ModalSheet';

interface ConfirmSheetProps extends Omit<ModalSheetProps, 'footer' | 'tone' | 'isScrollable'> {
  /** For a destructive action, names what is lost. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  isDestructive?: boolean;
  isBusy?: boolean;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  isDestructive = false,
  isBusy,
  children,
  ...sheetProps
}: ConfirmSheetProps) {
  return (
    <ModalSheet
      {...sheetProps}
      tone={isDestructive ? 'danger' : 'primary'}
      footer={
        <>
          <AppButton
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            isBusy={isBusy}
            onPress={onConfirm}
          />
          <AppButton label={cancelLabel} variant="secondary" onPress={sheetProps.onClose} />
        </>
      }
    >
      <AppText color="textMuted" maxFontSizeMultiplier={MAX_CONTROL_TEXT_SCALE} className="text-center">
        {message}
      </AppText>
      {children}
    </ModalSheet>
  );
}
