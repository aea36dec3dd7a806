import { useState } from 'react';
import { View } from 'react-native';

import { useAccount, useAccountSelector } from '../../../context/AccountContext';
import { useIsDraftLocked } from '../../hooks/useDrafts';
import { useIsNarrowWidth } from '../../hooks/useIsNarrowWidth';
import { useShowToast } from '../../hooks/useShowToast';
import { useStorageFailure } from '../../hooks/useStorageFailure';
import { AppButton, AppIcon, AppText, ConfirmSheet } from '..';

function useHasEditableDraft(draftId: string): boolean {
  const hasDraft = useAccountSelector(({ work }) => draftId in work.drafts);
  return !useIsDraftLocked(draftId) && hasDraft;
}

export function DraftStatus({ draftId }: { draftId: string }) {
  const { failure } = useStorageFailure();
  const isNarrow = useIsNarrowWidth();
  if (!useHasEditableDraft(draftId) || failure) return null;
  return (
    <View className="flex-row items-center gap-1.5 pr-3">
      <AppIcon name="checkmark-circle" size={16} color="textMuted" />
      <AppText variant="secondary" color="textMuted" maxFontSizeMultiplier={1.2}>
        {isNarrow ? 'Saved' : 'Draft saved'}
      </AppText>
    </View>
  );
}

export function DiscardDraftButton({ draftId, onDiscarded }: { draftId: string; onDiscarded?: () => void }) {
  const { drafts } = useAccount();
  const showToast = useShowToast();
  const hasDraft = useHasEditableDraft(draftId);
  const [isConfirming, setIsConfirming] = useState(false);

  function discardDraft() {
    setIsConfirming(false);
    void drafts.discard(draftId);
    showToast('Draft discarded', 'neutral');
    onDiscarded?.();
  }

  return (
    <>
      {hasDraft && (
        <AppButton
          label="Discard draft"
          icon="trash-outline"
          variant="plain"
          size="compact"
          onPress={() => setIsConfirming(true)}
          className="self-center"
        />
      )}
      <ConfirmSheet
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        onConfirm={discardDraft}
        icon="trash-outline"
        title="Discard this draft?"
        message="Everything you entered and attached here will be deleted from this device."
        confirmLabel="Discard"
        isDestructive
      />
    </>
  );
}
