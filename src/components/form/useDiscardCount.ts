import { useEffect, useState } from 'react';

import { useAccount } from '../../../context/AccountContext';
import { findDraftSubmission } from '../../store/work/workSelectors';

/** Counts how often the draft was deleted without being sent, here or from the Outbox. */
export function useDiscardCount(draftId: string): number {
  const { store } = useAccount();
  const [discardCount, setDiscardCount] = useState(0);

  useEffect(() => {
    let hadDraft = draftId in store.getState().work.drafts;
    return store.subscribe(() => {
      const { work } = store.getState();
      const hasDraft = draftId in work.drafts;
      if (hadDraft && !hasDraft && !findDraftSubmission(work, draftId)) setDiscardCount((count) => count + 1);
      hadDraft = hasDraft;
    });
  }, [store, draftId]);

  return discardCount;
}
