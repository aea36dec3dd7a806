import { ApiError } from '../../api/ApiError';
import type { Session } from '../../api/createSession';
import {
  DownloadStatusError,
  type FileDownloadOptions,
  type FileService,
  type StoredFile,
} from '../../services/FileService';

/** A native download does not expose the response body, so these replace the problem's `detail`. */
const REFUSAL_MESSAGES: Record<number, string> = {
  404: 'It has been removed, or you no longer have access.',
  413: 'There are too many rows for an Excel workbook. Narrow the dates, or export as CSV.',
};

/** Saves the response for `urlPath` at `path`. Rejects with an `ApiError`. */
export type Downloader = (
  urlPath: string,
  path: string,
  options?: Omit<FileDownloadOptions, 'headers'>,
) => Promise<StoredFile>;

interface DownloaderOptions {
  serverUrl: string;
  files: Pick<FileService, 'downloadFile'>;
  session: Pick<Session, 'getAccessToken' | 'refreshAccessToken'>;
  isConnected(): boolean;
}

const getStatus = (error: unknown) => (error instanceof DownloadStatusError ? error.status : undefined);

function toDownloadError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  const status = getStatus(error);
  const message = status && REFUSAL_MESSAGES[status];
  if (message) return new ApiError('refused', { status, message });
  return new ApiError('server', { status, message: 'The file could not be downloaded. Try again.' });
}

export function createDownloader({ serverUrl, files, session, isConnected }: DownloaderOptions): Downloader {
  return async (urlPath, path, options) => {
    if (!isConnected()) throw new ApiError('network');
    const downloadWithToken = (accessToken: string) =>
      files.downloadFile(serverUrl + urlPath, path, {
        ...options,
        headers: { Authorization: `Bearer ${accessToken}` },
      });

    try {
      const accessToken = await session.getAccessToken();
      return await downloadWithToken(accessToken).catch(async (error: unknown) => {
        if (getStatus(error) !== 401) throw error;
        return downloadWithToken(await session.refreshAccessToken(accessToken));
      });
    } catch (error) {
      throw toDownloadError(error);
    }
  };
}
