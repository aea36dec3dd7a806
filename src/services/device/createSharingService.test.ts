import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { createSharingService } from './createSharingService';

const SOURCE_URI = 'file:///documents/cache/42.pdf';
const SHARED_FILE = { path: 'cache/42.pdf', fileName: 'Quote 1/2.pdf', mimeType: 'application/pdf' };
const COPY_URI = 'file:///documents/cache/shared/Quote 1_2.pdf';

/** The URIs of existing files and directories. */
const mockDisk = new Set<string>();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  class MockEntry {
    uri: string;
    constructor(...segments: (string | MockEntry)[]) {
      this.uri = segments.map((segment) => (typeof segment === 'string' ? segment : segment.uri)).join('/');
    }
    get exists() {
      return mockDisk.has(this.uri);
    }
    get parentDirectory() {
      return new MockEntry(this.uri.slice(0, this.uri.lastIndexOf('/')));
    }
    create() {
      if (this.exists) throw new Error('Destination already exists');
      mockDisk.add(this.uri);
    }
    delete() {
      [...mockDisk].filter((uri) => uri.startsWith(this.uri)).forEach((uri) => mockDisk.delete(uri));
    }
    async copy(destination: MockEntry) {
      await Promise.resolve();
      destination.create();
    }
  }
  return { File: MockEntry, Directory: MockEntry, Paths: { document: 'file:///documents' } };
});

beforeEach(() => {
  mockDisk.clear();
  mockDisk.add(SOURCE_URI);
});

it('shares a copy that has the display name and the MIME type', async () => {
  await createSharingService().shareFile(SHARED_FILE);

  expect(shareAsync).toHaveBeenCalledWith(COPY_URI, expect.objectContaining({ mimeType: 'application/pdf' }));
});

it('deletes the previous copy and keeps the source', async () => {
  const sharing = createSharingService();
  await sharing.shareFile(SHARED_FILE);
  await sharing.shareFile({ ...SHARED_FILE, fileName: 'Other.pdf' });

  expect(mockDisk).not.toContain(COPY_URI);
  expect(mockDisk).toContain(SOURCE_URI);
});

it('shares text as the message, which both platforms accept', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.dismissedAction });
  await createSharingService().shareText('PR/2027/0001');

  expect(share).toHaveBeenCalledWith({ message: 'PR/2027/0001' });
});
