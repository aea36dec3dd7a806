import type { AppServices } from '../AppServices';
import { createFileService } from './createFileService';
import { createHapticsService } from './createHapticsService';
import { createLifecycleService } from './createLifecycleService';
import { createNetworkService } from './createNetworkService';
import { createSecureStorageService } from './createSecureStorageService';
import { createStorageService } from './createStorageService';

export function createDeviceServices(): AppServices {
  return {
    files: createFileService(),
    haptics: createHapticsService(),
    lifecycle: createLifecycleService(),
    network: createNetworkService(),
    secureStorage: createSecureStorageService(),
    storage: createStorageService(),
  };
}
