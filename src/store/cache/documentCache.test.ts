import { createFakeFiles, encodeDataUri } from '../../../dev/fakes/createFakeFiles';
import { loadDocument } from './documentCache';

/** A cache of `maxBytes` whose downloads are 100 bytes each and one second apart. */
function createDocumentCache(maxBytes: number) {
  const files = createFakeFiles();
  const downloadFile = jest.fn((_urlPath: string, path: string) => {
    jest.advanceTimersByTime(1000);
    return files.importFile(encodeDataUri(new Uint8Array(100), 'application/pdf'), path);
  });
  const sources = { account: { cacheDirectory: 'cache', downloadFile }, files, maxBytes };
  return {
    downloadFile,
    listPaths: () => [...files.rows.keys()],
    openDocument: (attachmentId: string) => loadDocument(sources, { attachmentId, fileName: 'Quote.pdf' }),
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('downloads a document once', async () => {
  const { openDocument, downloadFile } = createDocumentCache(1000);
  await openDocument('a');
  await openDocument('a');

  expect(downloadFile).toHaveBeenCalledTimes(1);
});

it('deletes the earliest download when the limit is exceeded', async () => {
  const { openDocument, listPaths } = createDocumentCache(250);
  for (const id of ['a', 'b', 'c']) await openDocument(id);

  expect(listPaths()).toEqual(['cache/documents/b.pdf', 'cache/documents/c.pdf']);
});

it('keeps the opened document even when it alone exceeds the limit', async () => {
  const { openDocument, listPaths } = createDocumentCache(50);
  await openDocument('a');

  expect(listPaths()).toEqual(['cache/documents/a.pdf']);
});

it('stays inside its directory whatever the attachment id', async () => {
  const { openDocument } = createDocumentCache(1000);

  expect((await openDocument('../a')).path).toBe('cache/documents/___a.pdf');
});
