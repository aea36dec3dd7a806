import { DownloadStatusError } from '../../services/FileService';
import { createDownloader } from './createDownloader';

const STORED_FILE = { path: 'quote.pdf', sizeBytes: 3, modifiedAt: 0 };

/** Starts a download whose first attempts fail with `errors`. */
function startDownload(...errors: Error[]) {
  const downloadFile = jest.fn().mockResolvedValue(STORED_FILE);
  errors.forEach((error) => downloadFile.mockRejectedValueOnce(error));
  const download = createDownloader({
    serverUrl: 'https://harbor.test',
    files: { downloadFile },
    session: { getAccessToken: async () => 'expired', refreshAccessToken: async () => 'fresh' },
    isConnected: () => true,
  });
  return { downloadFile, result: download('/attachments/1', STORED_FILE.path) };
}

it('repeats a download with a refreshed token after a 401 response', async () => {
  const { downloadFile, result } = startDownload(new DownloadStatusError(401));

  await expect(result).resolves.toBe(STORED_FILE);
  expect(downloadFile.mock.lastCall[2].headers).toEqual({ Authorization: 'Bearer fresh' });
});

it('refreshes the token only once', async () => {
  const { result } = startDownload(new DownloadStatusError(401), new DownloadStatusError(401));

  await expect(result).rejects.toMatchObject({ status: 401 });
});

it.each([
  [404, /no longer have access/],
  [413, /export as CSV/],
])('explains a %d response', async (status, expectedMessage) => {
  await expect(startDownload(new DownloadStatusError(status)).result).rejects.toThrow(expectedMessage);
});

it('asks for another attempt after an interrupted transfer', async () => {
  await expect(startDownload(new Error('Connection reset')).result).rejects.toThrow(/Try again/);
});
