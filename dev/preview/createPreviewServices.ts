import { createFakePdf } from '../fakes/createFakePdf';
import { createFakeServices } from '../fakes/createFakeServices';
import type { RowStore } from '../fakes/createFakeStorage';
import { BrowserPdfPages, createBrowserSharing } from './browserDocuments';
import { createPopupAuthorization } from './createPopupAuthorization';

/** Rows in localStorage, so that reloading the page restarts the app on the same device. */
function openBrowserRowStore(name: string): RowStore {
  const prefix = `${name}:`;
  return {
    get: (key) => localStorage.getItem(prefix + key) ?? undefined,
    set: (key, value) => localStorage.setItem(prefix + key, value),
    delete: (key) => localStorage.removeItem(prefix + key),
    keys: () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}

export function createPreviewServices() {
  const services = createFakeServices({ openRowStore: openBrowserRowStore });

  // Leaving the page stands for going to the background, which writes drafts at once.
  window.addEventListener('pagehide', () => services.lifecycle.setState('background'));
  window.addEventListener('pageshow', () => services.lifecycle.setState('active'));
  window.addEventListener('offline', () => services.network.setConnected(false));
  window.addEventListener('online', () => services.network.setConnected(true));

  return {
    ...services,
    authorization: createPopupAuthorization(),
    pdf: createFakePdf(BrowserPdfPages),
    sharing: createBrowserSharing(services),
  };
}

export type PreviewServices = ReturnType<typeof createPreviewServices>;
