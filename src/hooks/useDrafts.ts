import { useMemo } from 'react';

import { useAccountSelector } from '../../context/AccountContext';
import { selectOpenTaskIds } from '../store/cache/prefetchSlice';
import type { Draft, DraftAttachment, PendingSubmission } from '../store/work/work.types';
import {
  findDraftSubmission,
  getTaskWorkState,
  isDraftLocked,
  listOrphanedDrafts,
  listStartDrafts,
  type TaskWorkState,
} from '../store/work/workSelectors';

const NO_ATTACHMENTS: DraftAttachment[] = [];

export function useDraftAttachments(draftId: string): DraftAttachment[] {
  return useAccountSelector(({ work }) => work.drafts[draftId]?.attachments ?? NO_ATTACHMENTS);
}

export function useDraftSubmission(draftId: string): PendingSubmission | undefined {
  return useAccountSelector(({ work }) => findDraftSubmission(work, draftId));
}

export function useIsDraftLocked(draftId: string): boolean {
  return useAccountSelector(({ work }) => isDraftLocked(work, draftId));
}

export function useStartDrafts(): Draft[] {
  const work = useAccountSelector((state) => state.work);
  return useMemo(() => listStartDrafts(work), [work]);
}

/** Lists the drafts whose task has been completed by, or has moved to, someone else. */
export function useOrphanedDrafts(): Draft[] {
  const work = useAccountSelector((state) => state.work);
  const openTaskIds = useAccountSelector(selectOpenTaskIds);
  return useMemo(() => (openTaskIds ? listOrphanedDrafts(work, openTaskIds) : []), [work, openTaskIds]);
}

export function useTaskWorkState(taskId: string): TaskWorkState {
  return useAccountSelector(({ work }) => getTaskWorkState(work, taskId));
}
