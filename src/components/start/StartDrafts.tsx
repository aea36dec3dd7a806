import { useState } from 'react';
import { View } from 'react-native';

import { useAccount } from '../../../context/AccountContext';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { formatTimeFromNow } from '../../lib/dates';
import type { Draft } from '../../store/work/work.types';
import { IconButton } from '../IconButton';
import { ListRow } from '../ListRow';
import { SectionHeading } from '../SectionHeading';
import { ConfirmSheet } from '../sheet/ConfirmSheet';
import { RowGroup } from '../SurfaceCard';

function describeDraft({ title, workflowName, updatedAt }: Draft, now: number): string {
  // `now` advances once a minute, so a new edit can be later than it.
  const editedText = `Edited ${formatTimeFromNow(Math.min(Date.parse(updatedAt), now), now)}`;
  return title === workflowName ? editedText : `${workflowName} · ${editedText}`;
}

interface StartDraftsProps {
  drafts: Draft[];
  onOpen: (draft: Draft) => void;
}

/** The unsent start forms, each of which can be opened or discarded. */
export function StartDrafts({ drafts, onOpen }: StartDraftsProps) {
  const account = useAccount();
  const now = useCurrentTime();
  const [targetDraft, setTargetDraft] = useState<Draft>();
  const [isConfirming, setIsConfirming] = useState(false);

  function discardTargetDraft() {
    setIsConfirming(false);
    if (targetDraft) void account.drafts.discard(targetDraft.id);
  }

  if (drafts.length === 0) return null;
  return (
    <>
      <SectionHeading title="Drafts" />
      <RowGroup>
        {drafts.map((draft) => (
          <View key={draft.id} className="justify-center">
            <ListRow
              icon="create-outline"
              tone="warning"
              title={draft.title}
              subtitle={describeDraft(draft, now)}
              accessibilityLabel={`Draft: ${draft.title}, ${describeDraft(draft, now)}`}
              trailing={<View className="w-6" />}
              onPress={() => onOpen(draft)}
            />
            <IconButton
              icon="trash-outline"
              label={`Discard draft: ${draft.title}`}
              color="textMuted"
              onPress={() => {
                setTargetDraft(draft);
                setIsConfirming(true);
              }}
              className="absolute right-0.5"
            />
          </View>
        ))}
      </RowGroup>
      <ConfirmSheet
        isVisible={isConfirming}
        icon="trash-outline"
        title="Discard this draft?"
        message={`The answers and attachments of “${targetDraft?.title}” will be deleted from this device.`}
        confirmLabel="Discard draft"
        cancelLabel="Keep it"
        isDestructive
        onConfirm={discardTargetDraft}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
