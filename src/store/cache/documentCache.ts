import { getAttachmentUrlPath } from '../../api/attachments/attachments.api';
import { getFileExtension } from '../../lib/fileNames';
import type { FileDownloadOptions, FileService, StoredFile } from '../../services/FileService';
import type { Account } from '../account/openAccount';

const MAX_DOCUMENT_CACHE_BYTES = 200 * 1024 * 1024;

export interface DocumentReference {
  attachmentId: string;
  fileName: string;
  mimeType: string;
}

interface DocumentSources {
  account: Pick<Account, 'cacheDirectory' | 'downloadFile'>;
  files: FileService;
  maxBytes?: number;
}

/** Lists the earliest downloads that do not fit in `maxBytes` beside `keptFile`. */
function listExcessFiles(storedFiles: StoredFile[], keptFile: StoredFile, maxBytes: number): StoredFile[] {
  let totalBytes = keptFile.sizeBytes;
  return storedFiles
    .filter(({ path }) => path !== keptFile.path)
    .sort((first, second) => second.modifiedAt - first.modifiedAt)
    .filter(({ sizeBytes }) => {
      totalBytes += sizeBytes;
      return totalBytes > maxBytes;
    });
}

/** Returns the local copy of an attachment, downloading it first if needed. Attachments never change. */
export async function loadDocument(
  { account, files, maxBytes = MAX_DOCUMENT_CACHE_BYTES }: DocumentSources,
  { attachmentId, fileName }: Omit<DocumentReference, 'mimeType'>,
  options?: Omit<FileDownloadOptions, 'headers'>,
): Promise<StoredFile> {
  const directory = `${account.cacheDirectory}/documents`;
  // iOS chooses an audio decoder by the extension.
  const path = `${directory}/${attachmentId.replace(/[^\w-]/g, '_')}${getFileExtension(fileName)}`;
  const cachedFile = await files.getFile(path);
  if (cachedFile) return cachedFile;

  const file = await account.downloadFile(getAttachmentUrlPath(attachmentId), path, options);
  const excessFiles = listExcessFiles(await files.listFiles(directory), file, maxBytes);
  await Promise.all(excessFiles.map((excessFile) => files.deleteFile(excessFile.path)));
  return file;
}
