/** The directory, beside a shared file, that holds its renamed copy. */
export const SHARED_COPY_DIRECTORY = 'shared';

export interface SharedFile {
  /** A `FileService` path. */
  path: string;
  /** The name that the receiving app sees. */
  fileName: string;
  mimeType: string;
}

/** The system's share sheet. Dismissing the sheet is not an error. */
export interface SharingService {
  shareFile(file: SharedFile): Promise<void>;
  shareText(text: string): Promise<void>;
}
