import { Directory, File, Paths } from 'expo-file-system';

import { DownloadStatusError, type FileService, type StoredFile } from '../FileService';

/** Both native modules report the status of a failed download only in the error message. */
const HTTP_STATUS_PATTERN = /\bHTTP (\d{3})\b/;

function resolveFile(path: string): File {
  return new File(Paths.document, path);
}

function describeFile(file: File, path: string): StoredFile {
  return { path, sizeBytes: file.size, modifiedAt: file.lastModified ?? 0 };
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

async function moveIntoDocuments(source: File, path: string): Promise<StoredFile> {
  const destination = resolveFile(path);
  destination.parentDirectory.create({ intermediates: true, idempotent: true });
  await source.move(destination, { overwrite: true });
  return describeFile(destination, path);
}

export function createFileService(): FileService {
  let downloadCount = 0;

  return {
    getUri: (path) => resolveFile(path).uri,
    importFile: (sourceUri, path) => moveIntoDocuments(new File(sourceUri), path),
    async downloadFile(url, path, { headers, onProgress, signal }) {
      // Android streams into the destination, so an interrupted download would leave a partial file.
      downloadCount += 1;
      const temporaryFile = new File(Paths.cache, `download-${downloadCount}`);
      // `File.downloadFileAsync` has a 10-second read timeout on Android, which a large export exceeds.
      const task = File.createDownloadTask(url, temporaryFile, {
        headers,
        signal,
        // A background session on iOS waits for an unreachable server instead of failing.
        sessionType: 'foreground',
        onProgress: ({ bytesWritten, totalBytes }) => {
          if (totalBytes > 0) onProgress?.(bytesWritten / totalBytes);
        },
      });
      try {
        await task.downloadAsync();
      } catch (error) {
        deleteIfPresent(temporaryFile);
        const status = HTTP_STATUS_PATTERN.exec(String(error))?.[1];
        throw status ? new DownloadStatusError(Number(status)) : error;
      } finally {
        task.release();
      }
      return moveIntoDocuments(temporaryFile, path);
    },
    async getFile(path) {
      const file = resolveFile(path);
      return file.exists ? describeFile(file, path) : null;
    },
    async listFiles(directory) {
      const parent = new Directory(Paths.document, directory);
      if (!parent.exists) return [];
      return parent
        .list()
        .filter((entry) => entry instanceof File)
        .map((file) => describeFile(file, `${directory}/${file.name}`));
    },
    deleteFile: async (path) => deleteIfPresent(resolveFile(path)),
    deleteDirectory: async (directory) => deleteIfPresent(new Directory(Paths.document, directory)),
    appendToForm(form, partName, { path, fileName, mimeType }) {
      // React Native's FormData streams a `{ uri }` part from disk; the DOM types know only Blob.
      const part = { uri: resolveFile(path).uri, name: fileName, type: mimeType };
      form.append(partName, part as unknown as Blob);
    },
  };
}
