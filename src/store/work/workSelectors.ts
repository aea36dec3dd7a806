import { getTableRows } from '../../lib/fields';
import { getAttachmentIds } from '../../lib/formInput';
import type { UploadProgress } from '../account/statusSlice';
import type { Draft, DraftAttachment, OutboxItem, PendingSubmission, WorkState } from './work.types';

export type TaskWorkState = 'none' | 'draft' | 'queued' | 'failed';

export function findDraftSubmission(work: WorkState, draftId: string): PendingSubmission | undefined {
  return Object.values(work.outbox).find(
    (item): item is PendingSubmission => item.kind === 'submission' && item.draftId === draftId,
  );
}

/** A draft is read-only unless it has no submission or the server has refused it. */
export function isDraftLocked(work: WorkState, draftId: string): boolean {
  const submission = findDraftSubmission(work, draftId);
  return submission !== undefined && !(submission.state === 'Failed' && submission.failure?.isRefusal);
}

export function findTaskDraft(work: WorkState, taskId: string): Draft | undefined {
  return Object.values(work.drafts).find((draft) => draft.taskId === taskId);
}

export function findDraftAttachment(work: WorkState, attachmentId: string): DraftAttachment | undefined {
  return Object.values(work.drafts)
    .flatMap((draft) => draft.attachments)
    .find(({ id }) => id === attachmentId);
}

export function getTaskWorkState(work: WorkState, taskId: string): TaskWorkState {
  const draft = findTaskDraft(work, taskId);
  if (!draft) return 'none';
  const submission = findDraftSubmission(work, draft.id);
  if (!submission) return 'draft';
  return submission.state === 'Failed' ? 'failed' : 'queued';
}

/** Lists the start drafts that are not in the outbox, most recently edited first. */
export function listStartDrafts(work: WorkState): Draft[] {
  return Object.values(work.drafts)
    .filter((draft) => draft.taskId === undefined && !isDraftLocked(work, draft.id))
    .sort((first, second) => second.updatedAt.localeCompare(first.updatedAt));
}

/** Lists the unsubmitted drafts of tasks that are not among `openTaskIds`. */
export function listOrphanedDrafts(work: WorkState, openTaskIds: ReadonlySet<string>): Draft[] {
  return Object.values(work.drafts).filter(
    ({ id, taskId }) => taskId !== undefined && !openTaskIds.has(taskId) && !findDraftSubmission(work, id),
  );
}

/** Lists the outbox in sending order. */
export function listOutboxItems(work: Pick<WorkState, 'outbox'>): OutboxItem[] {
  return Object.values(work.outbox).sort((first, second) => first.createdAt - second.createdAt);
}

/** Lists the files that `submission` sends. The files of a hidden field stay on the device. */
export function listSubmittedAttachments(draft: Draft, submission: PendingSubmission): DraftAttachment[] {
  return draft.attachments.filter(({ id, fieldKey }) => {
    if (fieldKey === undefined) return true;
    const value = submission.values[fieldKey];
    const cellValues = getTableRows(value).flatMap(Object.values);
    return [value, ...cellValues].flatMap(getAttachmentIds).includes(id);
  });
}

/** Returns the fraction of the bytes of `attachments` that has been sent, from 0 to 1. */
export function getUploadedFraction(attachments: DraftAttachment[], upload?: UploadProgress): number {
  let sentBytes = 0;
  let totalBytes = 0;
  for (const { id, sizeBytes, uploadState } of attachments) {
    totalBytes += sizeBytes;
    if (uploadState === 'Uploaded') sentBytes += sizeBytes;
    if (uploadState === 'Uploading' && id === upload?.attachmentId) sentBytes += sizeBytes * upload.fraction;
  }
  return sentBytes / totalBytes;
}

export function countUnsentItems(work: WorkState): number {
  const comments = Object.values(work.outbox).filter(
    (item) => item.kind === 'comment' && item.state !== 'Done',
  );
  return Object.keys(work.drafts).length + comments.length;
}
