import { View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { BulkOutcome, BulkResult } from '../../hooks/useBulkDecision';
import { useOutboxItems } from '../../hooks/useOutbox';
import type { OutboxItem } from '../../store/work/work.types';
import { AppButton } from '../AppButton';
import { AppText } from '../AppText';
import { ListRow } from '../ListRow';
import { ModalSheet } from '../sheet/ModalSheet';
import { RowGroup } from '../SurfaceCard';
import { StatusBadge, ToneBadge } from '../ToneBadge';

function OutcomeRow({ outcome, item }: { outcome: BulkOutcome; item?: OutboxItem }) {
  const { title, signature } = outcome.task;
  const reason = 'reason' in outcome ? outcome.reason : item?.failure?.message;
  return (
    <View accessible>
      <ListRow
        title={title}
        subtitle={reason ?? signature}
        trailing={item ? <StatusBadge status={item.state} /> : <ToneBadge label="Skipped" tone="neutral" />}
      />
    </View>
  );
}

interface BulkResultSheetProps {
  result: BulkResult;
  onClose: () => void;
}

/** The outcome for each task, which follows the outbox while the sheet is open. */
export function BulkResultSheet({ result: { pathName, outcomes }, onClose }: BulkResultSheetProps) {
  const outboxItems = useOutboxItems();
  const items = outcomes.map((outcome) =>
    'submissionId' in outcome ? outboxItems.find(({ id }) => id === outcome.submissionId) : undefined,
  );
  const doneCount = items.filter((item) => item?.state === 'Done').length;
  const isWaiting = items.some((item) => item?.state === 'Queued' || item?.state === 'Sending');
  const summary = `${doneCount} of ${outcomes.length} done`;
  useAnnouncement(isWaiting ? undefined : summary);

  return (
    <ModalSheet
      isVisible
      title={summary}
      onClose={onClose}
      footer={<AppButton label="Back to Inbox" onPress={onClose} />}
    >
      <AppText color="textMuted" className="text-center">
        {`You chose “${pathName}”.${isWaiting ? ' Queued answers are sent automatically.' : ''}`}
      </AppText>
      <RowGroup>
        {outcomes.map((outcome, index) => (
          <OutcomeRow key={outcome.task.id} outcome={outcome} item={items[index]} />
        ))}
      </RowGroup>
    </ModalSheet>
  );
}
