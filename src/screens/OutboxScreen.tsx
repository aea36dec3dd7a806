import { useState } from 'react';

import { useAccount } from '../../context/AccountContext';
import {
  ConfirmSheet,
  ScreenFrame,
  ScreenScrollView,
  SectionHeading,
  StackHeader,
  StateMessage,
} from '../components';
import { type OutboxActions, OutboxCard } from '../components/sync/OutboxCard';
import { OfflineBanner, StorageFailureBanner } from '../components/sync/SyncBanners';
import { useOutboxItems } from '../hooks/useOutbox';
import { useReauthentication } from '../hooks/useReauthentication';
import type { AppScreenProps } from '../navigation/types';
import type { OutboxItem } from '../store/work/work.types';

const MAX_SENT_ITEM_COUNT = 20;

function describeDiscard(item: OutboxItem): string {
  const loss =
    item.kind === 'comment'
      ? `Your comment on “${item.title}” is deleted from this device.`
      : `Your answers and attachments for “${item.title}” are deleted from this device.`;
  const isOutcomeUnknown = item.failure !== undefined && !item.failure.isRefusal;
  return isOutcomeUnknown ? `${loss} The server may already have received it.` : loss;
}

export function OutboxScreen({ navigation }: AppScreenProps<'Outbox'>) {
  const { drafts, outbox } = useAccount();
  const confirmIdentity = useReauthentication();
  const items = useOutboxItems();
  const [discardTarget, setDiscardTarget] = useState<OutboxItem>();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const unsentItems = items.filter(({ state }) => state !== 'Done');
  const sentItems = items.filter(({ state }) => state === 'Done').reverse();

  const actions: OutboxActions = {
    onRetry: ({ id }) => void outbox.retry(id),
    async onConfirmAgain(item) {
      if (item.kind !== 'submission') return;
      const reauthToken = await confirmIdentity({
        submissionIds: [item.id],
        actionName: item.pathName,
        subject: item.title,
      });
      if (reauthToken) await outbox.retry(item.id, reauthToken);
    },
    onOpenDraft(item) {
      const draft = item.kind === 'submission' ? drafts.get(item.draftId) : undefined;
      if (!draft) return;
      const { id: draftId, taskId, definitionId } = draft;
      navigation.navigate('Form', taskId ? { taskId } : { definitionId, draftId });
    },
    onDiscard(item) {
      setDiscardTarget(item);
      setIsConfirmingDiscard(true);
    },
  };

  function confirmDiscard(item: OutboxItem) {
    setIsConfirmingDiscard(false);
    void outbox.discard(item.id);
  }

  const renderCard = (item: OutboxItem) => <OutboxCard key={item.id} item={item} {...actions} />;
  return (
    <ScreenFrame>
      <StackHeader title="Outbox" onBack={navigation.goBack} />
      <ScreenScrollView>
        <StorageFailureBanner />
        <OfflineBanner />
        {items.length === 0 && (
          <StateMessage
            icon="paper-plane-outline"
            title="Nothing waiting to send"
            message="Forms and comments that you send offline wait here until the server has them."
          />
        )}
        {unsentItems.map(renderCard)}
        {sentItems.length > 0 && <SectionHeading title="Sent" />}
        {sentItems.slice(0, MAX_SENT_ITEM_COUNT).map(renderCard)}
      </ScreenScrollView>
      {discardTarget && (
        <ConfirmSheet
          isVisible={isConfirmingDiscard}
          isDestructive
          icon="trash-outline"
          title={discardTarget.kind === 'comment' ? 'Discard this comment?' : 'Discard this draft?'}
          message={describeDiscard(discardTarget)}
          confirmLabel="Yes, discard"
          cancelLabel="Keep"
          onConfirm={() => confirmDiscard(discardTarget)}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </ScreenFrame>
  );
}
