import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { SubmissionResult } from '../../api/api.types';
import type { SliceFormat } from '../persistence/createPersistence';
import type {
  Draft,
  DraftAttachment,
  DraftContent,
  OutboxFailure,
  OutboxItem,
  UploadState,
  WorkState,
} from './work.types';
import { findDraftSubmission, isDraftLocked } from './workSelectors';

export const WORK_FORMAT: SliceFormat = { version: 1, migrations: {} };

const SENT_ITEM_RETENTION_MS = 24 * 60 * 60_000;

const INTERRUPTED_FAILURE: OutboxFailure = {
  message: 'The app closed while this was being sent.',
  fieldErrors: {},
  isRefusal: false,
};

type ItemChanges = Partial<Pick<OutboxItem, 'state' | 'attempts' | 'nextAttemptAt' | 'failure'>>;

interface SentItem {
  id: string;
  sentAt: number;
  receipt?: SubmissionResult;
  taskId?: string;
}

interface UploadStateChange {
  draftId: string;
  attachmentIds: string[];
  uploadState: UploadState;
}

const initialState: WorkState = { drafts: {}, commentDrafts: {}, outbox: {} };

function removeSubmission(state: WorkState, draftId: string): void {
  const submission = findDraftSubmission(state, draftId);
  if (submission) delete state.outbox[submission.id];
}

/** An edit removes the refused submission, whose values are stale. */
function beginEdit(state: WorkState, draftId: string): Draft | undefined {
  if (isDraftLocked(state, draftId)) return undefined;
  removeSubmission(state, draftId);
  return state.drafts[draftId];
}

export const workSlice = createSlice({
  name: 'work',
  initialState,
  reducers: {
    draftSaved(state, { payload }: PayloadAction<DraftContent & { updatedAt: string }>) {
      if (isDraftLocked(state, payload.id)) return;
      const draft = beginEdit(state, payload.id);
      state.drafts[payload.id] = {
        ...payload,
        comment: payload.comment ?? draft?.comment ?? '',
        attachments: draft?.attachments ?? [],
        nextSubmissionId: draft?.nextSubmissionId,
      };
    },
    submissionIdRotated(state, { payload }: PayloadAction<{ draftId: string; nextSubmissionId: string }>) {
      const draft = state.drafts[payload.draftId];
      if (draft) draft.nextSubmissionId = payload.nextSubmissionId;
    },
    attachmentAdded(state, { payload }: PayloadAction<{ draftId: string; attachment: DraftAttachment }>) {
      beginEdit(state, payload.draftId)?.attachments.push(payload.attachment);
    },
    attachmentRemoved(state, { payload }: PayloadAction<{ draftId: string; attachmentId: string }>) {
      const draft = beginEdit(state, payload.draftId);
      if (draft) draft.attachments = draft.attachments.filter(({ id }) => id !== payload.attachmentId);
    },
    uploadStateChanged(state, { payload }: PayloadAction<UploadStateChange>) {
      for (const attachment of state.drafts[payload.draftId]?.attachments ?? []) {
        if (payload.attachmentIds.includes(attachment.id)) attachment.uploadState = payload.uploadState;
      }
    },
    draftDiscarded(state, { payload: draftId }: PayloadAction<string>) {
      removeSubmission(state, draftId);
      delete state.drafts[draftId];
    },
    commentDraftSaved(state, { payload }: PayloadAction<{ instanceId: string; text: string }>) {
      if (payload.text === '') delete state.commentDrafts[payload.instanceId];
      else state.commentDrafts[payload.instanceId] = payload.text;
    },
    itemQueued(state, { payload: item }: PayloadAction<OutboxItem>) {
      if (item.kind === 'submission') removeSubmission(state, item.draftId);
      state.outbox[item.id] = item;
    },
    itemUpdated(state, { payload }: PayloadAction<{ id: string; changes: ItemChanges }>) {
      const item = state.outbox[payload.id];
      if (item) Object.assign(item, payload.changes);
    },
    itemSent(state, { payload: { id, sentAt, receipt } }: PayloadAction<SentItem>) {
      const item = state.outbox[id];
      if (!item) return;
      Object.assign(item, { state: 'Done', sentAt, failure: undefined, nextAttemptAt: undefined });
      if (item.kind === 'submission') {
        Object.assign(item, { receipt, values: {} });
        delete state.drafts[item.draftId];
      }
    },
    itemRemoved(state, { payload: id }: PayloadAction<string>) {
      delete state.outbox[id];
    },
    /** Resets interrupted sends and uploads, and deletes items older than `SENT_ITEM_RETENTION_MS`. */
    workRestored(state, { payload: now }: PayloadAction<number>) {
      for (const item of Object.values(state.outbox)) {
        if (item.state === 'Sending') Object.assign(item, { state: 'Queued', failure: INTERRUPTED_FAILURE });
        if (item.sentAt !== undefined && now - item.sentAt > SENT_ITEM_RETENTION_MS)
          delete state.outbox[item.id];
      }
      for (const attachment of Object.values(state.drafts).flatMap((draft) => draft.attachments)) {
        if (attachment.uploadState === 'Uploading') attachment.uploadState = 'Local';
      }
    },
    sentItemsCleared(state) {
      for (const item of Object.values(state.outbox)) {
        if (item.state === 'Done') delete state.outbox[item.id];
      }
    },
  },
});

export const workActions = workSlice.actions;
