import type { AttachmentKind, FieldValues, Person, SubmissionResult } from '../../api/api.types';
import type { ApiErrorCode } from '../../api/ApiError';

export type UploadState = 'Local' | 'Uploading' | 'Uploaded' | 'Failed';

export interface DraftAttachment {
  /** The server stores the file under the same id. */
  id: string;
  kind: AttachmentKind;
  /** Relative to the document directory; see `FileService.getUri`. */
  path: string;
  fileName: string;
  mimeType: string;
  sizeBytes: number;
  durationSec?: number;
  /** The attachment field that holds the file. Absent for a file attached to the step. */
  fieldKey?: string;
  uploadState: UploadState;
}

export interface Draft {
  id: string;
  /** Absent for a start form. */
  taskId?: string;
  definitionId: string;
  title: string;
  workflowName: string;
  values: FieldValues;
  /** Names the ids in person fields. */
  people?: Person[];
  comment: string;
  attachments: DraftAttachment[];
  /** The idempotency key of the next submission. Absent until the server has refused one. */
  nextSubmissionId?: string;
  updatedAt: string;
}

export type DraftContent = Omit<Draft, 'comment' | 'attachments' | 'nextSubmissionId' | 'updatedAt'> & {
  comment?: string;
};

export type OutboxState = 'Queued' | 'Sending' | 'Done' | 'Failed';

export interface OutboxFailure {
  message: string;
  code?: ApiErrorCode;
  fieldErrors: Record<string, string>;
  /** True after a 4xx response; false when the outcome is unknown. */
  isRefusal: boolean;
}

interface OutboxItemBase {
  /** The idempotency key. */
  id: string;
  title: string;
  state: OutboxState;
  /** The number of attempts that ended without an answer. */
  attempts: number;
  /** Milliseconds since the epoch, as are the other times. */
  createdAt: number;
  nextAttemptAt?: number;
  sentAt?: number;
  /** The cause of the last unsuccessful attempt. */
  failure?: OutboxFailure;
}

export interface PendingSubmission extends OutboxItemBase {
  kind: 'submission';
  draftId: string;
  taskId?: string;
  pathId: string;
  pathName: string;
  values: FieldValues;
  receipt?: SubmissionResult;
}

export interface PendingComment extends OutboxItemBase {
  kind: 'comment';
  instanceId: string;
  text: string;
}

export type OutboxItem = PendingSubmission | PendingComment;

/** What the user has entered and the server does not have yet. */
export interface WorkState {
  drafts: Record<string, Draft>;
  /** Unsent text of the comment box, by instance id. */
  commentDrafts: Record<string, string>;
  outbox: Record<string, OutboxItem>;
}
