import type { SubmissionResult } from '../../api/api.types';
import { ApiError, toApiError } from '../../api/ApiError';
import { uploadAttachment } from '../../api/attachments/attachments.api';
import type { ApiClient } from '../../api/createApiClient';
import { createSubmission } from '../../api/submissions/submissions.api';
import type { FileService } from '../../services/FileService';
import type { AccountStore } from '../account/createAccountStore';
import { uploadProgressed } from '../account/statusSlice';
import type { DraftAttachment, PendingSubmission, UploadState } from './work.types';
import { listSubmittedAttachments } from './workSelectors';
import { workActions } from './workSlice';

export interface SendContext {
  store: AccountStore;
  client: ApiClient;
  files: FileService;
}

async function uploadFiles(
  { store, client, files }: SendContext,
  draftId: string,
  attachments: DraftAttachment[],
): Promise<void> {
  for (const attachment of attachments) {
    const setUploadState = (uploadState: UploadState) =>
      store.dispatch(
        workActions.uploadStateChanged({ draftId, attachmentIds: [attachment.id], uploadState }),
      );
    const reportProgress = (fraction: number) =>
      store.dispatch(uploadProgressed({ attachmentId: attachment.id, fraction }));
    reportProgress(0);
    setUploadState('Uploading');
    try {
      if (!(await files.getFile(attachment.path))) {
        const message = `“${attachment.fileName}” is no longer on this device. Remove it and send again.`;
        throw new ApiError('refused', { message });
      }
      await uploadAttachment(client, files, attachment, reportProgress);
      setUploadState('Uploaded');
    } catch (error) {
      setUploadState(toApiError(error).kind === 'refused' ? 'Failed' : 'Local');
      throw error;
    }
  }
}

/** Makes one attempt: uploads the files that the server lacks, then posts the submission. */
export async function sendSubmission(
  context: SendContext,
  submission: PendingSubmission,
  reauthToken?: string,
): Promise<SubmissionResult> {
  const { id, draftId, taskId, pathId, values } = submission;
  const draft = context.store.getState().work.drafts[draftId];
  if (!draft) throw new ApiError('refused', { message: 'The draft is no longer on this device.' });

  const attachments = listSubmittedAttachments(draft, submission);
  const postSubmission = () =>
    createSubmission(context.client, {
      id,
      definitionId: draft.definitionId,
      taskId,
      pathId,
      values,
      attachmentIds: attachments.map((attachment) => attachment.id),
      comment: draft.comment.trim() || undefined,
      reauthToken,
    });

  await uploadFiles(
    context,
    draftId,
    attachments.filter(({ uploadState }) => uploadState !== 'Uploaded'),
  );
  try {
    return await postSubmission();
  } catch (error) {
    // The server deletes an upload that no submission has used for 30 days.
    const { missingAttachmentIds } = toApiError(error);
    const expired = attachments.filter((attachment) => missingAttachmentIds.includes(attachment.id));
    if (expired.length === 0) throw error;
    await uploadFiles(context, draftId, expired);
    return postSubmission();
  }
}
