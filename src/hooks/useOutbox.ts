import { useMemo } from 'react';

import { useAccountSelector } from '../../context/AccountContext';
import type { OutboxItem, PendingComment } from '../store/work/work.types';
import { listOutboxItems } from '../store/work/workSelectors';

/** Lists the outbox in sending order, with the items sent in the last day. */
export function useOutboxItems(): OutboxItem[] {
  const outbox = useAccountSelector(({ work }) => work.outbox);
  return useMemo(() => listOutboxItems({ outbox }), [outbox]);
}

/** Lists the comments on `instanceId` that the server has not confirmed. */
export function usePendingComments(instanceId: string): PendingComment[] {
  const items = useOutboxItems();
  return useMemo(
    () =>
      items.filter(
        (item): item is PendingComment =>
          item.kind === 'comment' && item.instanceId === instanceId && item.state !== 'Done',
      ),
    [items, instanceId],
  );
}
