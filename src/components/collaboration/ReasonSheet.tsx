import { useState, type PropsWithChildren } from 'react';

import { useAccount } from '../../../context/AccountContext';
import { useServices } from '../../../context/ServicesContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { createId } from '../../lib/createId';
import { validateNoteLength } from '../../lib/noteValidation';
import { ConfirmSheet, LabeledInput } from '..';
import { ActionErrorBanner } from '../identity/ActionErrorBanner';

export interface ReasonSheetProps extends PropsWithChildren {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Asks for a note that may stay empty, in place of a required reason. */
  isOptional?: boolean;
  /** `id` is the idempotency key, which stays the same until the action succeeds. */
  onSubmit: (request: { id: string; reason: string }) => Promise<void>;
  onClose: () => void;
}

/** Confirms an online action that goes into the history with a reason. Closing keeps the typed text. */
export function ReasonSheet({
  isOptional = false,
  onSubmit,
  onClose,
  children,
  ...sheetProps
}: ReasonSheetProps) {
  const account = useAccount();
  const { haptics } = useServices();
  const { runAction, isBusy, error, clearError } = useAsyncAction();
  const [requestId, setRequestId] = useState(createId);
  const [text, setText] = useState('');
  const [isReasonMissing, setIsReasonMissing] = useState(false);
  const lengthError = validateNoteLength(text);

  function closeSheet() {
    clearError();
    setIsReasonMissing(false);
    onClose();
  }

  function confirmAction() {
    const reason = text.trim();
    if (!isOptional && reason === '') return setIsReasonMissing(true);
    if (lengthError) return;
    void runAction(async () => {
      await onSubmit({ id: requestId, reason });
      haptics.playFeedback('success');
      account.refreshWorkflowData();
      setText('');
      setRequestId(createId());
      closeSheet();
    });
  }

  return (
    <ConfirmSheet {...sheetProps} isBusy={isBusy} onConfirm={confirmAction} onClose={closeSheet}>
      {children}
      <LabeledInput
        label={isOptional ? 'Note' : 'Reason'}
        isRequired={!isOptional}
        helpText="Shown in the request’s history."
        error={isReasonMissing && text.trim() === '' ? 'Enter a reason' : lengthError}
        multiline
        value={text}
        onChangeText={setText}
      />
      <ActionErrorBanner error={error} />
    </ConfirmSheet>
  );
}
