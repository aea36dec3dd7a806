export interface StoredFile {
  path: string;
  sizeBytes: number;
  /** Milliseconds since the epoch. */
  modifiedAt: number;
}

export interface FileDownloadOptions {
  headers: Record<string, string>;
  /** `fraction` runs from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

/** The server answered a download with a status other than 2xx. */
export class DownloadStatusError extends Error {
  constructor(readonly status: number) {
    super(`Download failed with HTTP status ${status}`);
    this.name = 'DownloadStatusError';
  }
}

export interface UploadFile {
  path: string;
  fileName: string;
  mimeType: string;
}

/**
 * The app's files. Every `path` is relative to the document directory, because the absolute
 * location changes when iOS updates the app.
 */
export interface FileService {
  /** Returns the URI that image, audio, PDF and sharing components accept. */
  getUri(path: string): string;
  /** Moves a capture or a picked copy at `sourceUri` to `path`, creating parent directories. */
  importFile(sourceUri: string, path: string): Promise<StoredFile>;
  /** Rejects with a `DownloadStatusError` on a non-2xx response. A failure leaves no partial file at `path`. */
  downloadFile(url: string, path: string, options: FileDownloadOptions): Promise<StoredFile>;
  getFile(path: string): Promise<StoredFile | null>;
  /** Lists the files directly inside `directory`; a missing directory is empty. */
  listFiles(directory: string): Promise<StoredFile[]>;
  /** A missing file is not an error. */
  deleteFile(path: string): Promise<void>;
  /** Deletes recursively. A missing directory is not an error. */
  deleteDirectory(directory: string): Promise<void>;
  /** Adds `file` to a multipart body as the part `partName`. */
  appendToForm(form: FormData, partName: string, file: UploadFile): void;
}
