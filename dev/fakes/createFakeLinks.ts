import { createEmitter } from '../../src/lib/emitter';
import type { LinkService } from '../../src/services/LinkService';

export interface FakeLinks extends LinkService {
  /** Opens `url` in the running app. */
  open(url: string): void;
  /** Sets the URL that launches the app the next time it is rendered. */
  setLaunchUrl(url: string | null): void;
}

export function createFakeLinks(): FakeLinks {
  const urls = createEmitter<string>();
  let launchUrl: string | null = null;
  return {
    open: urls.emit,
    setLaunchUrl: (url) => void (launchUrl = url),
    subscribe(listener) {
      if (launchUrl) void Promise.resolve(launchUrl).then(listener);
      return urls.subscribe(listener);
    },
  };
}
