import moment from 'moment';

import type { Attachment } from '../api/api.types';

const BYTES_PER_KB = 1024;
const BYTES_PER_MB = 1024 * 1024;

/** "184 KB" or "2.4 MB". */
export function formatFileSize(sizeBytes: number): string {
  if (sizeBytes >= BYTES_PER_MB) return `${(sizeBytes / BYTES_PER_MB).toFixed(1)} MB`;
  return `${Math.ceil(sizeBytes / BYTES_PER_KB)} KB`;
}

/** "0:42", rounded down to the second. */
export function formatAudioTime(durationMs: number): string {
  return moment.utc(durationMs).format('m:ss');
}

/** The duration of a voice note, or the size of any other file. */
export function formatAttachmentExtent({ durationSec, sizeBytes }: Attachment): string {
  return durationSec === undefined ? formatFileSize(sizeBytes) : formatAudioTime(durationSec * 1000);
}

/** "Photo 2027-03-01 09.38.12.jpg". A colon is not allowed in a Windows file name. */
export function buildCaptureFileName(prefix: string, extension: string, now = Date.now()): string {
  return `${prefix} ${moment(now).format('YYYY-MM-DD HH.mm.ss')}.${extension}`;
}
