import type { FileService, UploadFile } from '../../services/FileService';
import type { Attachment, AttachmentUpload } from '../api.types';
import type { ApiClient } from '../createApiClient';
import { encodePath } from '../requests';

/** An upload may take any time in total, and is aborted after this long without progress. */
export const UPLOAD_IDLE_TIMEOUT_MS = 60_000;

/** `onProgress` receives the fraction that has been sent, from 0 to 1. */
export async function uploadAttachment(
  client: ApiClient,
  files: FileService,
  upload: Omit<AttachmentUpload, 'file'> & UploadFile,
  onProgress: (fraction: number) => void,
): Promise<Attachment> {
  // The server streams the file part, so the other parts precede it.
  const form = new FormData();
  form.append('id', upload.id);
  form.append('kind', upload.kind);
  if (upload.durationSec !== undefined) form.append('durationSec', String(Math.round(upload.durationSec)));
  files.appendToForm(form, 'file', upload);

  const controller = new AbortController();
  const startIdleTimer = () => setTimeout(() => controller.abort(), UPLOAD_IDLE_TIMEOUT_MS);
  let idleTimer = startIdleTimer();
  try {
    const response = await client.post<Attachment>('/attachments', form, {
      // Without this header axios labels a POST body as URL-encoded on React Native.
      headers: { 'Content-Type': 'multipart/form-data' },
      // Android would apply `timeout` to the whole upload.
      timeout: 0,
      signal: controller.signal,
      onUploadProgress({ progress = 0 }) {
        clearTimeout(idleTimer);
        idleTimer = startIdleTimer();
        onProgress(progress);
      },
    });
    return response.data;
  } finally {
    clearTimeout(idleTimer);
  }
}

/** Returns the URL path to pass to `Account.downloadFile`. */
export function getAttachmentUrlPath(attachmentId: string): string {
  return encodePath`/attachments/${attachmentId}`;
}
