import type { FakeServices } from '../fakes/createFakeServices';
import type { FakeSharing } from '../fakes/createFakeSharing';

/** Draws a PDF with the browser's own viewer. */
export function BrowserPdfPages({ uri }: { uri: string }) {
  return <iframe title="PDF pages" src={`${uri}#toolbar=0&view=FitH`} style={{ flex: 1, border: 0 }} />;
}

/** Shares a file as a browser download, and text through the clipboard. */
export function createBrowserSharing({ sharing, files }: FakeServices): FakeSharing {
  return {
    ...sharing,
    async shareFile(file) {
      await sharing.shareFile(file);
      const link = document.createElement('a');
      link.href = files.getUri(file.path);
      link.download = file.fileName;
      link.click();
    },
    async shareText(text) {
      await sharing.shareText(text);
      await navigator.clipboard.writeText(text);
    },
  };
}
