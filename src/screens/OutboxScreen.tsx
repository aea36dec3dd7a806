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
import { OrphanedDraftCard } from '../components/sync/OrphanedDraftCard';
import { type OutboxActions, OutboxCard } from '../components/sync/OutboxCard';
import { OfflineBanner, StorageFailureBanner } from '../components/sync/SyncBanners';
import { useOrphanedDrafts } from '../hooks/useDrafts';
import { useOutboxItems } from '../hooks/useOutbox';
import { useReauthentication } from '../hooks/useReauthentication';
import type { AppScreenProps } from '../navigation/types';
import type { Draft, OutboxItem } from '../store/work/work.types';

const MAX_SENT_ITEM_COUNT = 20;

interface DiscardRequest {
  title: string;
  message: string;
  discard(): Promise<void>;
}

function describeDraftDiscard({ title }: Pick<Draft, 'title'>) {
  return {
    title: 'Discard this draft?',
    message: `Your answers and attachments for “${title}” are deleted from this device.`,
  };
}

function describeItemDiscard(item: OutboxItem) {
  const { title, message } =
    item.kind === 'comment'
      ? {
          title: 'Discard this comment?',
          message: `Your comment on “${item.title}” is deleted from this device.`,
        }
      : describeDraftDiscard(item);
  const isOutcomeUnknown = item.failure !== undefined && !item.failure.isRefusal;
  return {
    title,
    message: isOutcomeUnknown ? `${message} The server may already have received it.` : message,
  };
}

export function OutboxScreen({ navigation }: AppScreenProps<'Outbox'>) {
  const { drafts, outbox } = useAccount();
  const confirmIdentity = useReauthentication();
  const items = useOutboxItems();
  const orphanedDrafts = useOrphanedDrafts();
  const [discardRequest, setDiscardRequest] = useState<DiscardRequest>();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const unsentItems = items.filter(({ state }) => state !== 'Done');
  const sentItems = items.filter(({ state }) => state === 'Done').reverse();

  function openDraft({ id: draftId, taskId, definitionId }: Draft) {
    navigation.navigate('Form', taskId ? { taskId } : { definitionId, draftId });
  }

  function requestDiscard(request: DiscardRequest) {
    setDiscardRequest(request);
    setIsConfirmingDiscard(true);
  }

  function requestDraftDiscard(draft: Draft) {
    requestDiscard({ ...describeDraftDiscard(draft), discard: () => drafts.discard(draft.id) });
  }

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
      if (draft) openDraft(draft);
    },
    onDiscard: (item) =>
      requestDiscard({ ...describeItemDiscard(item), discard: () => outbox.discard(item.id) }),
  };

  function confirmDiscard({ discard }: DiscardRequest) {
    setIsConfirmingDiscard(false);
    void discard();
  }

  const renderCard = (item: OutboxItem) => <OutboxCard key={item.id} item={item} {...actions} />;
  return (
    <ScreenFrame>
      <StackHeader title="Outbox" onBack={navigation.goBack} />
      <ScreenScrollView>
        <StorageFailureBanner />
        <OfflineBanner />
        {items.length + orphanedDrafts.length === 0 && (
          <StateMessage
            icon="paper-plane-outline"
            title="Nothing waiting to send"
            message="Forms and comments that you send offline wait here until the server has them."
          />
        )}
        {unsentItems.map(renderCard)}
        {orphanedDrafts.length > 0 && <SectionHeading title="Drafts without a task" />}
        {orphanedDrafts.map((draft) => (
          <OrphanedDraftCard
            key={draft.id}
            draft={draft}
            onOpen={openDraft}
            onDiscard={requestDraftDiscard}
          />
        ))}
        {sentItems.length > 0 && <SectionHeading title="Sent" />}
        {sentItems.slice(0, MAX_SENT_ITEM_COUNT).map(renderCard)}
      </ScreenScrollView>
      {discardRequest && (
        <ConfirmSheet
          isVisible={isConfirmingDiscard}
          isDestructive
          icon="trash-outline"
          title={discardRequest.title}
          message={discardRequest.message}
          confirmLabel="Yes, discard"
          cancelLabel="Keep"
          onConfirm={() => confirmDiscard(discardRequest)}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </ScreenFrame>
  );
}
