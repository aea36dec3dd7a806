import type { AppServices } from '../../src/services/AppServices';
import { createFakeFiles } from './createFakeFiles';
import { createFakeHaptics } from './createFakeHaptics';
import { createFakeLifecycle } from './createFakeLifecycle';
import { createFakeNetwork } from './createFakeNetwork';
import { createFakeSecureStorage, createFakeStorage, type RowStore } from './createFakeStorage';

export interface FakeServicesOptions {
  /** Returns the named store in which a fake keeps what survives a restart. Defaults to memory. */
  openRowStore?: (name: string) => RowStore;
}

/** Creates one simulated device. Rendering the app again with the same object is a restart. */
export function createFakeServices({ openRowStore = () => new Map() }: FakeServicesOptions = {}) {
  return {
    files: createFakeFiles(openRowStore('files')),
    haptics: createFakeHaptics(),
    lifecycle: createFakeLifecycle(),
    network: createFakeNetwork(),
    secureStorage: createFakeSecureStorage(openRowStore('secure')),
    storage: createFakeStorage(openRowStore('storage')),
  } satisfies AppServices;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
