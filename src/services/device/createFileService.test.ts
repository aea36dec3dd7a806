import { createFileService } from './createFileService';

/** File sizes by URI. */
const mockDisk = new Map<string, number>();
const mockDownload = jest.fn<Promise<void>, [destinationUri: string]>();

jest.mock('expo-file-system', () => {
  class MockFile {
    static createDownloadTask(_url: string, destination: MockFile) {
      return { downloadAsync: () => mockDownload(destination.uri), release: jest.fn() };
    }
    uri: string;
    parentDirectory = { create: jest.fn() };
    constructor(...segments: string[]) {
      this.uri = segments.join('/');
    }
    get exists() {
      return mockDisk.has(this.uri);
    }
    get size() {
      return mockDisk.get(this.uri);
    }
    delete() {
      if (!mockDisk.delete(this.uri)) throw new Error('File does not exist');
    }
    async move(destination: MockFile) {
      await Promise.resolve();
      mockDisk.set(destination.uri, mockDisk.get(this.uri) ?? 0);
      this.delete();
    }
  }
  return { File: MockFile, Paths: { document: 'file:///documents', cache: 'file:///cache' } };
});

beforeEach(() => mockDisk.clear());

it('moves a capture into the document directory and reports its size', async () => {
  mockDisk.set('file:///cache/capture.jpg', 1234);

  const stored = await createFileService().importFile('file:///cache/capture.jpg', 'account/photo.jpg');

  expect(stored).toMatchObject({ path: 'account/photo.jpg', sizeBytes: 1234 });
  expect([...mockDisk.keys()]).toEqual(['file:///documents/account/photo.jpg']);
});

it('leaves no partial file when a download is interrupted', async () => {
  mockDownload.mockImplementation(async (destinationUri) => {
    mockDisk.set(destinationUri, 10);
    throw new Error('Connection reset');
  });

  const download = createFileService().downloadFile('https://harbor.test/file', 'file.pdf', { headers: {} });

  await expect(download).rejects.toThrow('Connection reset');
  expect(mockDisk.size).toBe(0);
});

it.each([
  ['Android', 'Unable to download a file: HTTP 404'],
  ['iOS', 'Unable to download a file: server returned HTTP 404'],
])('reads the status of a refused download on %s', async (_platform, message) => {
  mockDownload.mockRejectedValue(new Error(message));

  const download = createFileService().downloadFile('https://harbor.test/file', 'file.pdf', { headers: {} });

  await expect(download).rejects.toMatchObject({ name: 'DownloadStatusError', status: 404 });
});

it('tolerates deleting a missing file', async () => {
  await expect(createFileService().deleteFile('missing.jpg')).resolves.toBeUndefined();
});

it('gives React Native the URI of an upload instead of its bytes', () => {
  const append = jest.fn();
  const file = { path: 'photo.jpg', fileName: 'Dent.jpg', mimeType: 'image/jpeg' };

  createFileService().appendToForm({ append } as unknown as FormData, 'file', file);

  expect(append).toHaveBeenCalledWith('file', {
    uri: 'file:///documents/photo.jpg',
    name: 'Dent.jpg',
    type: 'image/jpeg',
  });
});
