import type { FileService, UploadFile } from '../../services/FileService';
import type { Attachment, AttachmentUpload } from '../api.types';
import type { ApiClient } from '../createApiClient';
import { encodePath } from '../requests';

/** Android applies the timeout to the whole upload; this allows 20 MB at about 35 KB a second. */
const UPLOAD_TIMEOUT_MS = 10 * 60_000;

export async function uploadAttachment(
  client: ApiClient,
  files: FileService,
  upload: Omit<AttachmentUpload, 'file'> & UploadFile,
): Promise<Attachment> {
  // The server streams the file part, so the other parts precede it.
  const form = new FormData();
  form.append('id', upload.id);
  form.append('kind', upload.kind);
  if (upload.durationSec !== undefined) form.append('durationSec', String(Math.round(upload.durationSec)));
  files.appendToForm(form, 'file', upload);

  // Without this header axios labels a POST body as URL-encoded on React Native.
  const headers = { 'Content-Type': 'multipart/form-data' };
  return (await client.post<Attachment>('/attachments', form, { headers, timeout: UPLOAD_TIMEOUT_MS })).data;
}

/** Returns the URL path to pass to `Account.downloadFile`. */
export function getAttachmentUrlPath(attachmentId: string): string {
  return encodePath`/attachments/${attachmentId}`;
}
