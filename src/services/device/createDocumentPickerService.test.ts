import { getDocumentAsync } from 'expo-document-picker';

import { createDocumentPickerService } from './createDocumentPickerService';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const picker = createDocumentPickerService();

it('gives a document without a MIME type the generic one', async () => {
  const assets = [{ uri: 'file:///cache/a', name: 'Quote', lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
  await expect(picker.pickDocuments()).resolves.toEqual([
    { uri: 'file:///cache/a', fileName: 'Quote', mimeType: 'application/octet-stream' },
  ]);
});

it('asks for copies, so that moving them leaves the originals in place', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [] });
  await picker.pickDocuments();
  expect(getDocumentAsync).toHaveBeenLastCalledWith(expect.objectContaining({ copyToCacheDirectory: true }));
});

it('resolves with no documents when the user cancels', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  await expect(picker.pickDocuments()).resolves.toEqual([]);
});
