import type { AppServices } from '../AppServices';
import { createFileService } from './createFileService';
import { createLifecycleService } from './createLifecycleService';
import { createNetworkService } from './createNetworkService';
import { createSecureStorageService } from './createSecureStorageService';
import { createStorageService } from './createStorageService';

export function createDeviceServices(): AppServices {
  return {
    files: createFileService(),
    lifecycle: createLifecycleService(),
    network: createNetworkService(),
    secureStorage: createSecureStorageService(),
    storage: createStorageService(),
  };
}
